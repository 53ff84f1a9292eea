import type { Marker } from "@milkshed/domain/tracking/marker";
import {
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { shifts } from "./hauling";

export const pings = pgTable(
  "pings",
  {
    id: uuid().notNull(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    speed: doublePrecision(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (t) => [
    // One index both makes a resend harmless and finds a shift's pings.
    primaryKey({ columns: [t.shiftId, t.id] }),
    index("pings_received").using("brin", t.receivedAt),
  ],
);

/** Each shift's place on the live map. */
export const markers = pgTable("markers", {
  shiftId: uuid()
    .primaryKey()
    .references(() => shifts.id),
  marker: jsonb().$type<Marker>().notNull(),
});
