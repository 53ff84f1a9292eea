import type { Change } from "@milkshed/domain/records/revision";
import { sql } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";

/** The names of the producers, tanks and plants that some changes mention, by id. */
export async function readNames(
  db: Queryable,
  history: readonly Change[],
): Promise<Record<string, string>> {
  const ids = history
    .flatMap(({ before, after }) => [before, after])
    .flatMap((fields) => [fields?.producerId, fields?.tankId, fields?.plantId])
    .filter((id) => typeof id === "string");
  if (ids.length === 0) return {};

  const { rows } = await db.execute<{ id: string; name: string }>(sql`
    select * from (
      select id, name from producers
      union all select id, name from tanks
      union all select id, name from plants
    ) named where ${among(sql`id`, ids)}`);
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
