import { formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { StatusPill } from "@/components/StatusPill";
import { loadLooks } from "@/constants/statuses";
import { truckName } from "@/day/names";
import { nextRouteStop } from "@/day/nextStep";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import { StartShiftButton } from "../shift/StartShiftButton";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { CancelLoad } from "./CancelLoad";
import { DeliverButton } from "./DeliverButton";
import { FinishedLoads } from "./FinishedLoads";
import { LoadContents } from "./LoadContents";

export function LoadScreen(): ReactElement {
  const hauler = useHauler();
  const haul = useHaul();
  const { services } = useRuntime();
  const navigation = useHaulerNavigation();
  const { load, shift, dairy } = haul;
  const shiftId = (shift ?? haul.shifts.at(-1))?.id;
  const finished = (
    <FinishedLoads
      title={shift ? "Earlier this shift" : "Last shift"}
      loads={haul.loads.filter((each) => each.shiftId === shiftId)}
    />
  );

  function pickUp(): void {
    const next = nextRouteStop(haul, services.now(), hauler.tracker.position());
    navigation.navigate(
      "Pickup",
      next
        ? { producerId: next.stop.producerId, routeId: next.route.id }
        : undefined,
    );
  }

  if (!load) {
    return (
      <Screen
        title="Load"
        subtitle={shift ? truckName(haul, shift.truckId) : undefined}
        footer={
          shift ? (
            <ActionButton
              label="Start pickup"
              icon="barcode-outline"
              onPress={pickUp}
            />
          ) : (
            <StartShiftButton />
          )
        }
        onRefresh={() => hauler.syncNow()}
      >
        <EmptyState
          icon="water-outline"
          title="No open load"
          body={
            shift
              ? "Your next ticket opens one."
              : "A shift’s first ticket opens one."
          }
        />
        {finished}
      </Screen>
    );
  }

  return (
    <Screen
      title="Load"
      subtitle={`${truckName(haul, load.truckId)} · opened ${formatTime(load.createdAt, dairy.timeZone)}`}
      trailing={<StatusPill {...loadLooks[load.status]} />}
      footer={<DeliverButton load={load} />}
      onRefresh={() => hauler.syncNow()}
    >
      <LoadContents load={load} />
      <CancelLoad key={load.id} load={load} variant="link" />
      {finished}
    </Screen>
  );
}
