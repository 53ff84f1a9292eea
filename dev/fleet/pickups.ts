import type { Masters } from "@milkshed/domain/endpoints/sync";
import type {
  ChartRow,
  Producer,
  RoutePlan,
} from "@milkshed/domain/records/masters";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import { stopsOf } from "@milkshed/domain/stops";
import { REPEAT_WINDOW } from "@milkshed/domain/ticket-flags";
import { dayOf } from "@milkshed/domain/time";
import { usualWeight } from "@milkshed/domain/usual-weight";

/** One tank to empty, and what its stick will read. */
export interface PlannedPickup extends ChartRow {
  farm: Producer;
  tankId: string;
  /** Null on a later round of a route that is done. */
  routeId: string | null;
}

export function todaysRoutes({ routes, dairy }: Snapshot): RoutePlan[] {
  return routes.filter(
    ({ date, active }) => active && date === dayOf(Date.now(), dairy.timeZone),
  );
}

/** The first tank on today's routes that has had time to fill, at a pending stop if there is one. */
export function nextPickup(
  snapshot: Snapshot,
  masters: Masters,
  now: number,
): PlannedPickup | null {
  const pickups = [
    ...snapshot.tickets.filter(({ voided }) => !voided),
    ...snapshot.otherPickups,
  ];
  const waiting = todaysRoutes(snapshot).flatMap((route) =>
    stopsOf(route, pickups, snapshot.stopMarks).flatMap((stop) => {
      const farm = masters.producers.find(({ id }) => id === stop.producerId);
      if (!farm || stop.status === "skipped") return [];
      const tanks = masters.tanks.filter(
        ({ producerId, active }) => active && producerId === farm.id,
      );

      return tanks.flatMap(({ id: tankId, chart }) => {
        const history = snapshot.tankHistories.find(
          (tank) => tank.tankId === tankId,
        );
        if (
          history?.lastPickup &&
          now - Date.parse(history.lastPickup.pickedAt) <= REPEAT_WINDOW
        )
          return [];
        const usualLbs =
          usualWeight(history?.recentLbs ?? [])?.typical ??
          chart[chart.length >> 1]?.lbs ??
          0;
        const lbs = usualLbs * (0.96 + 0.08 * Math.random());
        const row = chart.findLast((candidate) => candidate.lbs <= lbs);
        const routeId = stop.pickups.some((pickup) => pickup.tankId === tankId)
          ? null
          : route.id;
        return row ? { ...row, farm, tankId, routeId } : [];
      });
    }),
  );
  return waiting.find(({ routeId }) => routeId) ?? waiting[0] ?? null;
}
