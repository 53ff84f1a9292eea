import { Refusal } from "@milkshed/domain/refusals";
import { sql } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import { shifts } from "../db/schema/hauling";
import { messages } from "../db/schema/messages";
import type { Actor } from "../http/context";

/** A message as the API gives it. */
export const messageFields = {
  id: messages.id,
  conversationId: messages.conversationId,
  senderId: messages.senderId,
  senderName:
    sql<string>`(select sender.name from ${users} sender where sender.id = ${messages.senderId})`.as(
      "sender_name",
    ),
  body: messages.body,
  sentAt: messages.sentAt,
  readAt: messages.readAt,
  position: messages.position,
};

export const unreadByOffice = sql`${messages.readAt} is null and ${messages.senderId} = ${messages.conversationId}`;

/** True of a row of `users` who is on shift. */
export const isOnShift = sql<boolean>`${users.active} and ${users.id} in (
  select hauler_id from ${shifts} where ended_at is null and abandoned_at is null
)`;

export function requireThreadAccess(
  actor: Actor,
  conversationId: string,
): void {
  if (actor.role === "hauler" && actor.id !== conversationId)
    throw new Refusal("not_allowed");
}
