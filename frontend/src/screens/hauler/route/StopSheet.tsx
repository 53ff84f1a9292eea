import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { findTicket } from "@/day/loads";
import { producerName } from "@/day/names";
import type { RouteStop } from "@/day/nextStep";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { describeStop, countTanksLeft } from "./stopWords";
import { useStopActions } from "./useStopActions";

/** What was done at a stop that is picked up or skipped, and the ways to go on from there. */
export function StopSheet({
  route,
  stop,
  onClose,
}: RouteStop & { onClose: () => void }): ReactElement {
  const haul = useHaul();
  const dairy = useDairy();
  const navigation = useHaulerNavigation();
  const actions = useStopActions(route);
  const { producerId, skip, pickups } = stop;
  const again =
    countTanksLeft(stop) > 0 ? "Pick up another tank" : "Pick up here again";

  function pickUp(): void {
    onClose();
    actions.pickUp(producerId);
  }

  function openTicket(ticketId: string): void {
    onClose();
    navigation.navigate("Ticket", { ticketId });
  }

  return (
    <Sheet
      visible
      title={producerName(haul, producerId)}
      subtitle={describeStop(stop, null, dairy)}
      onClose={onClose}
      footer={
        haul.shift && (
          <>
            {skip && (
              <ActionButton
                label="Undo skip"
                icon="arrow-undo-outline"
                onPress={() => actions.unskip(producerId).then(onClose)}
              />
            )}
            <ActionButton
              label={skip ? "Start pickup" : again}
              icon="barcode-outline"
              variant={skip ? "outline" : "primary"}
              onPress={pickUp}
            />
          </>
        )
      }
    >
      {skip?.note ? <Txt>“{skip.note}”</Txt> : null}
      {pickups.map(({ id, lbs, pickedAt }) => {
        const ticket = findTicket(haul, id)?.ticket;
        return (
          <ListRow
            key={id}
            flush
            title={formatLbs(lbs)}
            subtitle={joinWithDots(
              formatTime(pickedAt, dairy.timeZone),
              ticket ? ticket.sampleBarcode : "On another load",
            )}
            leading={<IconChip icon="receipt-outline" />}
            onPress={ticket && (() => openTicket(id))}
          />
        );
      })}
    </Sheet>
  );
}
