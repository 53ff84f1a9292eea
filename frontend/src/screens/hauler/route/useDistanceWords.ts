import { formatDistance } from "@milkshed/domain/format";
import { metresTo, stopAt } from "@/day/routes";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import type { RouteView, StopView } from "@/sync/views";
import { useTruckPosition } from "../tracking/useTruckPosition";

/** Words how far each stop of a route is: "You are here", "2.4 mi", or null with no position. */
export function useDistanceWords(
  route: RouteView | undefined,
): (stop: StopView) => string | null {
  const haul = useHaul();
  const position = useTruckPosition();
  const { distanceUnit } = useDairy();
  const here = stopAt(haul, route?.stops ?? [], position);
  return (stop) => {
    if (stop === here) return "You are here";
    const metres = metresTo(haul, stop, position);
    return metres === null ? null : formatDistance(metres, distanceUnit);
  };
}
