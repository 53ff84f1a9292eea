import type { RouteProgress } from "@milkshed/domain/endpoints/routes";
import { roomFor } from "@milkshed/domain/loads";
import { routeStatusOf, stopsOf } from "@milkshed/domain/stops";
import { expectedLbs, firstOverflow } from "@milkshed/domain/usual-weight";
import { and, eq, getTableColumns, isNull, ne, sql } from "drizzle-orm";
import { groupBy } from "es-toolkit";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { loads, shifts } from "../db/schema/hauling";
import { plants, producers, routes, trucks } from "../db/schema/masters";
import { workingCapacity } from "../loads/lock";
import { loadUnderway } from "../loads/underway";
import { readTankHistories } from "../tickets/tank-history";
import { readHeldStops, readProgress } from "./progress";

/** The usual pounds of each farm that has any history, by its id. */
export async function readExpectedLbs(
  db: Queryable,
  producerIds: readonly string[],
): Promise<Record<string, number>> {
  const tanks = (await readTankHistories(db, producerIds)).filter(
    ({ active }) => active,
  );
  const farms = Object.entries(groupBy(tanks, ({ producerId }) => producerId));
  return Object.fromEntries(
    farms.flatMap(([id, farmTanks]) => {
      const lbs = expectedLbs(farmTanks);
      return lbs === null ? [] : [[id, lbs]];
    }),
  );
}

/** For a query on `loads`: the route that a load is being filled from, which is its last ticket's. */
export const currentRouteId = sql<string | null>`coalesce(
  (select t.route_id from tickets t where t.load_id = loads.id and t.route_id is not null order by t.arrival desc limit 1),
  loads.route_id)`;

interface TruckInUse {
  capacityLbs: number;
  totalLbs: number | null;
  routeId: string | null;
}

async function readTrucksInUse(
  db: Queryable,
  haulerIds: string[],
): Promise<Map<string, TruckInUse>> {
  const rows = await db
    .select({
      haulerId: shifts.haulerId,
      capacityLbs: workingCapacity,
      totalLbs: loads.totalLbs,
      routeId: currentRouteId,
    })
    .from(shifts)
    .innerJoin(trucks, eq(trucks.id, shifts.truckId))
    .leftJoin(loads, and(loadUnderway, ne(loads.status, "delivering")))
    .where(
      and(
        among(shifts.haulerId, haulerIds),
        isNull(shifts.endedAt),
        isNull(shifts.abandonedAt),
      ),
    )
    .orderBy(shifts.arrival);
  return new Map(rows.map((row) => [row.haulerId, row]));
}

/** Some routes by name, each with its stops' progress and whether the rest will fit the truck. */
export async function describeRoutes(
  db: Queryable,
  ids: readonly string[],
): Promise<RouteProgress[]> {
  if (ids.length === 0) return [];
  const plans = await db
    .select({
      ...getTableColumns(routes),
      haulerName: users.name,
      plantName: plants.name,
      repeatsUntil: sql<string | null>`(
        select max(r.date)::text from routes r where r.series_id = routes.series_id and r.date > routes.date and r.active)`,
    })
    .from(routes)
    .innerJoin(users, eq(users.id, routes.haulerId))
    .leftJoin(plants, eq(plants.id, routes.plantId))
    .where(among(routes.id, ids))
    .orderBy(routes.name, routes.id);

  const { pickups, marks } = await readProgress(db, ids);
  const heldStops = await readHeldStops(db);
  const worked = plans.map((plan) => ({
    plan,
    stops: stopsOf(plan, pickups, marks),
  }));
  const producerIds = [
    ...new Set(
      worked.flatMap(({ stops }) => stops.map(({ producerId }) => producerId)),
    ),
  ];
  const farmRows = await db
    .select({
      id: producers.id,
      producerName: producers.name,
      producerNo: producers.producerNo,
    })
    .from(producers)
    .where(among(producers.id, producerIds));
  const farms = new Map(farmRows.map((farm) => [farm.id, farm]));
  const expected = await readExpectedLbs(
    db,
    worked
      .flatMap(({ stops }) => stops)
      .filter(({ status }) => status === "pending")
      .map(({ producerId }) => producerId),
  );
  const trucksInUse = await readTrucksInUse(
    db,
    plans.map(({ haulerId }) => haulerId),
  );

  return worked.map(({ plan, stops }) => {
    const progress = stops.map(({ pickups: taken, ...stop }) => ({
      ...stop,
      producerName: farms.get(stop.producerId)?.producerName ?? "",
      producerNo: farms.get(stop.producerId)?.producerNo ?? "",
      lbs: taken.reduce((sum, { lbs }) => sum + lbs, 0),
      pickedAt: taken.at(-1)?.pickedAt ?? null,
      expectedLbs:
        stop.status === "pending" ? (expected[stop.producerId] ?? null) : null,
      hasHeldTicket: heldStops.some(
        ({ routeId, producerId }) =>
          routeId === plan.id && producerId === stop.producerId,
      ),
    }));

    // A route that the hauler is not on now will start with an empty truck.
    const truck = trucksInUse.get(plan.haulerId);
    const totalLbs = (truck?.routeId === plan.id && truck.totalLbs) || 0;
    const pending = progress.filter(({ status }) => status === "pending");
    const over =
      truck && plan.active
        ? firstOverflow(roomFor({ ...truck, totalLbs }), pending)
        : null;
    const overflow = over && {
      producerName: over.stop.producerName,
      overLbs: over.overLbs,
    };
    return {
      ...plan,
      version: plan.stamp,
      status: routeStatusOf(stops),
      progress,
      overflow,
    };
  });
}
