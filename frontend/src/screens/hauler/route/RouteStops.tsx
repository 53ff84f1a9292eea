import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { findTicket } from "@/day/loads";
import { nextStop, stopsWith } from "@/day/routes";
import { useHaul } from "@/hooks/useHauler";
import type { RouteView, StopView } from "@/sync/views";
import { ProducerSearchSheet } from "../ProducerSearchSheet";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useTruckPosition } from "../tracking/useTruckPosition";
import { FitWarning } from "./FitWarning";
import { SkipSheet } from "./SkipSheet";
import { StopList } from "./StopList";
import { StopSheet } from "./StopSheet";
import { countTanksLeft } from "./stopWords";
import { useStopActions } from "./useStopActions";

type OpenSheet =
  { kind: "search" } | { kind: "skip" | "stop"; producerId: string | null };

/** A route's stops, and all that the hauler can do to them. */
export function RouteStops({ route }: { route: RouteView }): ReactElement {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const position = useTruckPosition();
  const actions = useStopActions(route);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const next = haul.shift ? nextStop(haul, route.stops, position) : undefined;
  const opened =
    sheet?.kind === "stop" &&
    route.stops.find(({ producerId }) => producerId === sheet.producerId);

  function open(stop: StopView): void {
    const {
      producerId,
      status,
      pickups: [first, second],
    } = stop;
    if (status === "pending") return actions.pickUp(producerId);
    const onlyTicket =
      first && !second ? findTicket(haul, first.id)?.ticket : undefined;
    // With no milk left at the farm, its ticket is all that there is to open.
    if (onlyTicket?.endReading === null && countTanksLeft(stop) === 0)
      navigation.navigate("Ticket", { ticketId: onlyTicket.id });
    else setSheet({ kind: "stop", producerId });
  }

  return (
    <>
      {next && <FitWarning route={route} stop={next} />}
      {route.stops.length === 0 && (
        <EmptyState
          icon="trail-sign-outline"
          title="No stops yet"
          body="Stops show here as the office adds them."
        />
      )}
      <StopList
        route={route}
        next={next}
        onOpen={open}
        onSkip={({ producerId }) => setSheet({ kind: "skip", producerId })}
      />
      {haul.shift && (
        <ActionButton
          variant="outline"
          icon="add"
          label="Add unplanned stop"
          onPress={() => setSheet({ kind: "search" })}
        />
      )}
      {next && stopsWith("pending", route.stops).length > 1 && (
        <ActionButton
          variant="link"
          label="Skip another stop"
          onPress={() => setSheet({ kind: "skip", producerId: null })}
        />
      )}

      <ProducerSearchSheet
        visible={sheet?.kind === "search"}
        title="Add unplanned stop"
        onPick={(producer) => actions.add(producer).then(close)}
        onClose={close}
      />
      {sheet?.kind === "skip" && (
        <SkipSheet
          route={route}
          producerId={sheet.producerId}
          onClose={close}
        />
      )}
      {opened && <StopSheet route={route} stop={opened} onClose={close} />}
    </>
  );
}
