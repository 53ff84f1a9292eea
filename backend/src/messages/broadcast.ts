import type { BroadcastInput } from "@milkshed/domain/endpoints/messages";
import { Refusal } from "@milkshed/domain/refusals";
import { and, count, eq } from "drizzle-orm";
import { nextStamp } from "../db/counters";
import { transaction } from "../db/database";
import { users } from "../db/schema/accounts";
import { messages } from "../db/schema/messages";
import type { Actor } from "../http/context";
import { isOnShift, messageFields } from "./rows";
import { audienceOf, type MessageContext } from "./store";

/** Writes to everyone on shift and returns how many they are. Sent again, it reaches nobody new. */
export async function broadcast(
  { db, now, publish }: MessageContext,
  actor: Actor,
  { id: broadcastId, body, sentAt }: BroadcastInput,
): Promise<number> {
  const { recipients, copies } = await transaction(db, async (tx) => {
    // The counter's lock also makes two copies of this request take turns.
    const stamp = await nextStamp(tx, "messages");
    const [known] = await tx
      .select({ senderId: messages.senderId, recipients: count() })
      .from(messages)
      .where(eq(messages.broadcastId, broadcastId))
      .groupBy(messages.senderId);
    if (known && known.senderId !== actor.id) throw new Refusal("not_allowed");
    if (known) return { recipients: known.recipients, copies: [] };

    const haulers = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.role, "hauler"), isOnShift));
    if (haulers.length === 0) throw new Refusal("nobody_on_shift");

    const shared = {
      broadcastId,
      body,
      sentAt,
      senderId: actor.id,
      receivedAt: now(),
      position: stamp,
      stamp,
    };
    const copies = await tx
      .insert(messages)
      .values(haulers.map(({ id }) => ({ ...shared, conversationId: id })))
      .returning(messageFields);
    return { recipients: copies.length, copies };
  });

  for (const data of copies)
    publish(audienceOf(data.conversationId), { type: "message.new", data });
  return recipients;
}
