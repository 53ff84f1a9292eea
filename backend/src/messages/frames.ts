import {
  markMessagesRead,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import * as z from "zod";
import type { Actor } from "../http/context";
import { markRead } from "./receipts";
import { type MessageContext, storeMessage } from "./store";

const clientFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("message.send"), data: sendMessage.body }),
  z.object({ type: z.literal("message.read"), data: markMessagesRead.body }),
]);

/** Does for a socket's frame what the HTTP routes do. A frame of any other shape is ignored. */
export async function handleMessageFrame(
  context: MessageContext,
  actor: Actor,
  received: unknown,
): Promise<void> {
  const { data: frame } = clientFrame.safeParse(received);
  if (frame?.type === "message.send")
    await storeMessage(context, actor, frame.data);
  if (frame?.type === "message.read")
    await markRead(context, actor, frame.data.ids);
}
