import {
  type Message,
  messageInputSchema,
} from "@milkshed/domain/records/message";
import { isUnreadBy, THREAD_PAGE_SIZE } from "@milkshed/domain/threads";
import { createStore, type ExtractState } from "zustand/vanilla";
import type { Messenger } from "@/runtime/haulerRuntime";
import { isOutage, itemErrorOf } from "@/sync/failures";
import type { HaulerParts } from "@/sync/haulerParts";
import { coalesce } from "./coalesce";
import type { QueueState } from "@/sync/views";
import {
  bookmark,
  countUnread,
  newestMessages,
  saveReceipts,
} from "./localThread";
import { createThreadExchange } from "./threadExchange";
import { threadInView } from "./threadInView";
import { threadMessages } from "./threadMessages";

const waitingIn = ({ items }: QueueState) =>
  items.flatMap((item) => (item.kind === "message" ? [item.body] : []));
const waitingIds = (queue: QueueState) =>
  waitingIn(queue)
    .map(({ id }) => id)
    .join();

export async function createMessenger({
  runtime,
  user,
  device,
  store,
  sync,
  outbox,
}: HaulerParts): Promise<Messenger> {
  const exchange = createThreadExchange(
    store,
    runtime.callAs(user.id),
    user.id,
  );
  const view = createStore<ExtractState<Messenger["store"]>>(() => ({
    messages: [],
    unread: 0,
    hasEarlier: false,
    loaded: false,
  }));
  const listeners = new Set<(message: Message) => void>();
  const now = (): string => new Date(runtime.services.now()).toISOString();
  let shown = THREAD_PAGE_SIZE;

  // Having no signal is routine, and the next catch-up makes it good.
  function report(error: unknown): void {
    if (!isOutage(itemErrorOf(error).code)) runtime.report("messages", error);
  }

  async function refresh(): Promise<void> {
    // The queue is read first, so that a message which leaves it meanwhile is found in the table.
    const waiting = waitingIn(sync.queue.getState());
    const count = shown;
    const [stored, unread, mark] = await Promise.all([
      newestMessages(store, user.id, count + 1),
      countUnread(store, user.id),
      bookmark.read(store),
    ]);
    view.setState({
      messages: threadMessages(stored.slice(-count), waiting, user),
      unread,
      hasEarlier: stored.length > count || Boolean(mark?.floor),
      loaded: mark !== null,
    });
  }

  async function announce(fresh: Message[]): Promise<void> {
    await refresh();
    for (const message of fresh) {
      if (!isUnreadBy("hauler", message)) continue;
      listeners.forEach((listener) => listener(message));
      if (threadInView.getState() !== user.id)
        await device.notifications
          .show(message.senderName, message.body)
          .catch(report);
    }
  }

  const sendReceipts = coalesce(() => exchange.sendReceipts().catch(report));
  const pull = coalesce(() =>
    exchange.pull(announce).finally(refresh).catch(report),
  );

  async function catchUp(): Promise<void> {
    await Promise.all([pull(), sendReceipts()]);
  }

  await refresh();
  const subscriptions = [
    runtime.live.onConnect(() => void catchUp()),
    runtime.live.on(
      "message.new",
      (message) => void exchange.take(message).then(announce).catch(report),
    ),
    runtime.live.on("message.read", () => void pull()),
    runtime.live.on("changed", ({ topics }) => {
      if (topics.includes("messages")) void pull();
    }),
    sync.queue.subscribe((queue, before) => {
      if (waitingIds(queue) !== waitingIds(before)) refresh().catch(report);
    }),
  ];

  return {
    store: view,
    catchUp,

    async send(body) {
      await outbox.queueMessage(
        messageInputSchema.parse({
          id: device.newId(),
          conversationId: user.id,
          body,
          sentAt: now(),
        }),
      );
      await refresh().catch(report);
    },

    async markRead(ids) {
      await saveReceipts(store, user.id, ids, now())
        .then(refresh)
        .catch(report);
      void sendReceipts();
    },

    async loadEarlier() {
      const held = await newestMessages(store, user.id, shown + 1);
      if (held.length <= shown) await exchange.pullEarlier();
      shown += THREAD_PAGE_SIZE;
      await refresh();
    },

    onIncoming(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    stop() {
      exchange.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
