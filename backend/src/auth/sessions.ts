import { randomUUID } from "node:crypto";
import type { User } from "@milkshed/domain/records/user";
import * as value from "@milkshed/domain/values";
import {
  and,
  eq,
  getTableColumns,
  gt,
  lt,
  ne,
  type SQL,
  sql,
} from "drizzle-orm";
import type { Queryable } from "../db/database";
import { sessions, users } from "../db/schema/accounts";
import { secondsAfter, SESSION_SECONDS } from "./lifetimes";
import { digest, randomSecret } from "./secrets";

/** Notified at commit with the id of each session that ends, so that every process closes its sockets. */
export const SESSION_ENDED_CHANNEL = "milkshed_session_ended";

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
  await end(db, eq(sessions.userId, userId), lt(sessions.expiresAt, now));
  await db.insert(sessions).values({
    id: sessionId,
    userId,
    tokenHash: hashOf(refreshToken, cookieKey),
    expiresAt: secondsAfter(now, SESSION_SECONDS),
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
    .set({ expiresAt: secondsAfter(now, SESSION_SECONDS) })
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

async function end(db: Queryable, which: SQL, narrower?: SQL): Promise<void> {
  await db
    .delete(sessions)
    .where(and(which, narrower))
    .returning({
      told: sql`pg_notify(${SESSION_ENDED_CHANNEL}, ${sessions.id}::text)`,
    });
}

export function endSession(db: Queryable, sessionId: string): Promise<void> {
  return end(db, eq(sessions.id, sessionId));
}

export function endSessionsOf(
  db: Queryable,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  return end(
    db,
    eq(sessions.userId, userId),
    exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
  );
}

/** The session that a refresh token names. Its id is enough to end it, and for nothing else. */
export function sessionIdOf(
  refreshToken: string | undefined,
): string | undefined {
  return value.id.safeParse(refreshToken?.split(".")[0]).data;
}
