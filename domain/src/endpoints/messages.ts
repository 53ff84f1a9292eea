import * as z from "zod";
import { messageInputSchema, messageSchema } from "../records/message";
import { MAX_RECEIPTS_PER_CALL } from "../threads";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { byId, done, feedPage, feedQuery } from "./shapes";

const messages = z.array(messageSchema);

export const sendMessage = endpoint({
  method: "POST",
  path: "/sync/messages",
  access: "signedIn",
  summary: "Store a message. A hauler can write only to their own thread",
  body: messageInputSchema,
  reply: messageSchema,
});

export const pullMessages = endpoint({
  method: "GET",
  path: "/messages",
  access: "signedIn",
  summary: "A page of the messages that were sent or read since the cursor",
  query: feedQuery,
  reply: feedPage.extend({ messages }),
});

export const markMessagesRead = endpoint({
  method: "POST",
  path: "/messages/read",
  access: "signedIn",
  summary: "Mark the other side's messages as read. Other ids are ignored",
  body: z.object({ ids: z.array(value.id).max(MAX_RECEIPTS_PER_CALL) }),
  reply: done,
});

export const sendBroadcast = endpoint({
  method: "POST",
  path: "/messages/broadcasts",
  access: "office",
  summary: "Put one message in the thread of every hauler on shift",
  body: messageInputSchema.omit({ conversationId: true }),
  reply: z.object({ recipients: z.int() }),
});
export type BroadcastInput = z.infer<typeof sendBroadcast.body>;

const conversationSchema = z.object({
  /** The hauler's user id. */
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  onShift: z.boolean(),
  /** How many of the hauler's messages the office has not read. */
  unread: z.int(),
  last: messageSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const listConversations = endpoint({
  method: "GET",
  path: "/conversations",
  access: "office",
  summary: "Each hauler's last message and unread count, the latest first",
  reply: z.object({ conversations: z.array(conversationSchema) }),
});

export const countUnreadMessages = endpoint({
  method: "GET",
  path: "/messages/unread",
  access: "office",
  summary: "How many messages from haulers the office has not read",
  reply: z.object({ unread: z.int() }),
});

export const getThreadPage = endpoint({
  method: "GET",
  path: "/conversations/:id/messages",
  access: "signedIn",
  summary: "A thread's newest messages, or those before a position",
  params: byId,
  query: z.object({ before: z.coerce.number<number>().int().optional() }),
  reply: z.object({
    /** Oldest first. */
    messages,
    hasEarlier: z.boolean(),
    /** True when an earlier page holds a message that the office has not read. */
    unreadEarlier: z.boolean().optional(),
    /** Where `GET /messages` carries on from this page. */
    cursor: z.string(),
  }),
});
export type ThreadPage = z.infer<typeof getThreadPage.reply>;
