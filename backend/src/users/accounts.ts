import { randomUUID } from "node:crypto";
import type { ListedUser, UserFields } from "@milkshed/domain/endpoints/users";
import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import { slowHash } from "../auth/secrets";
import { endSessionsOf } from "../auth/sessions";
import {
  type Database,
  only,
  type Queryable,
  type Transaction,
  transaction,
} from "../db/database";
import { violatedUnique } from "../db/errors";
import {
  credentials,
  passwordCodes,
  sessions,
  users,
} from "../db/schema/accounts";

export type NewUser = UserFields & { id?: string; password?: string };

function refuseTaken(error: unknown): never {
  const index = violatedUnique(error);
  if (!index) throw error;
  const field = index === "users_email_unique" ? "email" : "id";
  throw new Refusal("already_taken", {
    field,
    message: `Another user already has that ${field}.`,
  });
}

function found([user]: User[]): User {
  if (!user) throw new Refusal("not_found");
  return user;
}

export async function readUser(db: Queryable, id: string): Promise<User> {
  return found(await db.select().from(users).where(eq(users.id, id)));
}

/** Holds off other changes to the account until commit. Records that point at the user are not held up. */
export async function lockUser(tx: Transaction, id: string): Promise<User> {
  return found(
    await tx.select().from(users).where(eq(users.id, id)).for("no key update"),
  );
}

export function allUsers(db: Queryable, now: string): Promise<ListedUser[]> {
  return db
    .select({
      ...getTableColumns(users),
      invited: sql<boolean>`${credentials.passwordHash} is null`,
      devices: db.$count(
        sessions,
        and(eq(sessions.userId, users.id), gt(sessions.expiresAt, now)),
      ),
    })
    .from(users)
    .innerJoin(credentials, eq(credentials.id, users.authId))
    .orderBy(sql`lower(${users.name})`, users.id);
}

/** A user with no password cannot sign in until they choose one with a mailed code. */
export async function createUser(
  db: Queryable,
  { password, ...fields }: NewUser,
): Promise<User> {
  const authId = randomUUID();
  const passwordHash = password ? await slowHash(password) : null;
  const credential = db
    .$with("credential")
    .as(
      db.insert(credentials).values({ id: authId, passwordHash }).returning(),
    );
  const rows = await db
    .with(credential)
    .insert(users)
    .values({
      ...fields,
      authId,
      email: fields.email.toLowerCase(),
      licenceNo: fields.licenceNo || null,
    })
    .returning()
    .catch(refuseTaken);
  return only(rows);
}

export function changeUser(
  db: Database,
  id: string,
  change: Partial<UserFields>,
): Promise<{ user: User; signedOut: boolean }> {
  return transaction(db, async (tx) => {
    // One change at a time, or two administrators could each remove the other.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('milkshed.users'))`,
    );
    const before = await lockUser(tx, id);
    const { name, email, role, active, licenceNo } = { ...before, ...change };
    const rows = await tx
      .update(users)
      .set({ name, email, role, active, licenceNo: licenceNo || null })
      .where(eq(users.id, id))
      .returning()
      .catch(refuseTaken);

    const admins = await tx.$count(
      users,
      and(eq(users.role, "admin"), users.active),
    );
    if (admins === 0) throw new Refusal("last_admin");

    // A device opens the side of the app that it signed in to, so a new role needs a new sign-in.
    const signedOut = !active || role !== before.role;
    if (signedOut) await endSessionsOf(tx, id);
    // A code that went to a mistyped address must not open the account.
    if (!active || email !== before.email)
      await tx.delete(passwordCodes).where(eq(passwordCodes.userId, id));
    return { user: only(rows), signedOut };
  });
}
