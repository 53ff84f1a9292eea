import type { Message, MessageInput } from "@milkshed/domain/records/message";
import type { User } from "@milkshed/domain/records/user";
import type { ThreadMessage } from "@/runtime/haulerRuntime";

/** A thread as it is shown: the server's messages, then those still on their way to it. */
export function threadMessages(
  stored: readonly Message[],
  waiting: readonly MessageInput[],
  author: Pick<User, "id" | "name">,
): ThreadMessage[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  return [
    ...stored.map((message): ThreadMessage => ({
      ...message,
      state: message.readAt ? "read" : "sent",
    })),
    ...waiting
      .filter(({ id }) => !storedIds.has(id))
      .map((input): ThreadMessage => ({
        ...input,
        senderId: author.id,
        senderName: author.name,
        readAt: null,
        position: Number.MAX_SAFE_INTEGER,
        state: "sending",
      })),
  ];
}
