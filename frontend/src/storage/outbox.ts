import type { Ping } from "@milkshed/domain/records/ping";
import type { Sendable } from "@/sync/views";
import { IN_LIST, queryRecords, type Sql, writeRows } from "./localStore";
import { appendToSentLog } from "./sentLog";

/**
 * - pending: to be sent.
 * - held: refused, and kept in the office's Held list.
 * - refused: refused, and kept nowhere but here.
 * - handing: to be put in the Held list.
 */
export type ItemState = "pending" | "held" | "refused" | "handing";

export interface ItemError {
  code: string;
  message: string;
}

export type OutboxItem = Sendable & {
  queuedAt: number;
  state: ItemState;
  lastError: string | null;
  errorCode: string | null;
};

export interface PingBacklog {
  count: number;
  oldestAt: number | null;
}

export async function enqueue(
  sql: Sql,
  authorId: string,
  entries: readonly (Sendable | { kind: "ping"; body: Ping })[],
  now: number,
): Promise<void> {
  await writeRows(
    sql,
    "INSERT OR IGNORE INTO outbox (id, author_id, kind, body, queued_at)",
    entries.map(({ kind, body }) => [
      body.id,
      authorId,
      kind,
      JSON.stringify(body),
      now,
    ]),
  );
}

/** An author's operations and messages, in the order they were saved. */
export async function readItems(
  sql: Sql,
  authorId: string,
): Promise<OutboxItem[]> {
  const rows = await sql.query<Omit<OutboxItem, "body"> & { body: string }>(
    `SELECT kind, body, state, queued_at AS queuedAt, last_error AS lastError, error_code AS errorCode
     FROM outbox WHERE author_id = ? AND kind <> 'ping' ORDER BY seq`,
    [authorId],
  );
  return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }));
}

export async function countPings(
  sql: Sql,
  authorId: string,
): Promise<PingBacklog> {
  const [backlog] = await sql.query<PingBacklog>(
    `SELECT count(*) AS count, min(queued_at) AS oldestAt
     FROM outbox WHERE author_id = ? AND kind = 'ping'`,
    [authorId],
  );
  return backlog ?? { count: 0, oldestAt: null };
}

/** An author's newest pings, newest first. */
export async function newestPings(
  sql: Sql,
  authorId: string,
  limit: number,
  exceptShiftIds: readonly string[] = [],
): Promise<Ping[]> {
  return queryRecords<Ping>(
    sql,
    `SELECT body AS record FROM outbox
     WHERE author_id = ? AND kind = 'ping' AND body ->> 'shiftId' NOT ${IN_LIST}
     ORDER BY seq DESC LIMIT ?`,
    [authorId, JSON.stringify(exceptShiftIds), limit],
  );
}

export async function otherAuthors(
  sql: Sql,
  userId: string,
): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    "SELECT DISTINCT author_id AS id FROM outbox WHERE author_id <> ?",
    [userId],
  );
  return rows.map(({ id }) => id);
}

export async function setState(
  sql: Sql,
  id: string,
  state: ItemState,
): Promise<void> {
  await sql.query("UPDATE outbox SET state = ? WHERE id = ?", [state, id]);
}

export async function setError(
  sql: Sql,
  ids: readonly string[],
  { code, message }: ItemError,
): Promise<void> {
  await sql.query(
    `UPDATE outbox SET error_code = ?, last_error = ? WHERE id ${IN_LIST}`,
    [code, message, JSON.stringify(ids)],
  );
}

/** The only way out of the outbox. It is for rows that the server has answered for. */
export async function settle(sql: Sql, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await appendToSentLog(sql, ids);
  await sql.query(`DELETE FROM outbox WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}
