import { codeKey } from "@milkshed/domain/barcodes";
import type { TicketFilter } from "@milkshed/domain/endpoints/review";
import { searchKey } from "@milkshed/domain/search";
import { spanOf } from "@milkshed/domain/time";
import { and, between, eq, gte, lt, or, type SQL, sql } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { producers, tanks } from "../db/schema/masters";
import { tickets } from "../db/schema/tickets";
import { readDairy } from "../masters/dairy";

export const awaitsReview = sql`${tickets.reviewState} = 'new'`;
export const isFlagged = sql`${tickets.flags} <> '{}'`;
export const isUnflagged = sql`${tickets.flags} = '{}'`;

const MOST_SAMPLES_MATCHED = 100;

/** Goes by the producers' tanks, since tickets are already indexed by tank. */
async function byProducer(
  db: Queryable,
  text: string,
): Promise<SQL | undefined> {
  const words = searchKey(text).split(" ");
  const found = await db
    .select({ id: tanks.id })
    .from(tanks)
    .innerJoin(producers, eq(producers.id, tanks.producerId))
    .where(
      and(
        ...words.map(
          (word) => sql`strpos(${producers.searchKey}, ${word}) > 0`,
        ),
      ),
    );
  const ids = found.map(({ id }) => id);
  return ids.length > 0 ? among(tickets.tankId, ids) : undefined;
}

/** Walks the unique index from the text onwards, which LIKE cannot do under every collation. */
async function bySample(db: Queryable, text: string): Promise<SQL | undefined> {
  const start = codeKey(text);
  const following = await db
    .select({ id: tickets.id, key: tickets.sampleKey })
    .from(tickets)
    .where(gte(tickets.sampleKey, start))
    .orderBy(tickets.sampleKey)
    .limit(MOST_SAMPLES_MATCHED);
  const exact = following.filter(({ key }) => key === start);
  const found =
    exact.length > 0
      ? exact
      : following.filter(({ key }) => key?.startsWith(start));
  const ids = found.map(({ id }) => id);
  return ids.length > 0 ? among(tickets.id, ids) : undefined;
}

/** A ticket's number is the start of its id. */
function byNumber(text: string): SQL | undefined {
  const digits = text.replace(/[#\s-]/g, "");
  if (!/^[\da-f]{8,32}$/i.test(digits)) return undefined;
  return between(tickets.id, digits.padEnd(32, "0"), digits.padEnd(32, "f"));
}

async function bySearch(db: Queryable, text: string): Promise<SQL> {
  const matches = await Promise.all([byProducer(db, text), bySample(db, text)]);
  return or(...matches, byNumber(text)) ?? sql`false`;
}

async function byDates(
  db: Queryable,
  { from, to }: TicketFilter,
): Promise<SQL | undefined> {
  if (!from && !to) return undefined;
  const { timeZone } = await readDairy(db);
  return and(
    from
      ? gte(tickets.pickedAt, spanOf(from, from, timeZone).start)
      : undefined,
    to ? lt(tickets.pickedAt, spanOf(to, to, timeZone).end) : undefined,
  );
}

/**
 * A filter as a condition on `tickets`. A search is turned into ids first, so that the planner
 * knows how many tickets it matches and picks its index to suit.
 */
export async function conditionOf(
  db: Queryable,
  filter: TicketFilter,
): Promise<SQL | undefined> {
  return and(
    filter.q ? await bySearch(db, filter.q) : undefined,
    await byDates(db, filter),
  );
}
