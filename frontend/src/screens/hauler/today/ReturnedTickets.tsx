import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import { dayOf, formatNearDay } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { producerName } from "@/day/names";
import { useHaul } from "@/hooks/useHauler";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function ReturnedTickets({
  today,
}: {
  today: string;
}): ReactElement | null {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  if (haul.returned.length === 0) return null;
  return (
    <>
      <Caption>Returned by the office</Caption>
      {haul.returned.map((ticket) => (
        <Panel key={ticket.id}>
          <ListRow
            flush
            title={producerName(haul, ticket.producerId)}
            subtitle={joinWithDots(
              formatNearDay(dayOf(ticket.pickedAt, haul.dairy.timeZone), today),
              formatLbs(ticket.lbs),
            )}
            leading={<IconChip icon="arrow-undo" tone="danger" />}
          />
          {ticket.rejectReason ? <Txt>“{ticket.rejectReason}”</Txt> : null}
          <ActionButton
            compact
            variant="outline"
            label="Fix and resubmit"
            onPress={() =>
              navigation.navigate("Pickup", { ticketId: ticket.id })
            }
          />
        </Panel>
      ))}
    </>
  );
}
