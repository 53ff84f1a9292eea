import { Refusal } from "@milkshed/domain/refusals";
import { DAY, HOUR, MINUTE, SECOND } from "@milkshed/domain/time";
import { eq, lt } from "drizzle-orm";
import { only, type Queryable, transaction } from "../db/database";
import { throttles } from "../db/schema/accounts";
import type { Services } from "../services";
import { later } from "./lifetimes";
import { digest } from "./secrets";

const FREE_TRIES = 5;

/** The wait once the free tries are used. It doubles with each further try. */
const waits = {
  password: { first: 15 * SECOND, longest: 15 * MINUTE },
  mail: { first: 5 * MINUTE, longest: HOUR },
};
type Action = keyof typeof waits;

const keyOf = (action: Action, email: string): string =>
  digest(`${action} ${email}`);

function waitLeft(
  action: Action,
  tries: number,
  lastTryAt: string,
  now: string,
): number {
  if (tries < FREE_TRIES) return 0;
  const { first, longest } = waits[action];
  const wait = Math.min(first * 2 ** (tries - FREE_TRIES), longest);
  return wait - (Date.parse(now) - Date.parse(lastTryAt));
}

function tooSoon(wait: number): Refusal {
  const minutes = Math.ceil(wait / MINUTE);
  return new Refusal("too_many_requests", {
    message: `Too many tries. Wait ${minutes > 1 ? `${minutes} minutes` : "a minute"} and try again.`,
  });
}

/**
 * Records a try at an email address, or refuses it for coming too soon. Network addresses play no part,
 * since a depot shares one. Call it once the outcome is known and before telling it:
 * guesses made side by side are then counted in turn, and right passwords never use up tries.
 */
export async function recordTry(
  { db, now }: Services,
  action: Action,
  email: string,
  { succeeded = false } = {},
): Promise<void> {
  const key = keyOf(action, email);
  await db.delete(throttles).where(lt(throttles.lastTryAt, later(now(), -DAY)));
  await transaction(db, async (tx) => {
    const { tries, lastTryAt } = only(
      await tx
        .insert(throttles)
        .values({ key, tries: 0, lastTryAt: now() })
        .onConflictDoUpdate({ target: throttles.key, set: { key } })
        .returning(),
    );
    const wait = waitLeft(action, tries, lastTryAt, now());
    if (wait > 0) throw tooSoon(wait);
    if (succeeded) return forgetTries(tx, action, email);
    await tx
      .update(throttles)
      .set({ tries: tries + 1, lastTryAt: now() })
      .where(eq(throttles.key, key));
  });
}

export async function forgetTries(
  db: Queryable,
  action: Action,
  email: string,
): Promise<void> {
  await db.delete(throttles).where(eq(throttles.key, keyOf(action, email)));
}
