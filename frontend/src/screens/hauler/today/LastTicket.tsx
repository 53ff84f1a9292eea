import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { standing } from "@/day/loads";
import { producerName } from "@/day/names";
import { useHaul } from "@/hooks/useHauler";
import { useHaulerNavigation } from "../useHaulerNavigation";

/** Links to the open load's newest ticket, whose receipt has to be left at the farm. */
export function LastTicket(): ReactElement | null {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const ticket =
    haul.load?.status === "open" && standing(haul.load.tickets).at(-1);
  if (!ticket) return null;
  return (
    <Panel divided>
      <ListRow
        title="Last ticket and receipt"
        subtitle={joinWithDots(
          producerName(haul, ticket.producerId),
          formatLbs(ticket.lbs),
        )}
        leading={<IconChip icon="receipt-outline" />}
        onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
      />
    </Panel>
  );
}
