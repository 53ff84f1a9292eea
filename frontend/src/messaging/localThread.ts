import type { Message } from "@milkshed/domain/records/message";
import { MAX_RECEIPTS_PER_CALL } from "@milkshed/domain/threads";
import { IN_LIST, type Sql } from "@/storage/localStore";
import { saveMessages } from "@/storage/messages";
import { storedValue } from "@/storage/values";

/** How much of the thread this phone holds. Absent until the first page has come. */
export const bookmark = storedValue<{
  cursor: string;
  /** The position before which messages are only on the server, or 0 when none are. */
  floor: number;
}>("thread");

/** The last `count` messages, oldest first. */
export async function newestMessages(
  sql: Sql,
  haulerId: string,
  count: number,
): Promise<Message[]> {
  const rows = await sql.query<Message>(
    `SELECT id, ? AS conversationId, sender_id AS senderId, sender_name AS senderName,
            body, sent_at AS sentAt, read_at AS readAt, position
     FROM messages ORDER BY position DESC LIMIT ?`,
    [haulerId, count],
  );
  return rows.reverse();
}

export async function countUnread(sql: Sql, haulerId: string): Promise<number> {
  const [row] = await sql.query<{ unread: number }>(
    "SELECT count(*) AS unread FROM messages WHERE read_at IS NULL AND sender_id <> ?",
    [haulerId],
  );
  return row?.unread ?? 0;
}

/** Stores what the server reports, and returns the messages that are new to this phone. */
export async function saveChanges(
  tx: Sql,
  messages: Message[],
): Promise<Message[]> {
  // A receipt can name a message from before the floor. Keeping that would leave a gap in the thread.
  const floor = (await bookmark.read(tx))?.floor ?? 0;
  const kept = messages.filter(({ position }) => position >= floor);
  const known = await tx.query<{ id: string }>(
    `SELECT id FROM messages WHERE id ${IN_LIST}`,
    [JSON.stringify(kept.map(({ id }) => id))],
  );
  await saveMessages(tx, kept);
  const knownIds = new Set(known.map(({ id }) => id));
  return kept.filter(({ id }) => !knownIds.has(id));
}

export async function saveReceipts(
  sql: Sql,
  haulerId: string,
  ids: string[],
  readAt: string,
): Promise<void> {
  await sql.query(
    `UPDATE messages SET read_at = ?, receipt_pending = 1
     WHERE read_at IS NULL AND sender_id <> ? AND id ${IN_LIST}`,
    [readAt, haulerId, JSON.stringify(ids)],
  );
}

export async function unsentReceipts(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    "SELECT id FROM messages WHERE receipt_pending LIMIT ?",
    [MAX_RECEIPTS_PER_CALL],
  );
  return rows.map(({ id }) => id);
}

export async function settleReceipts(sql: Sql, ids: string[]): Promise<void> {
  await sql.query(
    `UPDATE messages SET receipt_pending = 0 WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
}
