import type { Pickup, StopMark } from "@milkshed/domain/records/stop";
import { and, not } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { stopMarks } from "../db/schema/hauling";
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
