import { sendMessage } from "@milkshed/domain/endpoints/messages";
import type { Message, MessageInput } from "@milkshed/domain/records/message";
import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type CallServer, ServerError } from "@/services/server";
import { coalesce } from "./coalesce";

export interface WaitingMessage {
  message: MessageInput;
  sequence: number;
  /** Why the server will never take it. A refused message is not sent again. */
  refusal?: string;
}

/** The office's messages that have not reached the server yet. They outlive a reload. */
export interface OfficeOutbox {
  /** In the order they were written. */
  store: StoreApi<{ waiting: WaitingMessage[] }>;
  /** Resolves once the message is kept in this browser. */
  add(message: MessageInput): Promise<void>;
  discard(id: string): Promise<void>;
  /** Sends what waits, in order, until one fails. It never rejects. */
  flush(): Promise<void>;
}

interface OutboxParts {
  storage: Pick<
    AsyncStorageStatic,
    "getAllKeys" | "getItem" | "setItem" | "removeItem"
  >;
  userId: string;
  call: CallServer;
  onStored: (message: Message) => void;
}

export function createOfficeOutbox({
  storage,
  userId,
  call,
  onStored,
}: OutboxParts): OfficeOutbox {
  // Each message has a key of its own, so that two tabs cannot write over each other's.
  const prefix = `milkshed.outbox.${userId}.`;
  const store = createStore<{ waiting: WaitingMessage[] }>(() => ({
    waiting: [],
  }));
  let lastSequence = 0;

  async function reload(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(prefix),
    );
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    const waiting = texts.flatMap((text): WaitingMessage[] =>
      text ? [JSON.parse(text)] : [],
    );
    waiting.sort((a, b) => a.sequence - b.sequence);
    lastSequence = Math.max(lastSequence, waiting.at(-1)?.sequence ?? 0);
    store.setState({ waiting });
  }

  const keep = (entry: WaitingMessage): Promise<void> =>
    storage
      .setItem(prefix + entry.message.id, JSON.stringify(entry))
      .then(reload);
  const discard = (id: string): Promise<void> =>
    storage.removeItem(prefix + id).then(reload);

  async function send(entry: WaitingMessage): Promise<void> {
    try {
      onStored(await call(sendMessage, { body: entry.message }));
      await discard(entry.message.id);
    } catch (error) {
      if (!(error instanceof ServerError && [403, 422].includes(error.status)))
        throw error;
      await keep({ ...entry, refusal: error.message });
    }
  }

  const flush = coalesce(async () => {
    try {
      await reload();
      for (const entry of store.getState().waiting)
        if (!entry.refusal) await send(entry);
    } catch {
      // The rest keep showing "Sending", and keep their order for the next try.
    }
  });

  return {
    store,
    discard,
    flush,
    async add(message) {
      await reload();
      await keep({ message, sequence: ++lastSequence });
      void flush();
    },
  };
}
