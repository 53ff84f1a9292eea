import { randomUUID } from "node:crypto";
import type { User } from "@milkshed/domain/records/user";
import * as value from "@milkshed/domain/values";
import { and, eq, getTableColumns, gt, lt, ne } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { sessions, users } from "../db/schema/accounts";
import { later, SESSION_LIFE } from "./lifetimes";
import { digest, randomSecret } from "./secrets";

export interface NewSession {
  sessionId: string;
  refreshToken: string;
}

const hashOf = (refreshToken: string, cookieKey = ""): string =>
  digest(refreshToken + cookieKey);

/** With a `cookieKey`, the refresh token works only together with it. */
export async function startSession(
  db: Queryable,
  userId: string,
  now: string,
  cookieKey?: string,
): Promise<NewSession> {
  const sessionId = randomUUID();
  const refreshToken = `${sessionId}.${randomSecret()}`;
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, now)));
  await db.insert(sessions).values({
    id: sessionId,
    userId,
    tokenHash: hashOf(refreshToken, cookieKey),
    expiresAt: later(now, SESSION_LIFE),
  });
  return { sessionId, refreshToken };
}

/** Extends a session. Its token is not rotated, since a reply lost on a farm road would sign the hauler out. */
export async function renewSession(
  db: Queryable,
  refreshToken: string,
  now: string,
  cookieKey?: string,
): Promise<(User & { sessionId: string }) | undefined> {
  const [renewed] = await db
    .update(sessions)
    .set({ expiresAt: later(now, SESSION_LIFE) })
    .from(users)
    .where(
      and(
        eq(sessions.tokenHash, hashOf(refreshToken, cookieKey)),
        gt(sessions.expiresAt, now),
        eq(users.id, sessions.userId),
        users.active,
      ),
    )
    .returning({ ...getTableColumns(users), sessionId: sessions.id });
  return renewed;
}

/** Gives the id of the session's user, if it had not ended already. */
export async function endSession(
  db: Queryable,
  sessionId: string,
): Promise<string | undefined> {
  const [ended] = await db
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning();
  return ended?.userId;
}

export async function endSessionsOf(
  db: Queryable,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const others = exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined;
  await db.delete(sessions).where(and(eq(sessions.userId, userId), others));
}

/** The session that a refresh token names. Its id is enough to end it, and for nothing else. */
export function sessionIdOf(
  refreshToken: string | undefined,
): string | undefined {
  return value.id.safeParse(refreshToken?.split(".")[0]).data;
}
