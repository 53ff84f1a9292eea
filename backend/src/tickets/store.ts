import { eq, type Placeholder, sql } from "drizzle-orm";
import {
  only,
  prepared,
  type Queryable,
  type Transaction,
} from "../db/database";
import { loads } from "../db/schema/hauling";
import { type TicketRow, tickets } from "../db/schema/tickets";

const columns = [
  "id",
  "loadId",
  "routeId",
  "producerId",
  "tankId",
  "chartId",
  "reading",
  "endReading",
  "lbs",
  "tempC",
  "sampleBarcode",
  "sampleKey",
  "lat",
  "lng",
  "pickedAt",
  "receivedAt",
  "note",
  "flags",
  "version",
  "editedBy",
  "editReason",
] as const;
type Column = (typeof columns)[number];

const raiseTotal = (db: Queryable) =>
  db
    .update(loads)
    .set({ totalLbs: sql`${loads.totalLbs} + ${sql.placeholder("lbs")}` })
    .where(eq(loads.id, sql.placeholder("loadId")));

const insert = prepared((db) => {
  const values = Object.fromEntries(
    columns.map((name) => [name, sql.placeholder(name)]),
  );
  return db
    .with(db.$with("total").as(raiseTotal(db)))
    .insert(tickets)
    .values(values as Record<Column, Placeholder>)
    .returning()
    .prepare("insert_ticket");
});

/** Stores a ticket and adds its pounds to its load. */
export async function insertTicket(
  tx: Transaction,
  ticket: Pick<TicketRow, Column>,
): Promise<TicketRow> {
  return only(await insert(tx).execute(ticket));
}

export async function addToTotal(
  tx: Transaction,
  loadId: string,
  lbs: number,
): Promise<void> {
  await raiseTotal(tx).execute({ loadId, lbs });
}
