import type { Journey } from "@milkshed/domain/endpoints/fleet";
import { Refusal } from "@milkshed/domain/refusals";
import { routeStatusOf, stopsOf } from "@milkshed/domain/stops";
import { dayOf } from "@milkshed/domain/time";
import { type Marker, trailBehind } from "@milkshed/domain/tracking/marker";
import { and, desc, eq, lte, not } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { markers, pings } from "../db/schema/fleet";
import { loads, shifts } from "../db/schema/hauling";
import { producers, routes } from "../db/schema/masters";
import { tickets } from "../db/schema/tickets";
import { readDairy } from "../masters/dairy";
import { readProgress } from "../routes/progress";
import { loadUnderway } from "../loads/underway";

/** An hour of driving. */
const RECENT_PINGS = 120;

async function readTrail(
  db: Queryable,
  shiftId: string,
  marker: Marker,
): Promise<Journey["pings"]> {
  const { lat, lng, at } = pings;
  const rows = await db
    .select({ lat, lng, at })
    .from(pings)
    .where(
      and(
        eq(pings.shiftId, shiftId),
        lte(at, new Date(marker.at).toISOString()),
      ),
    )
    .orderBy(desc(at))
    .limit(RECENT_PINGS);
  const newestFirst = rows.map((row) => ({ ...row, at: Date.parse(row.at) }));
  return trailBehind(marker, newestFirst)
    .reverse()
    .map((ping) => ({
      ...ping,
      at: new Date(ping.at - marker.clockError).toISOString(),
    }));
}

/** The load's route, or else the first of the hauler's routes today with work left, a started one first. */
async function readRoute(
  db: Queryable,
  now: string,
  { haulerId, routeId }: { haulerId: string; routeId: string | null },
): Promise<Journey["route"]> {
  const today = dayOf(now, (await readDairy(db)).timeZone);
  const todays = and(
    eq(routes.haulerId, haulerId),
    eq(routes.date, today),
    routes.active,
  );
  const plans = await db
    .select()
    .from(routes)
    .where(routeId ? eq(routes.id, routeId) : todays)
    .orderBy(routes.name);
  const { pickups, marks } = await readProgress(
    db,
    plans.map(({ id }) => id),
  );
  const worked = plans.map((plan) => ({
    name: plan.name,
    stops: stopsOf(plan, pickups, marks),
  }));
  const route = routeId
    ? worked[0]
    : (worked.find(({ stops }) => routeStatusOf(stops) === "active") ??
      worked.find(({ stops }) => routeStatusOf(stops) === "planned"));
  if (!route) return null;

  const farms = await db
    .select()
    .from(producers)
    .where(
      among(
        producers.id,
        route.stops.map((stop) => stop.producerId),
      ),
    );
  return {
    name: route.name,
    farms: route.stops.flatMap(({ producerId, status }) =>
      farms
        .filter(({ id }) => id === producerId)
        .map(({ name, lat, lng }) => ({ name, lat, lng, status })),
    ),
  };
}

export async function readJourney(
  db: Queryable,
  now: string,
  shiftId: string,
): Promise<Journey> {
  const [shift] = await db
    .select({
      haulerId: shifts.haulerId,
      loadId: loads.id,
      routeId: loads.routeId,
      marker: markers.marker,
    })
    .from(shifts)
    .leftJoin(markers, eq(markers.shiftId, shifts.id))
    .leftJoin(loads, loadUnderway)
    .where(eq(shifts.id, shiftId));
  if (!shift) throw new Refusal("not_found");

  const { loadId, marker } = shift;
  const [ticketCount, route, trail] = await Promise.all([
    loadId
      ? db.$count(tickets, and(eq(tickets.loadId, loadId), not(tickets.voided)))
      : 0,
    readRoute(db, now, shift),
    marker ? readTrail(db, shiftId, marker) : [],
  ]);
  return { ticketCount, route, pings: trail };
}
