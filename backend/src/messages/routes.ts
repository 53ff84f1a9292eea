import {
  countUnreadMessages,
  getThreadPage,
  listConversations,
  markMessagesRead,
  pullMessages,
  sendBroadcast,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import type { Context } from "../http/context";
import { broadcast } from "./broadcast";
import { messagesSince, threadPage } from "./feed";
import { conversations, countUnread } from "./inbox";
import { markRead } from "./receipts";
import { requireThreadAccess } from "./rows";
import { storeMessage } from "./store";

export function serveMessages(context: Context): void {
  const { db, serve, onFrame } = context;

  serve(sendMessage, ({ actor, body }) => storeMessage(context, actor, body));

  serve(pullMessages, ({ actor, query }) =>
    messagesSince(db, actor, query.since),
  );

  serve(markMessagesRead, async ({ actor, body }) => {
    await markRead(context, actor, body.ids);
    return {};
  });

  serve(sendBroadcast, async ({ actor, body }) => ({
    recipients: await broadcast(context, actor, body),
  }));

  serve(listConversations, async () => ({
    conversations: await conversations(db),
  }));

  serve(countUnreadMessages, async () => ({ unread: await countUnread(db) }));

  serve(getThreadPage, async ({ actor, params, query }) => {
    requireThreadAccess(actor, params.id);
    return threadPage(db, params.id, query.before);
  });

  onFrame("message.send", async (data, actor) => {
    await storeMessage(context, actor, sendMessage.body.parse(data));
  });

  onFrame("message.read", async (data, actor) => {
    await markRead(context, actor, markMessagesRead.body.parse(data).ids);
  });
}
