import type { User } from "@milkshed/domain/records/user";
import { and, eq, type SQL } from "drizzle-orm";
import { type Queryable, type Transaction, transaction } from "../db/database";
import { credentials, passwordCodes, users } from "../db/schema/accounts";
import type { Services } from "../services";
import { lockUser } from "../users/accounts";
import { matchesHash } from "./secrets";
import { endSessionsOf } from "./sessions";
import { forgetTries, recordTry } from "./throttle";

async function activeAccount(db: Queryable, which: SQL) {
  const [account] = await db
    .select({ id: users.id, passwordHash: credentials.passwordHash })
    .from(users)
    .innerJoin(credentials, eq(credentials.id, users.authId))
    .where(and(which, users.active));
  return account;
}

/**
 * Runs `work` for the active user with this email and password, or gives null.
 * The user is locked meanwhile, so that a reset or a deactivation cannot slip between the check and the work.
 */
export async function withPassword<Result>(
  services: Services,
  email: string,
  password: string,
  work: (tx: Transaction, user: User) => Promise<Result>,
): Promise<Result | null> {
  const account = await activeAccount(services.db, eq(users.email, email));
  const succeeded = await matchesHash(password, account?.passwordHash);
  await recordTry(services, "password", email, { succeeded });
  if (!account || !succeeded) return null;

  return transaction(services.db, async (tx) => {
    const user = await lockUser(tx, account.id);
    const current = await activeAccount(tx, eq(users.id, user.id));
    return current?.passwordHash === account.passwordHash
      ? work(tx, user)
      : null;
  });
}

/** Stores a locked user's new password, and ends whatever the old one or a mailed code could open. */
export async function replacePassword(
  tx: Transaction,
  user: User,
  passwordHash: string,
  keepSessionId?: string,
): Promise<void> {
  await tx
    .update(credentials)
    .set({ passwordHash })
    .where(eq(credentials.id, user.authId));
  await tx.delete(passwordCodes).where(eq(passwordCodes.userId, user.id));
  await endSessionsOf(tx, user.id, keepSessionId);
  await forgetTries(tx, "password", user.email);
}
