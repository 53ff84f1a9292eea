import type { BoardLoad } from "@milkshed/domain/endpoints/loads";
import type { RouteProgress } from "@milkshed/domain/endpoints/routes";
import { flagsOfLoad } from "@milkshed/domain/load-flags";
import { and, count, eq, getTableColumns, sql } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { loads, shifts } from "../db/schema/hauling";
import { trucks } from "../db/schema/masters";
import { operations } from "../db/schema/operations";
import { awaitsOffice } from "../held/list";
import { workingCapacity } from "../loads/lock";
import { currentRouteId, describeRoutes } from "../routes/describe";

export type DescribedLoad = BoardLoad & {
  shift: typeof shifts.$inferSelect;
  route: RouteProgress | null;
};

/** Some loads, in the order asked for, with the names, progress and flags that the board shows. */
export async function describeLoads(
  db: Queryable,
  ids: readonly string[],
): Promise<DescribedLoad[]> {
  const rows = await db
    .select({
      ...getTableColumns(loads),
      shift: shifts,
      haulerName: users.name,
      truckCode: trucks.code,
      capacityLbs: workingCapacity,
      currentRouteId,
      ticketCount: sql<number>`(select count(*)::int from tickets t where t.load_id = loads.id and not t.voided)`,
      flaggedCount: sql<number>`(
        select (count(*) filter (where t.review_state = 'new' and t.flags <> '{}'))::int from tickets t where t.load_id = loads.id)`,
      deliveredTo: sql<string[]>`array(
        select p.name from deliveries d join plants p on p.id = d.plant_id
        where d.load_id = loads.id and not d.voided order by d.arrival)`,
    })
    .from(loads)
    .innerJoin(shifts, eq(shifts.id, loads.shiftId))
    .innerJoin(users, eq(users.id, shifts.haulerId))
    .innerJoin(trucks, eq(trucks.id, shifts.truckId))
    .where(among(loads.id, ids));
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));

  const routes = await describeRoutes(
    db,
    rows.flatMap((row) => row.currentRouteId ?? []),
  );
  const held = await db
    .select({ loadId: operations.loadId, items: count() })
    .from(operations)
    .where(and(awaitsOffice, among(operations.loadId, ids)))
    .groupBy(operations.loadId);

  return rows.map((load) => {
    const route = routes.find(({ id }) => id === load.currentRouteId) ?? null;
    const stops = route?.progress ?? [];
    const overflow = (load.status === "open" && route?.overflow) || null;
    const usualPlant = load.status === "open" && route?.plantName;
    return {
      ...load,
      route,
      overflow,
      haulerId: load.shift.haulerId,
      routeName: route?.name ?? null,
      stopCount: stops.length,
      stopsDone: stops.filter(({ status }) => status !== "pending").length,
      plantNames: usualPlant ? [usualPlant] : [...new Set(load.deliveredTo)],
      flags: flagsOfLoad({
        ...load,
        heldCount: held.find(({ loadId }) => loadId === load.id)?.items ?? 0,
        abandoned: load.shift.abandonedAt !== null,
        overflows: overflow !== null,
        milkRefused: stops.some(
          ({ skip }) => skip?.skipReason === "milk_refused",
        ),
      }),
    };
  });
}
