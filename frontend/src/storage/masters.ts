import { codeKey, type LabelKind } from "@milkshed/domain/barcodes";
import type { Masters } from "@milkshed/domain/endpoints/sync";
import type {
  Plant,
  Producer,
  Tank,
  Truck,
} from "@milkshed/domain/records/masters";
import { searchKey } from "@milkshed/domain/search";
import { saveCharts } from "./charts";
import { IN_LIST, queryRecords, type Sql, writeRows } from "./localStore";
import { storedValue } from "./values";

const MAX_MATCHES = 50;
const MAX_SEARCH_WORDS = 12;

/** Absent until today's masters have come. The cursor follows with the first page of the rest. */
export const mastersFeed = storedValue<{ cursor?: string }>(
  "mastersFeed",
  "phone",
);

/** Routes are left out, since a hauler's come with the snapshot. */
export async function saveMasters(sql: Sql, masters: Masters): Promise<void> {
  await writeRows(
    sql,
    "REPLACE INTO producers (id, active, search_key, number_key, record)",
    masters.producers.map((producer) => [
      producer.id,
      Number(producer.active),
      searchKey(`${producer.name} ${producer.producerNo}`),
      searchKey(producer.producerNo),
      JSON.stringify(producer),
    ]),
  );
  await writeRows(
    sql,
    "REPLACE INTO tanks (id, active, producer_id, chart_id, code_key, record)",
    masters.tanks.map(({ chart, ...tank }) => [
      tank.id,
      Number(tank.active),
      tank.producerId,
      tank.chartId,
      codeKey(tank.barcode),
      JSON.stringify(tank),
    ]),
  );
  await saveCharts(
    sql,
    masters.tanks.flatMap(({ chartId, chart }) =>
      chartId && chart.length > 0 ? { id: chartId, rows: chart } : [],
    ),
  );
  for (const table of ["trucks", "plants"] as const) {
    await writeRows(
      sql,
      `REPLACE INTO ${table} (id, code_key, record)`,
      masters[table].map((one) => [
        one.id,
        codeKey(one.barcode),
        JSON.stringify(one),
      ]),
    );
  }
}

export async function clearMasters(sql: Sql): Promise<void> {
  for (const table of ["producers", "tanks", "charts", "trucks", "plants"])
    await sql.query(`DELETE FROM ${table}`);
  await mastersFeed.erase(sql);
}

export function readProducers(
  sql: Sql,
  ids: readonly string[],
): Promise<Producer[]> {
  return queryRecords(sql, `SELECT record FROM producers WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/** Every word must match. A producer's own number comes first, then names that start with the text. */
export function searchProducers(sql: Sql, text: string): Promise<Producer[]> {
  const key = searchKey(text);
  const words = key.split(" ", MAX_SEARCH_WORDS);
  return queryRecords(
    sql,
    `SELECT record FROM producers
     WHERE active = 1 ${words.map(() => "AND instr(search_key, ?)").join(" ")}
     ORDER BY ltrim(number_key, '0') = ltrim(?, '0') DESC, instr(search_key, ?) = 1 DESC, search_key
     LIMIT ${MAX_MATCHES}`,
    [...words, key, key],
  );
}

export async function readTank(sql: Sql, id: string): Promise<Tank | null> {
  const [tank] = await queryRecords<Tank>(
    sql,
    "SELECT record FROM tanks WHERE id = ?",
    [id],
  );
  return tank ?? null;
}

/** A label that has moved from a retired tank to a new one finds the new one. */
export async function tankByBarcode(
  sql: Sql,
  barcode: string,
): Promise<Tank | null> {
  const [tank] = await queryRecords<Tank>(
    sql,
    "SELECT record FROM tanks WHERE code_key = ? ORDER BY active DESC LIMIT 1",
    [codeKey(barcode)],
  );
  return tank ?? null;
}

// "Tank 2" comes before "Tank 10".
const naturally = new Intl.Collator("en-US", { numeric: true });

export async function activeTanksOf(
  sql: Sql,
  producerIds: readonly string[],
): Promise<Tank[]> {
  const tanks = await queryRecords<Tank>(
    sql,
    `SELECT record FROM tanks WHERE active AND producer_id ${IN_LIST}`,
    [JSON.stringify(producerIds)],
  );
  return tanks.sort((a, b) => naturally.compare(a.name, b.name));
}

export async function readTrucks(sql: Sql): Promise<Truck[]> {
  const trucks = await queryRecords<Truck>(sql, "SELECT record FROM trucks");
  return trucks.sort((a, b) => naturally.compare(a.code, b.code));
}

export async function readPlants(sql: Sql): Promise<Plant[]> {
  const plants = await queryRecords<Plant>(sql, "SELECT record FROM plants");
  return plants.sort((a, b) => naturally.compare(a.name, b.name));
}

export async function labelKindOf(
  sql: Sql,
  barcode: string,
): Promise<LabelKind | null> {
  const key = codeKey(barcode);
  const [label] = await sql.query<{ kind: LabelKind }>(
    `SELECT 'tank' AS kind FROM tanks WHERE code_key = ?
     UNION ALL SELECT 'truck' FROM trucks WHERE code_key = ?
     UNION ALL SELECT 'plant' FROM plants WHERE code_key = ?`,
    [key, key, key],
  );
  return label?.kind ?? null;
}
