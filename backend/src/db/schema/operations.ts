import { heldKinds } from "@milkshed/domain/endpoints/sync";
import {
  changeActions,
  type ChangedFields,
} from "@milkshed/domain/records/revision";
import type { RefusalCode } from "@milkshed/domain/refusals";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  json,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf } from "../columns";
import { users } from "./accounts";

// "replaced" is a held revision that a later one made needless.
const states = ["applied", "held", "dismissed", "replaced"] as const;

/** Every haul operation received, as it was sent. Its key is what makes a resend harmless. */
export const operations = pgTable(
  "operations",
  {
    id: uuid().primaryKey(),
    arrival: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    kind: text({ enum: heldKinds }).notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    body: json().notNull(),
    receivedAt: instant().notNull(),
    state: text({ enum: states }).notNull().default("applied"),

    // The rest is set only on an operation that has been held.
    code: text().$type<RefusalCode>(),
    message: text(),
    subjectId: uuid(),
    loadId: uuid(),
    waitingOn: uuid(),
    handedBy: uuid().references(() => users.id),
  },
  (t) => [
    index("operations_held")
      .on(t.authorId, t.arrival)
      .where(sql`${t.state} = 'held'`),
    check("operations_state", oneOf(t.state, states)),
  ],
);

export type OperationRow = typeof operations.$inferSelect;

/** The history of tickets, deliveries, loads and held operations: who, when, why, before and after. */
export const changes = pgTable(
  "changes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    subjectId: uuid().notNull(),
    action: text({ enum: changeActions }).notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull(),
    reason: text(),
    before: json().$type<ChangedFields>(),
    after: json().$type<ChangedFields>(),
  },
  (t) => [index("changes_subject").on(t.subjectId)],
);
