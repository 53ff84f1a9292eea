import type { ParsedOf, ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import type { listTickets } from "@milkshed/domain/endpoints/review";
import {
  type ReviewState,
  reviewStates,
} from "@milkshed/domain/records/ticket";
import { Refusal } from "@milkshed/domain/refusals";
import * as value from "@milkshed/domain/values";
import { and, eq, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { tickets } from "../db/schema/tickets";
import { awaitsReview, conditionOf, isFlagged, isUnflagged } from "./filter";
import { readListedTickets } from "./listed";

const PAGE_SIZE = 50;

/** A part of a list that one index gives in order. Runs of one rank are merged by time. */
interface Run {
  rank: number;
  condition: SQL | undefined;
}

function runsOf(state: ReviewState | undefined): Run[] {
  if (state === "new") {
    return [isFlagged, isUnflagged].map((flags, rank) => ({
      rank,
      condition: and(awaitsReview, flags),
    }));
  }
  return (state ? [state] : reviewStates).map((each) => ({
    rank: 0,
    condition: eq(tickets.reviewState, each),
  }));
}

const whole = z.coerce.number().int();
const cursorSchema = z.tuple([whole, value.instant, whole]);

/** What is left of the runs after the ticket that a cursor names. */
function resume(runs: Run[], cursor: string, oldestFirst: boolean): Run[] {
  const place = cursorSchema.safeParse(cursor.split("_")).data;
  if (!place) throw new Refusal("invalid", { field: "after" });
  const [rank, pickedAt, arrival] = place;
  const beyond = sql`(picked_at, arrival) ${sql.raw(oldestFirst ? ">" : "<")} (${pickedAt}, ${arrival})`;
  return runs.map((run) => {
    if (run.rank > rank) return run;
    return {
      ...run,
      condition: run.rank === rank ? and(run.condition, beyond) : sql`false`,
    };
  });
}

export async function readTicketPage(
  db: Queryable,
  { state, after, ...filter }: ParsedOf<typeof listTickets>["query"],
): Promise<ReplyOf<typeof listTickets>> {
  const matches = await conditionOf(db, filter);
  const oldestFirst = state === "new";
  const order = oldestFirst
    ? sql`picked_at, arrival`
    : sql`picked_at desc, arrival desc`;
  const runs = after
    ? resume(runsOf(state), after, oldestFirst)
    : runsOf(state);

  const heads = runs.map(
    ({ rank, condition }) => sql`(
      select ${rank}::integer as rank, id, picked_at, arrival from tickets
      where ${and(condition, matches)} order by ${order} limit ${PAGE_SIZE + 1})`,
  );
  const { rows } = await db.execute<{ id: string; cursor: string }>(sql`
    select id, concat_ws('_', rank, to_json(picked_at) #>> '{}', arrival) as cursor
    from (${sql.join(heads, sql` union all `)}) heads
    order by rank, ${order} limit ${PAGE_SIZE + 1}`);

  const page = rows.slice(0, PAGE_SIZE);
  const ids = page.map(({ id }) => id);
  const listed = await readListedTickets(db, among(tickets.id, ids));
  return {
    tickets: listed.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
    next: (rows.length > PAGE_SIZE && page.at(-1)?.cursor) || null,
  };
}
