import { reviewStates } from "@milkshed/domain/records/ticket";
import { ticketFlags } from "@milkshed/domain/ticket-flags";
import { sql } from "drizzle-orm";
import {
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf } from "../columns";
import { revisable } from "./hauling";
import { charts, producers, routes, tanks } from "./masters";

export const tickets = pgTable(
  "tickets",
  {
    ...revisable,
    routeId: uuid().references(() => routes.id),
    producerId: uuid()
      .notNull()
      .references(() => producers.id),
    tankId: uuid()
      .notNull()
      .references(() => tanks.id),
    chartId: uuid()
      .notNull()
      .references(() => charts.id),
    reading: doublePrecision().notNull(),
    endReading: doublePrecision(),
    lbs: integer().notNull(),
    tempC: doublePrecision().notNull(),
    sampleBarcode: text(),
    /** The sample's `codeKey` while the ticket stands. Voiding frees the vial. */
    sampleKey: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    pickedAt: instant().notNull(),
    note: text(),
    flags: text({ enum: ticketFlags }).array().notNull().default([]),
    reviewState: text({ enum: reviewStates }).notNull().default("new"),
    rejectReason: text(),
  },
  (t) => [
    uniqueIndex("tickets_sample").on(t.sampleKey),
    index("tickets_load").on(t.loadId),
    index("tickets_route").on(t.routeId),
    index("tickets_tank").on(t.tankId, t.pickedAt),
    index("tickets_review").on(t.reviewState, t.pickedAt),
    // Few tickets are flagged, so this one costs intake next to nothing.
    index("tickets_flagged")
      .on(t.reviewState, t.pickedAt)
      .where(sql`${t.flags} <> '{}' and ${t.reviewState} <> 'exported'`),
    check("tickets_review_state", oneOf(t.reviewState, reviewStates)),
    check(
      "tickets_pounds",
      sql`${t.lbs} >= 0 and ${t.endReading} < ${t.reading}`,
    ),
    check("tickets_temperature", sql`${t.tempC} between 0 and 10`),
    check("tickets_warm_note", sql`${t.tempC} <= 7 or ${t.note} is not null`),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
