import {
  getThreadPage,
  markMessagesRead,
  pullMessages,
  type ThreadPage,
} from "@milkshed/domain/endpoints/messages";
import type { Message } from "@milkshed/domain/records/message";
import type { CallServer } from "@/services/server";
import type { LocalStore, Sql } from "@/storage/localStore";
import { saveMessages } from "@/storage/messages";
import {
  bookmark,
  saveChanges,
  settleReceipts,
  unsentReceipts,
} from "./localThread";

/** Keeps the phone's copy of a thread in step with the server's. */
export interface ThreadExchange {
  /** Fetches what changed. A new phone takes only the newest page, as history. */
  pull(onNew: (messages: Message[]) => Promise<void>): Promise<void>;
  pullEarlier(): Promise<void>;
  sendReceipts(): Promise<void>;
  /** Stores a message from the socket, and returns it if it is new here. */
  take(message: Message): Promise<Message[]>;
  stop(): void;
}

function floorOf({ messages, hasEarlier }: ThreadPage): number {
  return hasEarlier ? (messages[0]?.position ?? 0) : 0;
}

export function createThreadExchange(
  store: LocalStore,
  call: CallServer,
  haulerId: string,
): ThreadExchange {
  const params = { id: haulerId };
  let stopped = false;

  // A reply that lands after sign-out must not reach the next driver's tables.
  function commit<Result>(
    work: (tx: Sql) => Promise<Result>,
  ): Promise<Result | null> {
    return store.transaction(async (tx) => (stopped ? null : work(tx)));
  }

  async function pullNewest(): Promise<void> {
    const page = await call(getThreadPage, { params, query: {} });
    await commit(async (tx) => {
      await saveMessages(tx, page.messages);
      await bookmark.write(tx, { cursor: page.cursor, floor: floorOf(page) });
    });
  }

  return {
    async pull(onNew) {
      while (!stopped) {
        const from = await bookmark.read(store);
        if (!from) return pullNewest();
        const { messages, cursor, more } = await call(pullMessages, {
          query: { since: from.cursor },
        });
        if (messages.length === 0) return;
        const fresh = await commit(async (tx) => {
          // The bookmark is gone if local data was deleted during the call.
          const mark = await bookmark.read(tx);
          if (!mark) return null;
          await bookmark.write(tx, { ...mark, cursor });
          return saveChanges(tx, messages);
        });
        await onNew(fresh ?? []);
        if (!more) return;
      }
    },

    async pullEarlier() {
      const before = (await bookmark.read(store))?.floor;
      if (!before) return;
      const page = await call(getThreadPage, { params, query: { before } });
      await commit(async (tx) => {
        const mark = await bookmark.read(tx);
        if (mark?.floor !== before) return;
        await saveMessages(tx, page.messages);
        await bookmark.write(tx, { ...mark, floor: floorOf(page) });
      });
    },

    async sendReceipts() {
      while (!stopped) {
        const ids = await unsentReceipts(store);
        if (ids.length === 0) return;
        await call(markMessagesRead, { body: { ids } });
        await settleReceipts(store, ids);
      }
    },

    take: async (message) =>
      (await commit((tx) => saveChanges(tx, [message]))) ?? [],

    stop() {
      stopped = true;
    },
  };
}
