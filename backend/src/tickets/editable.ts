import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { loads, shifts } from "../db/schema/hauling";
import { tickets } from "../db/schema/tickets";

/** The producer ids of the tickets that `haulerId` may need to open: those of an open shift, and rejected ones. */
export async function readEditableTicketFarmIds(
  db: Queryable,
  haulerId: string,
): Promise<string[]> {
  const selectProducerIds = (condition: SQL) =>
    db
      .select({ producerId: tickets.producerId })
      .from(tickets)
      .innerJoin(loads, eq(loads.id, tickets.loadId))
      .innerJoin(shifts, eq(shifts.id, loads.shiftId))
      .where(and(eq(shifts.haulerId, haulerId), condition));
  // A union lets each condition use its own index.
  const rows = await selectProducerIds(isNull(shifts.endedAt)).union(
    selectProducerIds(eq(tickets.reviewState, "rejected")),
  );
  return rows.map(({ producerId }) => producerId);
}
