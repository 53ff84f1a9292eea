import { loadStatuses } from "@milkshed/domain/records/load";
import { skipReasons } from "@milkshed/domain/stops";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf } from "../columns";
import { users } from "./accounts";
import { plants, producers, routes, trucks } from "./masters";

/** A record that was made on a device. */
const sent = {
  id: uuid().primaryKey(),
  /** The order of arrival, which no wrong clock can disturb. */
  arrival: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
  receivedAt: instant().notNull(),
};

export const shifts = pgTable(
  "shifts",
  {
    ...sent,
    haulerId: uuid()
      .notNull()
      .references(() => users.id),
    truckId: uuid()
      .notNull()
      .references(() => trucks.id),
    /** The truck's capacity as the hauler knew it at the start. */
    capacityLbs: integer().notNull(),
    startOdo: integer().notNull(),
    endOdo: integer(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    locationAllowed: boolean().notNull().default(true),
    /** Set by the office. The hauler's next operation clears it. */
    abandonedAt: instant(),
  },
  (t) => [
    index("shifts_hauler").on(t.haulerId, t.arrival),
    index("shifts_truck").on(t.truckId, t.arrival),
    index("shifts_open")
      .on(t.haulerId)
      .where(sql`${t.endedAt} is null`),
    check("shifts_odometer", sql`${t.endOdo} >= ${t.startOdo}`),
  ],
);

export const loads = pgTable(
  "loads",
  {
    ...sent,
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    routeId: uuid().references(() => routes.id),
    status: text({ enum: loadStatuses }).notNull().default("open"),
    /** The sum of its standing tickets. */
    totalLbs: integer().notNull().default(0),
    /** The sum of its standing deliveries. */
    scaleLbs: integer().notNull().default(0),
    seals: text().array().notNull().default([]),
    createdAt: instant().notNull(),
    closedAt: instant(),
    cancelReason: text(),
  },
  (t) => [
    uniqueIndex("loads_one_underway")
      .on(t.shiftId)
      .where(oneOf(t.status, ["open", "delivering"])),
    index("loads_shift").on(t.shiftId),
    index("loads_route").on(t.routeId),
    index("loads_created").on(t.createdAt),
    check("loads_status", oneOf(t.status, loadStatuses)),
    check("loads_weights", sql`${t.totalLbs} >= 0 and ${t.scaleLbs} >= 0`),
  ],
);

/** What a ticket and a delivery share: each belongs to a load and changes only by revision. */
export const revisable = {
  ...sent,
  loadId: uuid()
    .notNull()
    .references(() => loads.id),
  version: uuid().notNull(),
  voided: boolean().notNull().default(false),
  editedBy: uuid().references(() => users.id),
  editReason: text(),
};

export const deliveries = pgTable(
  "deliveries",
  {
    ...revisable,
    plantId: uuid()
      .notNull()
      .references(() => plants.id),
    scaleLbs: integer().notNull(),
    grossLbs: integer(),
    tareLbs: integer(),
    unloadedAt: instant().notNull(),
  },
  (t) => [
    index("deliveries_load").on(t.loadId),
    index("deliveries_unloaded").on(t.unloadedAt),
    check(
      "deliveries_weights",
      sql`${t.scaleLbs} > 0 and ${t.scaleLbs} = ${t.grossLbs} - ${t.tareLbs}`,
    ),
  ],
);

export const stopMarks = pgTable(
  "stop_marks",
  {
    routeId: uuid()
      .notNull()
      .references(() => routes.id),
    producerId: uuid()
      .notNull()
      .references(() => producers.id),
    added: boolean().notNull(),
    skipReason: text({ enum: skipReasons }),
    tempC: doublePrecision(),
    note: text(),
    at: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.routeId, t.producerId] })],
);
