import type { MastersSummary } from "@milkshed/domain/endpoints/masters";
import { sql } from "drizzle-orm";
import { only, type Queryable } from "../db/database";
import { tankStatuses } from "./farms";

export async function readSummary(db: Queryable): Promise<MastersSummary> {
  const { rows } = await db.execute<MastersSummary>(sql`
    select
      exists (select from dairy) as "dairySet",
      exists (select from routes) as "routePlanned",
      (select count(*)::int from producers where active) as producers,
      (select count(*)::int from plants where active) as plants,
      (select count(*)::int from trucks where active) as trucks,
      (select count(*)::int from users where active) as users,
      (select count(*)::int from users where active and role = 'hauler') as haulers,
      count(*) filter (where ${tankStatuses.active})::int as tanks,
      count(*) filter (where ${tankStatuses.uncharted})::int as "unchartedTanks"
    from tanks join producers on producers.id = tanks.producer_id`);
  return only(rows);
}
