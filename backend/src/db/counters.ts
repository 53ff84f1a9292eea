import { sql } from "drizzle-orm";
import { only, type Transaction } from "./database";
import { counters } from "./schema/counters";

/**
 * The stamp for the rows that this transaction writes to a feed. Call it first.
 * The counter stays locked until commit, so stamps commit in order and a cursor misses no late commit.
 */
export async function nextStamp(
  tx: Transaction,
  feed: "masters" | "messages",
): Promise<number> {
  const rows = await tx
    .insert(counters)
    .values({ feed, stamp: 1 })
    .onConflictDoUpdate({
      target: counters.feed,
      set: { stamp: sql`${counters.stamp} + 1` },
    })
    .returning();
  return only(rows).stamp;
}
