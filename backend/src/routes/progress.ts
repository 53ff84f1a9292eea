import { readOperation } from "@milkshed/domain/operations";
import type { Pickup, StopMark } from "@milkshed/domain/records/stop";
import { and, eq, not } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { loads, stopMarks } from "../db/schema/hauling";
import { operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";

/** The work done on some routes, from which `stopsOf` tells each stop's status. */
export async function readProgress(
  db: Queryable,
  routeIds: readonly string[],
): Promise<{ pickups: Pickup[]; marks: StopMark[] }> {
  const { id, routeId, producerId, tankId, lbs, pickedAt } = tickets;
  const pickups = await db
    .select({ id, routeId, producerId, tankId, lbs, pickedAt })
    .from(tickets)
    .where(and(among(routeId, routeIds), not(tickets.voided)))
    .orderBy(tickets.arrival);
  const marks = await db
    .select()
    .from(stopMarks)
    .where(among(stopMarks.routeId, routeIds))
    .orderBy(stopMarks.at);
  return { pickups, marks };
}

/** The stops whose ticket is in the Held list. */
export async function readHeldStops(
  db: Queryable,
): Promise<{ routeId: string | null; producerId: string }[]> {
  const rows = await db
    .select({
      kind: operations.kind,
      body: operations.body,
      loadRouteId: loads.routeId,
    })
    .from(operations)
    .leftJoin(loads, eq(loads.id, operations.loadId))
    .where(and(eq(operations.state, "held"), eq(operations.kind, "ticket")));
  return rows.flatMap((row) => {
    // A handed-over body can be malformed.
    const operation = readOperation(row);
    if (operation?.kind !== "ticket") return [];
    const { routeId = row.loadRouteId, producerId } = operation.body;
    return [{ routeId, producerId }];
  });
}
