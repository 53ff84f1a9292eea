import type { ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import type { Masters, pullMasters } from "@milkshed/domain/endpoints/sync";
import type { ChartedTank, Route } from "@milkshed/domain/records/masters";
import { routeStatusOf, stopsOf } from "@milkshed/domain/stops";
import { dayOf, plusDays } from "@milkshed/domain/time";
import {
  and,
  arrayContains,
  between,
  eq,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { selectChartRows } from "../db/chart-rows";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import {
  charts,
  plants,
  producers,
  routes,
  tanks,
  trucks,
} from "../db/schema/masters";
import type { Actor } from "../http/context";
import { readProgress } from "../routes/progress";
import { readEditableTicketFarmIds } from "../tickets/editable";
import { readDairy } from "./dairy";
import {
  type Position,
  readCursor,
  readHead,
  writeCursor,
} from "./feed-cursor";
import { readPlants } from "./plants";
import { readTrucks } from "./trucks";

const PAGE_RECORDS = 500;
/** About 1 MB of JSON, and a fifth of that once compressed. */
const PAGE_CHART_ROWS = 30_000;

const feedTables = [producers, tanks, plants, trucks, routes];
type FeedTable = (typeof feedTables)[number];
type Filter = (table: FeedTable) => SQL | undefined;

async function chartedTanks(
  db: Queryable,
  filter: SQL | undefined,
): Promise<ChartedTank[]> {
  const rows = await db
    .select({ tank: tanks, chart: selectChartRows() })
    .from(tanks)
    .leftJoin(charts, eq(charts.id, tanks.chartId))
    .where(filter);
  return rows.map(({ tank, chart }) => ({ ...tank, chart }));
}

async function routesWithStatus(
  db: Queryable,
  filter: SQL | undefined,
): Promise<Route[]> {
  const plans = await db.select().from(routes).where(filter);
  if (plans.length === 0) return [];
  const { pickups, marks } = await readProgress(
    db,
    plans.map(({ id }) => id),
  );
  return plans.map((plan) => ({
    ...plan,
    status: routeStatusOf(stopsOf(plan, pickups, marks)),
  }));
}

/** Where the next page ends, and how many records lie beyond it. Null when nothing is waiting. */
async function measurePage(
  db: Queryable,
  waiting: Filter,
): Promise<{ last: Position; remaining: number } | null> {
  const entries = feedTables.map(
    (table) =>
      sql`select stamp, id, ${table === tanks ? tanks.chartRowCount : sql`0`} as size from ${table} where ${waiting(table)}`,
  );
  const { rows } = await db.execute<{
    stamp: string;
    id: string;
    size: number;
    total: number;
  }>(sql`
    with entries as not materialized (${sql.join(entries, sql` union all `)})
    select *, (select count(*)::int from entries) as total
    from entries order by stamp, id limit ${PAGE_RECORDS}`);

  let chartRows = 0;
  const page = rows.filter(
    ({ size }, index) => (chartRows += size) <= PAGE_CHART_ROWS || index === 0,
  );
  const last = page.at(-1);
  return last
    ? {
        last: { stamp: Number(last.stamp), id: last.id },
        remaining: last.total - page.length,
      }
    : null;
}

/** A page of what changed after the cursor. Run it against one state of the database. */
export async function readFeed(
  db: Queryable,
  actor: Actor,
  since?: string,
): Promise<ReplyOf<typeof pullMasters>> {
  const head = await readHead(db);
  const from = readCursor(head, since);
  const visibleRoutes =
    actor.role === "hauler"
      ? or(
          eq(routes.haulerId, actor.id),
          arrayContains(routes.formerHaulerIds, [actor.id]),
        )
      : undefined;
  const waiting: Filter = (table) =>
    and(
      sql`(${table.stamp}, ${table.id}) > (${from.stamp}, ${from.id})`,
      table === routes ? visibleRoutes : undefined,
    );

  const page = await measurePage(db, waiting);
  const remaining = page?.remaining ?? 0;
  const more = remaining > 0;
  const tail = {
    cursor: writeCursor(head, page && more ? page.last : head.end),
    more,
    remaining,
  };
  if (!page)
    return {
      producers: [],
      tanks: [],
      plants: [],
      trucks: [],
      routes: [],
      ...tail,
    };

  const onPage: Filter = (table) =>
    and(
      waiting(table),
      sql`(${table.stamp}, ${table.id}) <= (${page.last.stamp}, ${page.last.id})`,
    );
  return {
    producers: await db.select().from(producers).where(onPage(producers)),
    tanks: await chartedTanks(db, onPage(tanks)),
    plants: await db.select().from(plants).where(onPage(plants)),
    trucks: await db.select().from(trucks).where(onPage(trucks)),
    routes: await routesWithStatus(db, onPage(routes)),
    ...tail,
  };
}

export async function readTodaysMasters(
  db: Queryable,
  haulerId: string,
  now: string,
): Promise<Masters> {
  const today = dayOf(now, (await readDairy(db)).timeZone);
  const recent = await routesWithStatus(
    db,
    and(
      eq(routes.haulerId, haulerId),
      routes.active,
      between(routes.date, plusDays(today, -1), today),
    ),
  );
  // A shift can cross midnight.
  const current = recent.filter(
    ({ date, status }) => date === today || status === "active",
  );
  const farmIds = [
    ...current.flatMap(({ stops }) => stops),
    ...(await readEditableTicketFarmIds(db, haulerId)),
  ];
  return {
    producers: await db
      .select()
      .from(producers)
      .where(among(producers.id, farmIds)),
    tanks: await chartedTanks(db, among(tanks.producerId, farmIds)),
    plants: await readPlants(db),
    trucks: await readTrucks(db),
    routes: current,
  };
}
