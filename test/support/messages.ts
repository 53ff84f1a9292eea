import { randomUUID } from "node:crypto";
import { sendMessage } from "@milkshed/domain/endpoints/messages";
import { now } from "./dairy";
import type { TestUser } from "./server";

/** The body of a new message in this hauler's thread. */
export const messageTo = (hauler: TestUser, body: string) => ({
  id: randomUUID(),
  conversationId: hauler.user.id,
  body,
  sentAt: now(),
});

export const write = (sender: TestUser, hauler: TestUser, body: string) =>
  sender.call(sendMessage, { body: messageTo(hauler, body) });
