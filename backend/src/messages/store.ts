import type { Message, MessageInput } from "@milkshed/domain/records/message";
import { Refusal } from "@milkshed/domain/refusals";
import { and, eq } from "drizzle-orm";
import { nextStamp } from "../db/counters";
import { type Queryable, transaction } from "../db/database";
import { users } from "../db/schema/accounts";
import { messages } from "../db/schema/messages";
import type { Actor, Context } from "../http/context";
import type { Audience } from "../realtime/publisher";
import { messageFields, requireThreadAccess } from "./rows";

export type MessageContext = Pick<Context, "db" | "now" | "publish">;

export function audienceOf(conversationId: string): Audience {
  return { office: true, userIds: [conversationId] };
}

/** The message that this id already names. Only its sender may have it. */
export async function findSentMessage(
  db: Queryable,
  actor: Actor,
  id: string,
): Promise<Message | undefined> {
  const [known] = await db
    .select(messageFields)
    .from(messages)
    .where(eq(messages.id, id));
  if (known && known.senderId !== actor.id) throw new Refusal("not_allowed");
  return known;
}

async function requireHauler(db: Queryable, id: string): Promise<void> {
  if (await db.$count(users, and(eq(users.id, id), eq(users.role, "hauler"))))
    return;
  throw new Refusal("unknown_master", {
    message: "The office has no record of this hauler.",
    field: "conversationId",
  });
}

/** Stores a message once, however often it is sent, and tells both sides. */
export async function storeMessage(
  context: MessageContext,
  actor: Actor,
  input: MessageInput,
): Promise<Message> {
  const { db, now, publish } = context;
  const known = await findSentMessage(db, actor, input.id);
  if (known) return known;
  requireThreadAccess(actor, input.conversationId);
  if (actor.role !== "hauler") await requireHauler(db, input.conversationId);

  const [stored] = await transaction(db, async (tx) => {
    const stamp = await nextStamp(tx, "messages");
    return tx
      .insert(messages)
      .values({
        ...input,
        senderId: actor.id,
        receivedAt: now(),
        position: stamp,
        stamp,
      })
      .onConflictDoNothing({ target: messages.id })
      .returning(messageFields);
  });
  // A copy of this request committed first, so the id is known by now.
  if (!stored) return storeMessage(context, actor, input);

  publish(audienceOf(stored.conversationId), {
    type: "message.new",
    data: stored,
  });
  return stored;
}
