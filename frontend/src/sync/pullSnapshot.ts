import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import { dayOf, plusDays } from "@milkshed/domain/time";
import type { Sql } from "@/storage/localStore";
import { type OutboxItem, setError, settle } from "@/storage/outbox";
import { requeueOperations } from "@/storage/sentLog";
import type { Books } from "./books";
import { echoing } from "./failures";
import { byId } from "./fold";
import { findLostOperations } from "./lostOperations";
import { officeChanges, type StoredNotice } from "./notices";
import type { SyncContext } from "./syncContext";
import { idOf } from "./unsettled";

const MAX_NOTICES = 20;

/** Updates the error of each held item, and removes those that `snapshot` no longer lists. */
async function refreshHeldItems(
  tx: Sql,
  items: readonly OutboxItem[],
  snapshot: Snapshot,
): Promise<void> {
  for (const item of items.filter(({ state }) => state === "held")) {
    const stillHeld = byId(snapshot.held, idOf(item));
    if (stillHeld) await setError(tx, [idOf(item)], stillHeld);
    else await settle(tx, [idOf(item)]);
  }
}

function buildNotices(
  { now, newId }: SyncContext,
  { stored, shown, notices }: Books,
  snapshot: Snapshot,
  lostIds: readonly string[],
): StoredNotice[] {
  const today = dayOf(now(), snapshot.dairy.timeZone);
  // A held operation that the server lost must not be reported as dismissed.
  const held = stored.held.filter(({ id }) => !lostIds.includes(id));
  const previous = { ...stored, held };
  const changes = officeChanges(previous, snapshot, shown.tickets, today);
  return [
    ...notices.filter(({ date }) => date >= plusDays(today, -1)),
    ...changes.map((change) => ({ ...change, id: newId() })),
  ].slice(-MAX_NOTICES);
}

/**
 * Replaces the server's rows, and requeues the operations that the server has lost.
 * It must not overlap a send, whose acknowledgement an older snapshot would undo.
 */
export async function pullSnapshot(
  context: SyncContext,
): Promise<{ requeuedCount: number }> {
  const { call, ledger, user, now } = context;
  const wasPulled = ledger.books().pulledAt !== null;
  const snapshot = await call(getSnapshot, {});
  echoing(user.id, snapshot.user);
  const lostIds = await findLostOperations(context, snapshot);

  await ledger.change(async (tx, books) => {
    const isFirstPull = books.pulledAt === null;
    // Local data was deleted while the request was in flight.
    if (wasPulled && isFirstPull) return {};

    await refreshHeldItems(tx, books.items, snapshot);
    await requeueOperations(tx, lostIds);
    if (JSON.stringify(snapshot) === JSON.stringify(books.stored))
      return { pulledAt: now() };
    return {
      stored: snapshot,
      pulledAt: now(),
      notices: isFirstPull
        ? []
        : buildNotices(context, books, snapshot, lostIds),
    };
  });
  return { requeuedCount: lostIds.length };
}
