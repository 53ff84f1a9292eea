import { randomInt } from "node:crypto";
import { CODE_DIGITS } from "@milkshed/domain/endpoints/auth";
import { Refusal } from "@milkshed/domain/refusals";
import { and, eq, gt, sql } from "drizzle-orm";
import { transaction } from "../db/database";
import { passwordCodes, users } from "../db/schema/accounts";
import type { Services } from "../services";
import { lockUser } from "../users/accounts";
import { later } from "./lifetimes";
import { replacePassword } from "./passwords";
import { matchesHash, slowHash } from "./secrets";

const CODE_TRIES = 5;

/** A new code for choosing a password. It takes the place of the user's last one. */
export async function issueCode(
  { db, now }: Services,
  userId: string,
  life: number,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const fresh = {
    codeHash: await slowHash(code),
    triesLeft: CODE_TRIES,
    expiresAt: later(now(), life),
  };
  await db
    .insert(passwordCodes)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: passwordCodes.userId, set: fresh });
  return code;
}

/** Sets a password with a mailed code, and gives the user's id. */
export async function choosePassword(
  { db, now }: Services,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<string> {
  const wrong = new Refusal("wrong_code", { field: "code" });
  // The try is spent before the code is compared, so guesses made side by side get no extra ones.
  const spendTry = db
    .update(passwordCodes)
    .set({ triesLeft: sql`${passwordCodes.triesLeft} - 1` })
    .from(users)
    .where(
      and(
        eq(users.id, passwordCodes.userId),
        eq(users.email, email),
        users.active,
        gt(passwordCodes.triesLeft, 0),
        gt(passwordCodes.expiresAt, now()),
      ),
    )
    .returning({
      userId: passwordCodes.userId,
      codeHash: passwordCodes.codeHash,
    });
  // Hashing meanwhile hides the time of that write, which only a real account causes.
  const [[live], passwordHash] = await Promise.all([
    spendTry,
    slowHash(password),
  ]);
  if (!(await matchesHash(code, live?.codeHash)) || !live) throw wrong;

  await transaction(db, async (tx) => {
    const user = await lockUser(tx, live.userId);
    const unused = await tx.$count(
      passwordCodes,
      and(
        eq(passwordCodes.userId, user.id),
        eq(passwordCodes.codeHash, live.codeHash),
      ),
    );
    if (!unused) throw wrong;
    await replacePassword(tx, user, passwordHash);
  });
  return live.userId;
}
