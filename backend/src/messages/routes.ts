import {
  countUnreadMessages,
  getThreadPage,
  listConversations,
  markMessagesRead,
  pullMessages,
  sendBroadcast,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import { byId } from "@milkshed/domain/endpoints/shapes";
import type { Context } from "../http/context";
import { broadcast } from "./broadcast";
import { messagesSince, threadPage } from "./feed";
import { conversations, countUnread } from "./inbox";
import { markRead } from "./receipts";
import { requireThreadAccess } from "./rows";
import { findSentMessage, storeMessage } from "./store";

export function serveMessages(context: Context): void {
  const { db, serve } = context;

  serve(sendMessage, ({ actor, body }) => storeMessage(context, actor, body), {
    // A known id gets its stored message, whatever the rest of the body has become.
    async onInvalid(actor, rawBody) {
      const { data } = byId.safeParse(rawBody);
      return (data && (await findSentMessage(db, actor, data.id))) ?? null;
    },
  });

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
}
