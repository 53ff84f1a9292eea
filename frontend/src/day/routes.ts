import {
  AT_FARM_METRES,
  metresBetween,
  type Point,
} from "@milkshed/domain/geo";
import { roomFor } from "@milkshed/domain/loads";
import type { StopStatus } from "@milkshed/domain/stops";
import { dayOf } from "@milkshed/domain/time";
import { firstOverflow } from "@milkshed/domain/usual-weight";
import type { HaulView, RouteView, StopView } from "@/sync/views";

/** As much of the hauler's records as decides the day. */
export type Day = Pick<
  HaulView,
  "dairy" | "shift" | "load" | "routes" | "producers"
>;

export function stopsWith(
  status: StopStatus,
  stops: readonly StopView[],
): StopView[] {
  return stops.filter((stop) => stop.status === status);
}

/** The time of the route's last pickup or skip in the open shift, or 0. */
export function workedAt({ shift }: Day, route: RouteView): number {
  const times = route.stops.flatMap(({ pickups, skip }) =>
    skip ? [skip.at] : pickups.map(({ pickedAt }) => pickedAt),
  );
  const last = Math.max(0, ...times.map(Date.parse));
  return shift && last >= Date.parse(shift.startedAt) ? last : 0;
}

/** Today's routes, those of the day on which the shift began, and any in progress. */
export function routesToday(day: Day, now: number): RouteView[] {
  const today = dayOf(now, day.dairy.timeZone);
  const shiftDay = dayOf(day.shift?.startedAt ?? now, day.dairy.timeZone);
  return day.routes.filter(
    (route) =>
      route.date === today ||
      route.date === shiftDay ||
      route.status === "active" ||
      workedAt(day, route) > 0,
  );
}

/** Today's routes in the order to work them: the last one worked first, an earlier day's leftovers last. */
export function routesInTurn(day: Day, now: number): RouteView[] {
  const shiftDay = dayOf(day.shift?.startedAt ?? now, day.dairy.timeZone);
  const leftOver = (route: RouteView): number => Number(route.date < shiftDay);
  return routesToday(day, now).sort(
    (a, b) => workedAt(day, b) - workedAt(day, a) || leftOver(a) - leftOver(b),
  );
}

/** The routes of the next day that has any. */
export function routesAhead(day: Day, now: number): RouteView[] {
  const today = dayOf(now, day.dairy.timeZone);
  const ahead = day.routes.filter(
    ({ date, status }) => date > today && status === "planned",
  );
  return ahead.filter(({ date }) => date === ahead[0]?.date);
}

export function metresTo(
  { producers }: Day,
  stop: StopView,
  position: Point | null,
): number | null {
  const farm = producers[stop.producerId];
  return farm && position ? metresBetween(position, farm) : null;
}

/** The stop that the truck is at: the nearest in range. Of two farms in one yard, the pending one. */
export function stopAt(
  day: Day,
  stops: readonly StopView[],
  position: Point | null,
): StopView | undefined {
  const done = (stop: StopView): number => Number(stop.status !== "pending");
  return stops
    .map((stop) => ({
      stop,
      metres: metresTo(day, stop, position) ?? Infinity,
    }))
    .filter(({ metres }) => metres <= AT_FARM_METRES)
    .sort((a, b) => a.metres - b.metres || done(a.stop) - done(b.stop))[0]
    ?.stop;
}

/** The pending stop that the truck is at, or else the first one. */
export function nextStop(
  day: Day,
  stops: readonly StopView[],
  position: Point | null,
): StopView | undefined {
  // A farm on two routes counts once, so that its evening stop does not follow straight on its morning one.
  const firstVisits = stops.filter(
    (stop) =>
      stops.find(({ producerId }) => producerId === stop.producerId) === stop,
  );
  const here = stopAt(day, firstVisits, position);
  return here?.status === "pending" ? here : stopsWith("pending", stops)[0];
}

/** Where the truck will run out of room, going by usual weights and starting with `next`. */
export function overflowOn(
  { shift, load }: Day,
  route: RouteView,
  next: StopView,
): { stop: StopView; overLbs: number } | null {
  if (!shift) return null;
  const room = load?.status === "open" ? roomFor(load) : shift.capacityLbs;
  const after = stopsWith("pending", route.stops).filter(
    (stop) => stop !== next,
  );
  return firstOverflow(room, [next, ...after]);
}
