import type { User } from "@milkshed/domain/records/user";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { LocalStore, Sql } from "@/storage/localStore";
import { countPings } from "@/storage/outbox";
import { createTurns, type InTurn } from "@/storage/turns";
import { claimPhone } from "@/storage/values";
import { type Books, type Entries, readBooks, writeBooks } from "./books";
import type { HaulView, QueueState } from "./views";

/** The one writer of a user's books. The screens' stores change only after a commit. */
export interface Ledger {
  haul: StoreApi<HaulView>;
  queue: StoreApi<QueueState>;
  books(): Books;
  change(
    work: (tx: Sql, books: Books) => Promise<Entries | void>,
  ): Promise<void>;
  /** Runs other work in line with the changes, so that a draft and the save that discards it keep their order. */
  inTurn: InTurn;
  /** Finishes the changes already asked for and refuses later ones, such as a late reply after another user has signed in. */
  close(): Promise<void>;
}

/** Sets only the parts that differ, so that a pull with no news draws nothing again. */
export function publish<State extends object>(
  store: StoreApi<State>,
  next: Partial<State>,
): void {
  const current = store.getState();
  const changed = { ...next };
  for (const key in next) {
    const same =
      next[key] === current[key] ||
      JSON.stringify(next[key]) === JSON.stringify(current[key]);
    if (same) delete changed[key];
  }
  if (Object.keys(changed).length > 0) store.setState(changed);
}

function queueOf({
  items,
  pulledAt,
}: Books): Pick<QueueState, "items" | "lastSyncedAt"> {
  return {
    items: items.map(({ state, ...item }) => ({
      ...item,
      refused: state === "held" || state === "refused",
    })),
    lastSyncedAt: pulledAt,
  };
}

export async function openLedger(
  store: LocalStore,
  user: User,
): Promise<Ledger> {
  let books = await store.transaction(async (tx) => {
    await claimPhone(tx, user.id);
    return readBooks(tx, user);
  });
  const pings = await countPings(store, user.id);
  const inTurn = createTurns();
  let closed = false;

  const haul = createStore<HaulView>(() => books.view);
  const queue = createStore<QueueState>(() => ({
    ...queueOf(books),
    pings: { ...pings, lastError: null },
    online: true,
    syncing: false,
    mastersProgress: null,
  }));

  return {
    haul,
    queue,
    inTurn,
    books: () => books,
    change: (work) =>
      inTurn(async () => {
        if (closed) throw new Error("Sign in again to carry on.");
        books = await store.transaction(async (tx) =>
          writeBooks(tx, books, (await work(tx, books)) ?? {}),
        );
        publish(haul, books.view);
        publish(queue, queueOf(books));
      }),
    close: () =>
      inTurn(async () => {
        closed = true;
      }),
  };
}
