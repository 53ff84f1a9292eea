import type { Message } from "@milkshed/domain/records/message";
import type { Sql } from "./localStore";

/** Stores the server's copies. A message once read stays read. */
export async function saveMessages(
  sql: Sql,
  messages: readonly Message[],
): Promise<void> {
  await sql.query(
    `INSERT INTO messages (id, position, sender_id, sender_name, body, sent_at, read_at)
     SELECT value ->> 'id', value ->> 'position', value ->> 'senderId', value ->> 'senderName',
            value ->> 'body', value ->> 'sentAt', value ->> 'readAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       read_at = coalesce(excluded.read_at, read_at),
       receipt_pending = receipt_pending AND excluded.read_at IS NULL`,
    [JSON.stringify(messages)],
  );
}
