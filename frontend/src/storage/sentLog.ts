import { SENT_LOG_SIZE } from "@milkshed/domain/endpoints/recovery";
import { IN_LIST, type Sql } from "./localStore";

const COLUMNS = "seq, id, author_id, kind, body, queued_at";

/** Copies the haul operations among `ids` from the outbox, and trims the log to `SENT_LOG_SIZE` rows. */
export async function appendToSentLog(
  sql: Sql,
  ids: readonly string[],
): Promise<void> {
  await sql.query(
    `REPLACE INTO sent_log (${COLUMNS}) SELECT ${COLUMNS} FROM outbox
     WHERE id ${IN_LIST} AND kind NOT IN ('ping', 'message')`,
    [JSON.stringify(ids)],
  );
  await sql.query(
    "DELETE FROM sent_log WHERE seq <= (SELECT seq FROM sent_log ORDER BY seq DESC LIMIT 1 OFFSET ?)",
    [SENT_LOG_SIZE],
  );
}

/** The ids of the newest operations that the server reported as stored or held. */
export async function readAcknowledgedIds(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    `SELECT seq, id FROM sent_log UNION SELECT seq, id FROM outbox WHERE state = 'held'
     ORDER BY seq DESC LIMIT ?`,
    [SENT_LOG_SIZE],
  );
  return rows.map(({ id }) => id);
}

/** Copies logged operations back to the outbox. Each keeps its `seq`, so it precedes its dependents. */
export async function requeueOperations(
  sql: Sql,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await sql.query(
    `INSERT OR IGNORE INTO outbox (${COLUMNS}) SELECT ${COLUMNS} FROM sent_log WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
}
