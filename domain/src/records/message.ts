import * as z from "zod";
import * as value from "../values";

export const MAX_MESSAGE_LENGTH = 2000;

export const messageInputSchema = z.object({
  id: value.id,
  /** The hauler's user id: each hauler has one thread with the office. */
  conversationId: value.id,
  body: value.requiredText(MAX_MESSAGE_LENGTH),
  sentAt: value.instant,
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
  /** The order of arrival. Threads sort by it, since a device's clock can be wrong. */
  position: z.int(),
});
export type Message = z.infer<typeof messageSchema>;
