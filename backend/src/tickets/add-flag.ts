import type { TicketFlag } from "@milkshed/domain/ticket-flags";
import { and, type SQL, sql } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { tickets } from "../db/schema/tickets";

/** Flags stored tickets because of something that happened to another record. An approval given without it no longer stands. */
export async function addFlag(
  tx: Transaction,
  flag: TicketFlag,
  which: SQL | undefined,
): Promise<void> {
  await tx
    .update(tickets)
    .set({
      flags: sql`array_prepend(${flag}, ${tickets.flags})`,
      reviewState: sql`case ${tickets.reviewState} when 'approved' then 'new' else ${tickets.reviewState} end`,
    })
    .where(and(which, sql`${flag} <> all(${tickets.flags})`));
}
