import type { ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import type { BoardQuery, listLoads } from "@milkshed/domain/endpoints/loads";
import { dayOf, plusDays, spanOf } from "@milkshed/domain/time";
import {
  and,
  count,
  desc,
  eq,
  gte,
  lt,
  or,
  type SQL,
  sql,
  sum,
} from "drizzle-orm";
import { oneOf } from "../db/columns";
import type { Queryable } from "../db/database";
import { nextPage, offsetOf } from "../db/paging";
import { loads } from "../db/schema/hauling";
import { readDairy } from "../masters/dairy";
import { describeLoads } from "./describe";

const PAGE_SIZE = 50;
/** No milk stays on a truck this long, which spares the query a search of all history. */
const LONGEST_HAUL_DAYS = 3;

const underway = oneOf(loads.status, ["open", "delivering"]);

function onTheRoad(
  date: string,
  today: string,
  timeZone: string,
): SQL | undefined {
  const { start, end } = spanOf(date, date, timeZone);
  const earliest = spanOf(
    plusDays(date, -LONGEST_HAUL_DAYS),
    date,
    timeZone,
  ).start;
  return or(
    and(
      gte(loads.createdAt, earliest),
      lt(loads.createdAt, end),
      or(gte(loads.createdAt, start), gte(loads.closedAt, start)),
    ),
    // Whatever a phone's clock said, milk that is aboard now belongs to today.
    date === today ? underway : undefined,
  );
}

function onRoute(routeId: string): SQL {
  return sql`(loads.route_id = ${routeId} or loads.id in (select t.load_id from tickets t where t.route_id = ${routeId}))`;
}

function boundFor(plantId: string): SQL {
  return sql`case when loads.status = 'open'
    then (select r.plant_id from routes r where r.id = loads.route_id) = ${plantId}
    else ${plantId} = any(array(select d.plant_id from deliveries d where d.load_id = loads.id and not d.voided)) end`;
}

export async function readBoard(
  db: Queryable,
  now: string,
  query: BoardQuery,
): Promise<ReplyOf<typeof listLoads>> {
  const { timeZone } = await readDairy(db);
  const today = dayOf(now, timeZone);
  const { date = today, status, routeId, plantId, after } = query;
  const chosen = and(
    onTheRoad(date, today, timeZone),
    routeId ? onRoute(routeId) : undefined,
    plantId ? boundFor(plantId) : undefined,
  );

  const totals = await db
    .select({
      status: loads.status,
      count: count(),
      lbs: sum(loads.totalLbs).mapWith(Number),
    })
    .from(loads)
    .where(chosen)
    .groupBy(loads.status);
  const page = await db
    .select({ id: loads.id })
    .from(loads)
    .where(and(chosen, status && eq(loads.status, status)))
    .orderBy(desc(underway), desc(loads.createdAt), loads.id)
    .offset(offsetOf(after))
    .limit(PAGE_SIZE);

  const listed = totals.reduce(
    (all, each) => all + (!status || each.status === status ? each.count : 0),
    0,
  );
  return {
    totals,
    loads: await describeLoads(
      db,
      page.map(({ id }) => id),
    ),
    next: nextPage(after, PAGE_SIZE, listed),
  };
}
