import { nextStamp } from "@milkshed/backend/db/counters";
import { type Database, transaction } from "@milkshed/backend/db/database";

interface Party {
  user: { id: string };
}

/** Appends "Note 1" to "Note <count>" to a hauler's thread in one statement. They count as read unless told otherwise. */
export function addHistory(
  db: Database,
  sender: Party,
  hauler: Party,
  count: number,
  { readAt = new Date() }: { readAt?: Date | null } = {},
): Promise<{ id: string; body: string }[]> {
  return transaction(db, async (tx) => {
    const stamp = await nextStamp(tx, "messages");
    await tx.$client.query(
      "update counters set stamp = stamp + $1 where feed = 'messages'",
      [count],
    );
    const { rows } = await tx.$client.query<{ id: string; body: string }>(
      `insert into messages (conversation_id, sender_id, body, sent_at, received_at, read_at, position, stamp)
       select $1, $2, 'Note ' || n, now(), now(), $3, $4::bigint + n, $4::bigint + n
       from generate_series(1, $5) n
       returning id, body`,
      [hauler.user.id, sender.user.id, readAt, stamp, count],
    );
    return rows;
  });
}
