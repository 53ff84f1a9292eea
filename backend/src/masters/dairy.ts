import { type Dairy, unsetDairy } from "@milkshed/domain/records/masters";
import type { Queryable } from "../db/database";
import { dairy } from "../db/schema/masters";

export async function readDairy(db: Queryable): Promise<Dairy> {
  const [row] = await db.select().from(dairy);
  return row ?? unsetDairy;
}
