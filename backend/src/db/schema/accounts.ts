import { roles } from "@milkshed/domain/records/user";
import { boolean, check, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { oneOf } from "../columns";

export const credentials = pgTable("credentials", {
  id: uuid().primaryKey().defaultRandom(),
  /** Null until an invited user chooses a password. */
  passwordHash: text(),
});

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: uuid()
      .notNull()
      .unique("users_auth_id_unique")
      .references(() => credentials.id),
    name: text().notNull(),
    email: text().notNull().unique(),
    role: text({ enum: roles }).notNull(),
    active: boolean().notNull().default(true),
    licenceNo: text(),
  },
  (t) => [check("users_role", oneOf(t.role, roles))],
);
