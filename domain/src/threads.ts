import type { Message } from "./records/message";

/** A thread has two sides: its hauler, and all of the office together. */
export type Side = "hauler" | "office";

export const THREAD_PAGE_SIZE = 50;
export const MAX_RECEIPTS_PER_CALL = 100;

export function sideOf(
  message: Pick<Message, "senderId" | "conversationId">,
): Side {
  return message.senderId === message.conversationId ? "hauler" : "office";
}

/** Whether the message waits for this side to read it. */
export function isUnreadBy(side: Side, message: Message): boolean {
  return message.readAt === null && sideOf(message) !== side;
}
