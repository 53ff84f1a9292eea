import type { Producer } from "@milkshed/domain/records/masters";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";
import type { RouteView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useStamp } from "../useStamp";
import type { Skip } from "./skipText";

export interface StopActions {
  pickUp(producerId: string): void;
  add(producer: Producer): Promise<void>;
  skip(skip: Skip): Promise<void>;
  unskip(producerId: string): Promise<void>;
}

type StopChange =
  { type: "add" | "unskip"; producerId: string } | ({ type: "skip" } & Skip);

export function useStopActions(route: RouteView): StopActions {
  const hauler = useHauler();
  const { shift } = useHaul();
  const navigation = useHaulerNavigation();
  const stamp = useStamp();

  async function record(change: StopChange): Promise<void> {
    if (!shift) throw new Error("Start a shift first.");
    await hauler.record([
      {
        kind: "stopEvent",
        body: { ...stamp(), ...change, shiftId: shift.id, routeId: route.id },
      },
    ]);
  }

  return {
    pickUp(producerId) {
      if (shift)
        navigation.navigate("Pickup", { producerId, routeId: route.id });
      else navigation.navigate("StartShift");
    },
    async add({ id, name }) {
      const stop = route.stops.find(({ producerId }) => producerId === id);
      if (stop && !stop.skip)
        return showToast({
          tone: "info",
          title: "Already on this route",
          body: name,
        });
      await record({ type: stop ? "unskip" : "add", producerId: id });
      showToast({ title: "Stop added", body: name });
    },
    skip: (skip) => record({ type: "skip", ...skip }),
    unskip: (producerId) => record({ type: "unskip", producerId }),
  };
}
