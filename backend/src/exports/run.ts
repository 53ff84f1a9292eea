import type { Batch } from "@milkshed/domain/endpoints/exports";
import type { Period } from "@milkshed/domain/pay-periods";
import { Refusal } from "@milkshed/domain/refusals";
import { countDistinct, eq, max, sql } from "drizzle-orm";
import { only, type Transaction } from "../db/database";
import {
  exportBatches,
  exportDeliveries,
  exportRows,
} from "../db/schema/exports";
import type { Work } from "../sync/work";
import { findBatch } from "./batches";
import { writeDeliveryRows } from "./delivery-rows";
import { beginSpan } from "./due";
import { writeTicketRows } from "./ticket-rows";
import { totals } from "./totals";

async function takeTurn(tx: Transaction): Promise<void> {
  const { rows } = await tx.execute<{ free: boolean }>(
    sql`select pg_try_advisory_xact_lock('export_batches'::regclass::integer, 0) as free`,
  );
  if (!only(rows).free) throw new Refusal("export_running");
}

async function nextNumber(tx: Transaction): Promise<number> {
  const { last } = only(
    await tx.select({ last: max(exportBatches.number) }).from(exportBatches),
  );
  return (last ?? 0) + 1;
}

/** Makes a batch wholly inside the database, so that its size costs this process nothing. */
export async function makeBatch(
  { tx, author, now }: Pick<Work, "tx" | "author" | "now">,
  { id, ...period }: Period & { id?: string },
): Promise<Batch> {
  await takeTurn(tx);
  const made = id && (await findBatch(tx, id));
  if (made) return made;

  const span = await beginSpan(tx, period);
  const number = await nextNumber(tx);

  await writeTicketRows(tx, number, span);
  const ticketTotals = only(
    await tx
      .select({
        ...totals,
        producerCount: countDistinct(exportRows.producerId),
      })
      .from(exportRows)
      .where(eq(exportRows.batch, number)),
  );
  if (ticketTotals.rowCount === 0) throw new Refusal("nothing_to_export");

  await writeDeliveryRows(tx, number, span.timeZone);
  const deliveryTotals = only(
    await tx
      .select({
        deliveryRowCount: totals.rowCount,
        deliveryLbs: totals.totalLbs,
      })
      .from(exportDeliveries)
      .where(eq(exportDeliveries.batch, number)),
  );

  const sealed = await tx
    .insert(exportBatches)
    .values({
      id,
      number,
      createdAt: now,
      authorId: author.id,
      authorName: sql`(select name from users where id = ${author.id})`,
      ...span,
      ...ticketTotals,
      ...deliveryTotals,
    })
    .returning();
  return only(sealed);
}
