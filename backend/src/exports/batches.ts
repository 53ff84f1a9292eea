import type { Batch } from "@milkshed/domain/endpoints/exports";
import { Refusal } from "@milkshed/domain/refusals";
import { desc, eq, lt } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { exportBatches } from "../db/schema/exports";

const PAGE_SIZE = 50;

export async function findBatch(
  db: Queryable,
  id: string,
): Promise<Batch | undefined> {
  const [batch] = await db
    .select()
    .from(exportBatches)
    .where(eq(exportBatches.id, id));
  return batch;
}

export async function readBatch(db: Queryable, id: string): Promise<Batch> {
  const batch = await findBatch(db, id);
  if (!batch) throw new Refusal("not_found");
  return batch;
}

export async function readBatches(
  db: Queryable,
  after?: string,
): Promise<{ batches: Batch[]; next: string | null }> {
  const batches = await db
    .select()
    .from(exportBatches)
    .where(after ? lt(exportBatches.number, Number(after)) : undefined)
    .orderBy(desc(exportBatches.number))
    .limit(PAGE_SIZE);
  // Batches are numbered from 1 with no gaps.
  const last = batches.at(-1)?.number ?? 1;
  return { batches, next: last > 1 ? String(last) : null };
}
