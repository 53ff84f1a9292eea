import { codeKey } from "@milkshed/domain/barcodes";
import type {
  Farm,
  FarmTank,
  ProducerQuery,
  TankDetail,
  TankQuery,
} from "@milkshed/domain/endpoints/masters";
import type { Producer } from "@milkshed/domain/records/masters";
import { searchKey } from "@milkshed/domain/search";
import {
  and,
  desc,
  eq,
  getTableColumns,
  not,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { charts, producers, tanks } from "../db/schema/masters";
import { found } from "./writing";

/** The office's lists and searches of producers and their tanks. */

const farmTank = { ...getTableColumns(tanks), producer: producers };

/** A tank goes out of use with its farm. These need `producers` joined. */
const inUse = sql`(${tanks.active} and ${producers.active})`;
export const tankStatuses = {
  active: inUse,
  inactive: not(inUse),
  uncharted: sql`(${inUse} and ${tanks.chartId} is null)`,
};

function producerMatches(typed: string): SQL | undefined {
  return and(
    ...searchKey(typed)
      .split(" ")
      .map((word) => sql`strpos(${producers.searchKey}, ${word}) > 0`),
  );
}

/** Cuts rows that were read with one to spare down to a page. */
function pageOf<Row>(
  rows: Row[],
  { after, limit }: TankQuery,
): { rows: Row[]; next: string | null } {
  return {
    rows: rows.slice(0, limit),
    next: rows.length > limit ? String(Number(after ?? 0) + limit) : null,
  };
}

async function withTanks(db: Queryable, rows: Producer[]): Promise<Farm[]> {
  const farms = new Map<string, Farm>(
    rows.map((row) => [row.id, { ...row, tanks: [] }]),
  );
  const theirs = await db
    .select()
    .from(tanks)
    .where(among(tanks.producerId, [...farms.keys()]))
    .orderBy(tanks.name, tanks.id);
  for (const tank of theirs) farms.get(tank.producerId)?.tanks.push(tank);
  return [...farms.values()];
}

export async function searchFarms(
  db: Queryable,
  query: ProducerQuery,
): Promise<{ producers: Farm[]; next: string | null }> {
  const { q, status, after, limit } = query;
  // Someone who types 417 wants producer 00417 before 01417.
  const exactFirst = q
    ? [sql`ltrim(${producers.producerNo}, '0') <> ltrim(${q}, '0')`]
    : [];
  const matches = await db
    .select()
    .from(producers)
    .where(
      and(
        q ? producerMatches(q) : undefined,
        status && eq(producers.active, status === "active"),
      ),
    )
    .orderBy(...exactFirst, producers.producerNo)
    .offset(Number(after ?? 0))
    .limit(limit + 1);
  const { rows, next } = pageOf(matches, query);
  return { producers: await withTanks(db, rows), next };
}

export async function readFarm(db: Queryable, id: string): Promise<Farm> {
  return found(
    await withTanks(
      db,
      await db.select().from(producers).where(eq(producers.id, id)),
    ),
  );
}

export async function readAllFarms(db: Queryable): Promise<Farm[]> {
  return withTanks(
    db,
    await db.select().from(producers).orderBy(producers.producerNo),
  );
}

export async function searchTanks(
  db: Queryable,
  query: TankQuery,
): Promise<{ tanks: FarmTank[]; next: string | null }> {
  const { q, status, after, limit } = query;
  const matches = await db
    .select(farmTank)
    .from(tanks)
    .innerJoin(producers, eq(producers.id, tanks.producerId))
    .where(
      and(
        q
          ? or(
              producerMatches(q),
              sql`strpos(${tanks.barcodeKey}, ${codeKey(q)}) > 0`,
            )
          : undefined,
        status && tankStatuses[status],
      ),
    )
    .orderBy(producers.producerNo, tanks.name, tanks.id)
    .offset(Number(after ?? 0))
    .limit(limit + 1);
  const { rows, next } = pageOf(matches, query);
  return { tanks: rows, next };
}

export async function readTankDetail(
  db: Queryable,
  id: string,
): Promise<TankDetail> {
  const tank = found(
    await db
      .select(farmTank)
      .from(tanks)
      .innerJoin(producers, eq(producers.id, tanks.producerId))
      .where(eq(tanks.id, id)),
  );
  const versions = await db
    .select({
      id: charts.id,
      version: charts.version,
      createdAt: charts.createdAt,
    })
    .from(charts)
    .where(eq(charts.tankId, id))
    .orderBy(desc(charts.version));
  return { ...tank, charts: versions };
}
