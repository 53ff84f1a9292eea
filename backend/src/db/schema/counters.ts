import { bigint, pgTable, text } from "drizzle-orm/pg-core";

export const counters = pgTable("counters", {
  feed: text().primaryKey(),
  stamp: bigint({ mode: "number" }).notNull(),
});
