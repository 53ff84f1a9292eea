import { deliveryRowKinds, rowKinds } from "@milkshed/domain/endpoints/exports";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf } from "../columns";
import { users } from "./accounts";

/**
 * The ledger of what was paid. Triggers, in a migration of their own, refuse any change to these
 * tables and any new row in a batch that has been sealed by its row in `export_batches`.
 */

export const exportBatches = pgTable("export_batches", {
  id: uuid().primaryKey().defaultRandom(),
  number: integer().notNull().unique(),
  from: date("first_day").notNull(),
  to: date("last_day").notNull(),
  timeZone: text().notNull(),
  /** The moments that those dates stood for in that zone. */
  start: instant("starts_at").notNull(),
  end: instant("ends_at").notNull(),
  createdAt: instant().notNull(),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  authorName: text().notNull(),
  rowCount: integer().notNull(),
  totalLbs: bigint({ mode: "number" }).notNull(),
  ticketCount: integer().notNull(),
  lateCount: integer().notNull(),
  correctionCount: integer().notNull(),
  producerCount: integer().notNull(),
  deliveryRowCount: integer().notNull(),
  deliveryLbs: bigint({ mode: "number" }).notNull(),
});

/** A row holds each cell as its file shows it, so that nothing done later can alter the file. */
const ledgerRow = {
  batch: integer().notNull(),
  line: integer().notNull(),
  /** The version of the record that this row counts or reverses. */
  version: uuid().notNull(),
  loadId: uuid().notNull(),
  lbs: integer().notNull(),
  /** The batch of the row that this one reverses or repeats. */
  earlierBatch: integer(),
  hauler: text().notNull(),
  truck: text().notNull(),
  editReason: text(),
};

export const exportRows = pgTable(
  "export_rows",
  {
    ...ledgerRow,
    kind: text({ enum: rowKinds }).notNull(),
    ticketId: uuid().notNull(),
    producerId: uuid().notNull(),
    producerNo: text().notNull(),
    producerName: text().notNull(),
    tank: text().notNull(),
    pickupDate: text().notNull(),
    pickupTime: text().notNull(),
    pickedAtUtc: text().notNull(),
    reading: numeric().notNull(),
    endReading: numeric(),
    tempC: numeric().notNull(),
    sample: text(),
    haulerLicence: text(),
    plants: text(),
    note: text(),
  },
  (t) => [
    primaryKey({ columns: [t.batch, t.line] }),
    // A version is paid once, and reversed once.
    uniqueIndex("export_rows_once").on(
      t.ticketId,
      t.version,
      sql`(${t.kind} = 'reversal')`,
    ),
    check("export_rows_kind", oneOf(t.kind, rowKinds)),
  ],
);

export const exportDeliveries = pgTable(
  "export_deliveries",
  {
    ...ledgerRow,
    kind: text({ enum: deliveryRowKinds }).notNull(),
    deliveryId: uuid().notNull(),
    plant: text().notNull(),
    unloadDate: text().notNull(),
    unloadTime: text().notNull(),
    unloadedAtUtc: text().notNull(),
    scaleLbs: integer().notNull(),
    grossLbs: integer(),
    tareLbs: integer(),
  },
  (t) => [
    primaryKey({ columns: [t.batch, t.line] }),
    uniqueIndex("export_deliveries_once")
      .on(t.deliveryId, t.version, sql`(${t.kind} = 'reversal')`)
      .where(sql`${t.kind} <> 'repeat'`),
    check("export_deliveries_kind", oneOf(t.kind, deliveryRowKinds)),
  ],
);
