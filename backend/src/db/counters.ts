import { sql } from "drizzle-orm";
import { only, type Transaction } from "./database";
import { counters } from "./schema/counters";

const epochMilliseconds = sql`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

/**
 * The stamp for the rows that this transaction writes to a feed. Call it first.
 * The counter stays locked until commit, so stamps commit in order and a cursor misses no late commit.
 * A stamp is at least the current time, so a database restored from a backup never reissues one.
 */
export async function nextStamp(
  tx: Transaction,
  feed: "masters" | "messages",
): Promise<number> {
  const rows = await tx
    .insert(counters)
    .values({ feed, stamp: epochMilliseconds })
    .onConflictDoUpdate({
      target: counters.feed,
      set: {
        stamp: sql`greatest(${counters.stamp} + 1, ${epochMilliseconds})`,
      },
    })
    .returning();
  return only(rows).stamp;
}
