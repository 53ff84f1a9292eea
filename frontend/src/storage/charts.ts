import type { Chart, ChartRow } from "@milkshed/domain/records/masters";
import { IN_LIST, queryRecords, type Sql, writeRows } from "./localStore";

export async function saveCharts(
  sql: Sql,
  charts: readonly Pick<Chart, "id" | "rows">[],
): Promise<void> {
  await writeRows(
    sql,
    "INSERT OR IGNORE INTO charts (id, record)",
    charts.map(({ id, rows }) => [id, JSON.stringify(rows)]),
  );
}

export async function readChart(
  sql: Sql,
  id: string,
): Promise<ChartRow[] | null> {
  const [rows] = await queryRecords<ChartRow[]>(
    sql,
    "SELECT record FROM charts WHERE id = ?",
    [id],
  );
  return rows ?? null;
}

export async function missingCharts(
  sql: Sql,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await sql.query<{ value: string }>(
    "SELECT DISTINCT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM charts)",
    [JSON.stringify(ids)],
  );
  return rows.map(({ value }) => value);
}

/** Deletes the charts that are neither a tank's current one nor among those in use. */
export async function pruneCharts(
  sql: Sql,
  usedIds: readonly string[],
): Promise<void> {
  await sql.query(
    `DELETE FROM charts WHERE id IN (
       SELECT id FROM charts WHERE id NOT ${IN_LIST} EXCEPT SELECT chart_id FROM tanks
     )`,
    [JSON.stringify(usedIds)],
  );
}
