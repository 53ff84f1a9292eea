import {
  markMessagesRead,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import type { Context } from "../http/context";
import { markRead } from "./receipts";
import { storeMessage } from "./store";

/** Does for a socket's frames what the routes do for HTTP. */
export function serveMessageFrames(context: Context): void {
  const { onFrame } = context;

  onFrame("message.send", async (data, actor) => {
    await storeMessage(context, actor, sendMessage.body.parse(data));
  });

  onFrame("message.read", async (data, actor) => {
    await markRead(context, actor, markMessagesRead.body.parse(data).ids);
  });
}
