import type { ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import {
  type countTickets,
  MOST_COUNTED,
  type TicketFilter,
} from "@milkshed/domain/endpoints/review";
import { and, type SQL, sql } from "drizzle-orm";
import { only, type Queryable } from "../db/database";
import { awaitsOffice } from "../held/list";
import { awaitsReview, conditionOf, isFlagged } from "./filter";

type Counts = ReplyOf<typeof countTickets>;

function countOf(condition: SQL | undefined): SQL {
  return sql`(select count(*)::integer from (
    select from tickets where ${condition} order by picked_at limit ${MOST_COUNTED}) counted)`;
}

export async function readCounts(
  db: Queryable,
  filter: TicketFilter,
): Promise<Counts> {
  const waiting = and(awaitsReview, await conditionOf(db, filter));
  const { rows } = await db.execute<Counts>(sql`select
    ${countOf(waiting)} as "toReview",
    ${countOf(and(waiting, isFlagged))} as flagged,
    (select count(*)::integer from operations where ${awaitsOffice}) as held`);
  return only(rows);
}
