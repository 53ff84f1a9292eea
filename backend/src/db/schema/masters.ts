import {
  distanceUnits,
  stickUnits,
  temperatureUnits,
} from "@milkshed/domain/units";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf } from "../columns";
import { users } from "./accounts";

/** At most one row. */
export const dairy = pgTable(
  "dairy",
  {
    single: boolean().primaryKey().default(true),
    name: text().notNull(),
    timeZone: text().notNull(),
    temperatureUnit: text({ enum: temperatureUnits }).notNull(),
    distanceUnit: text({ enum: distanceUnits }).notNull(),
  },
  (t) => [check("dairy_single", sql`${t.single}`)],
);

const master = {
  id: uuid().primaryKey().defaultRandom(),
  active: boolean().notNull().default(true),
  /** From `nextStamp`, at the last change. */
  stamp: bigint({ mode: "number" }).notNull(),
};

const place = {
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
};

const labelled = {
  barcode: text().notNull(),
  /** The barcode's `codeKey`. */
  barcodeKey: text().notNull(),
};

export const producers = pgTable(
  "producers",
  {
    ...master,
    ...place,
    producerNo: text().notNull(),
    name: text().notNull(),
    /** The `searchKey` of its number and name. */
    searchKey: text().notNull(),
  },
  (t) => [
    uniqueIndex("producers_number").on(t.producerNo),
    index("producers_feed").on(t.stamp, t.id),
  ],
);

export const tanks = pgTable(
  "tanks",
  {
    ...master,
    ...labelled,
    producerId: uuid()
      .notNull()
      .references(() => producers.id),
    name: text().notNull(),
    stickUnit: text({ enum: stickUnits }).notNull().default("number"),
    maxLbs: integer(),
    /** False while `maxLbs` follows the chart's last row. */
    maxLbsByHand: boolean().notNull().default(false),
    chartId: uuid().references((): AnyPgColumn => charts.id),
    /** Lets the feed size a page without reading its charts. */
    chartRowCount: integer().notNull().default(0),
  },
  (t) => [
    uniqueIndex("tanks_barcode").on(t.barcodeKey),
    index("tanks_producer").on(t.producerId),
    index("tanks_feed").on(t.stamp, t.id),
    check("tanks_stick_unit", oneOf(t.stickUnit, stickUnits)),
  ],
);

export const charts = pgTable(
  "charts",
  {
    id: uuid().primaryKey().defaultRandom(),
    tankId: uuid()
      .notNull()
      .references(() => tanks.id),
    version: integer().notNull(),
    // Parallel arrays in ascending order, so that PostgreSQL finds a reading by binary search.
    readings: doublePrecision().array().notNull(),
    pounds: integer().array().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [uniqueIndex("charts_version").on(t.tankId, t.version)],
);

export const plants = pgTable(
  "plants",
  { ...master, ...place, ...labelled, name: text().notNull() },
  (t) => [uniqueIndex("plants_barcode").on(t.barcodeKey)],
);

export const trucks = pgTable(
  "trucks",
  {
    ...master,
    ...labelled,
    code: text().notNull(),
    capacityLbs: integer().notNull(),
    /** An offline phone may still be working to one of these. */
    pastCapacities: integer().array().notNull().default([]),
  },
  (t) => [
    uniqueIndex("trucks_code").on(t.code),
    uniqueIndex("trucks_barcode").on(t.barcodeKey),
    check("trucks_capacity", sql`${t.capacityLbs} > 0`),
  ],
);

export const routes = pgTable(
  "routes",
  {
    ...master,
    name: text().notNull(),
    date: date().notNull(),
    haulerId: uuid()
      .notNull()
      .references(() => users.id),
    plantId: uuid().references(() => plants.id),
    stops: uuid().array().notNull(),
    /** Haulers whose feed must still hear that the route is no longer theirs. */
    formerHaulerIds: uuid().array().notNull().default([]),
    /** Stops that the office took off, which an offline hauler may still pick up. */
    formerStops: uuid().array().notNull().default([]),
    /** Shared by a route and its repeats. */
    seriesId: uuid().notNull().defaultRandom(),
  },
  (t) => [
    index("routes_date").on(t.date),
    index("routes_hauler").on(t.haulerId, t.date),
    index("routes_series").on(t.seriesId, t.date),
    index("routes_feed").on(t.stamp, t.id),
  ],
);
