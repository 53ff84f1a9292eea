import { roles } from "@milkshed/domain/records/user";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf } from "../columns";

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

/** One signed-in phone or browser. Deleting the row ends its access and refresh tokens at once. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    expiresAt: instant().notNull(),
  },
  (t) => [index("sessions_user").on(t.userId)],
);

/** A user's one live invitation or reset code. */
export const passwordCodes = pgTable("password_codes", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Recent tries at an address, whether or not it has an account. */
export const throttles = pgTable(
  "throttles",
  {
    key: text().primaryKey(),
    tries: integer().notNull(),
    lastTryAt: instant().notNull(),
  },
  (t) => [index("throttles_last_try").on(t.lastTryAt)],
);
