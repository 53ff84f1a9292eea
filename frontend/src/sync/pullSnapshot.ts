import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import { dayOf, plusDays } from "@milkshed/domain/time";
import { setError, settle } from "@/storage/outbox";
import { echoing } from "./failures";
import { byId } from "./fold";
import { officeChanges } from "./notices";
import type { SyncContext } from "./syncContext";
import { idOf } from "./unsettled";

const MOST_NOTICES = 20;

/** Replaces the server's rows. It must not overlap a send, whose acknowledgement an older snapshot would undo. */
export async function pullSnapshot({
  call,
  ledger,
  user,
  now,
  newId,
}: SyncContext): Promise<void> {
  const wasPulled = ledger.books().pulledAt !== null;
  const snapshot = await call(getSnapshot, {});
  echoing(user.id, snapshot.user);

  await ledger.change(
    async (tx, { stored, shown, items, notices, pulledAt }) => {
      // The phone was wiped while this was on its way.
      if (wasPulled && pulledAt === null) return {};

      for (const item of items.filter(({ state }) => state === "held")) {
        const stillHeld = byId(snapshot.held, idOf(item));
        if (stillHeld) await setError(tx, [idOf(item)], stillHeld);
        else await settle(tx, [idOf(item)]);
      }
      if (JSON.stringify(snapshot) === JSON.stringify(stored))
        return { pulledAt: now() };

      const today = dayOf(now(), snapshot.dairy.timeZone);
      const news =
        pulledAt === null
          ? []
          : officeChanges(stored, snapshot, shown.tickets, today);
      return {
        stored: snapshot,
        pulledAt: now(),
        notices: [
          ...notices.filter(({ date }) => date >= plusDays(today, -1)),
          ...news.map((change) => ({ ...change, id: newId() })),
        ].slice(-MOST_NOTICES),
      };
    },
  );
}
