import { and, eq, isNull, ne } from "drizzle-orm";
import { groupBy } from "es-toolkit";
import { among } from "../db/columns";
import { nextStamp } from "../db/counters";
import { transaction } from "../db/database";
import { messages } from "../db/schema/messages";
import type { Actor } from "../http/context";
import { unreadByOffice } from "./rows";
import { audienceOf, type MessageContext } from "./store";

/** Marks those of the messages that wait for the actor's side. The first reading's time stands. */
export async function markRead(
  { db, now, publish }: MessageContext,
  actor: Actor,
  ids: string[],
): Promise<void> {
  const readAt = now();
  const unreadByActor =
    actor.role === "hauler"
      ? and(
          eq(messages.conversationId, actor.id),
          ne(messages.senderId, actor.id),
          isNull(messages.readAt),
        )
      : unreadByOffice;

  const marked = await transaction(db, async (tx) => {
    const stamp = await nextStamp(tx, "messages");
    return tx
      .update(messages)
      .set({ readAt, stamp })
      .where(and(among(messages.id, ids), unreadByActor))
      .returning({ id: messages.id, conversationId: messages.conversationId });
  });

  const rowsByConversation = groupBy(marked, (row) => row.conversationId);
  for (const [conversationId, rows] of Object.entries(rowsByConversation)) {
    publish(audienceOf(conversationId), {
      type: "message.read",
      data: { ids: rows.map((row) => row.id), conversationId, readAt },
    });
  }
}
