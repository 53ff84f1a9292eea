import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { Batch, BatchFile } from "@milkshed/domain/endpoints/exports";
import copyStreams from "pg-copy-streams";
import type { Database } from "../db/database";

/** Batches already made must download unchanged, so a new column needs a new layout beside these. */
const layouts = {
  tickets: {
    table: "export_rows",
    rowCount: "rowCount",
    columns: `batch, kind, ticket_id, producer_no, producer_name, tank, pickup_date, pickup_time,
      picked_at_utc, reading, end_reading, lbs, temp_c, sample, hauler, hauler_licence, truck,
      load_id, plants, note, edit_reason, earlier_batch`,
    quoted: `producer_no, producer_name, tank, sample, hauler, hauler_licence, truck, plants,
      note, edit_reason`,
  },
  deliveries: {
    table: "export_deliveries",
    rowCount: "deliveryRowCount",
    columns: `batch, kind, delivery_id, load_id, plant, unload_date, unload_time, unloaded_at_utc,
      lbs, scale_lbs, gross_lbs, tare_lbs, hauler, truck, edit_reason, earlier_batch`,
    quoted: "plant, hauler, truck, edit_reason",
  },
} as const;

const LINES_PER_READ = 2000;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = Buffer.from("\ufeff");

async function copyOut(db: Database, statement: string): Promise<Buffer> {
  const client = await db.$client.connect();
  let broken = true;
  try {
    const bytes = await buffer(client.query(copyStreams.to(statement)));
    broken = false;
    return bytes;
  } finally {
    client.release(broken);
  }
}

async function* partsOf(
  db: Database,
  batch: Batch,
  file: BatchFile,
): AsyncGenerator<Buffer> {
  const { table, rowCount, columns, quoted } = layouts[file];
  yield BYTE_ORDER_MARK;
  let sent = 0;
  do {
    // COPY takes no parameters. All that varies here is our own whole numbers.
    yield await copyOut(
      db,
      `copy (
        select ${columns} from ${table}
        where batch = ${batch.number} and line > ${sent} and line <= ${sent + LINES_PER_READ}
        order by line
      ) to stdout (format csv, header ${sent === 0}, force_quote (${quoted}))`,
    );
    sent += LINES_PER_READ;
  } while (sent < batch[rowCount]);
}

/** A batch's file, read in parts, so that a slow or cut-off download holds neither memory nor a connection. */
export function streamFile(
  db: Database,
  batch: Batch,
  file: BatchFile,
): Readable {
  return Readable.from(partsOf(db, batch, file), { objectMode: false });
}
