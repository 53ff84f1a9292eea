import { type Dairy } from "@milkshed/domain/records/masters";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import type { Queryable } from "../db/database";
import { dairy } from "../db/schema/masters";

export async function readDairy(db: Queryable): Promise<Dairy> {
  const [row] = await db.select().from(dairy);
  return row ?? unsetDairy;
}

export async function saveDairy(
  db: Queryable,
  settings: Dairy,
): Promise<Dairy> {
  await db
    .insert(dairy)
    .values(settings)
    .onConflictDoUpdate({ target: dairy.single, set: settings });
  return settings;
}
