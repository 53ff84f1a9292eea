import type { Snapshot } from "@milkshed/domain/records/snapshot";
import type { User } from "@milkshed/domain/records/user";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import type { Sql } from "@/storage/localStore";
import { type OutboxItem, readItems } from "@/storage/outbox";
import { storedValue } from "@/storage/values";
import { emptyHaul, fold } from "./fold";
import { haulViewOf } from "./haulView";
import {
  type NamedMasters,
  producersNamed,
  readNamedMasters,
} from "./namedMasters";
import type { StoredNotice } from "./notices";
import { unsettledSteps } from "./unsettled";
import type { HaulView } from "./views";

/** What the phone keeps of the server's side. */
interface Kept {
  /** The last snapshot, with what the server has acknowledged or held since. */
  stored: Snapshot;
  notices: StoredNotice[];
  pulledAt: number | null;
}

/** One user's records as SQLite has them, with all that follows from them. */
export interface Books extends Kept {
  items: OutboxItem[];
  masters: NamedMasters;
  /** `stored` with the unsettled operations folded over it. */
  shown: Snapshot;
  view: HaulView;
}

/** What a transaction changes besides the outbox. */
export type Entries = Partial<Kept> & { mastersChanged?: boolean };

const storedSnapshot = storedValue<Snapshot>("snapshot");
const storedNotices = storedValue<StoredNotice[]>("notices");
const lastPull = storedValue<number | null>("pulledAt");

export function blankBooks(user: User): Kept {
  return {
    stored: {
      ...emptyHaul,
      user,
      dairy: unsetDairy,
      routes: [],
      otherPickups: [],
      tankHistories: [],
      odometers: {},
      held: [],
    },
    notices: [],
    pulledAt: null,
  };
}

async function balance(
  sql: Sql,
  kept: Kept,
  known?: NamedMasters,
): Promise<Books> {
  const { stored, notices, pulledAt } = kept;
  const haulerId = stored.user.id;
  const items = await readItems(sql, haulerId);
  const steps = unsettledSteps(stored, items);
  const masters = await readNamedMasters(
    sql,
    producersNamed(stored, steps, notices),
    known,
  );
  const shown = fold(stored, steps, { haulerId, trucks: masters.trucks });
  const view = {
    ...haulViewOf(shown, steps, masters, notices),
    ready: masters.arrived && pulledAt !== null,
  };
  return { stored, notices, pulledAt, items, masters, shown, view };
}

export async function readBooks(sql: Sql, user: User): Promise<Books> {
  return balance(sql, {
    stored: { ...blankBooks(user).stored, ...(await storedSnapshot.read(sql)) },
    notices: (await storedNotices.read(sql)) ?? [],
    pulledAt: await lastPull.read(sql),
  });
}

export async function writeBooks(
  sql: Sql,
  books: Books,
  entries: Entries,
): Promise<Books> {
  const { stored, notices, pulledAt, mastersChanged } = entries;
  if (stored) await storedSnapshot.write(sql, stored);
  if (notices) await storedNotices.write(sql, notices);
  if (pulledAt !== undefined) await lastPull.write(sql, pulledAt);
  return balance(
    sql,
    { ...books, ...entries },
    mastersChanged ? undefined : books.masters,
  );
}
