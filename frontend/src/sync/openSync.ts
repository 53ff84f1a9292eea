import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import type { Runtime } from "@/runtime/runtime";
import { type CallServer, ServerError } from "@/services/server";
import type { LocalStore } from "@/storage/localStore";
import { clearMasters } from "@/storage/masters";
import { countPings } from "@/storage/outbox";
import { clearUserData, draft } from "@/storage/values";
import { blankBooks } from "./books";
import { isOutage, itemErrorOf } from "./failures";
import type { HaulerParts } from "./haulerParts";
import { createLanes, type Lanes } from "./lanes";
import { openLedger, publish } from "./ledger";
import { masterQueries } from "./masterQueries";
import { queuePings } from "./pingLane";
import { save, wellFormed } from "./record";
import { leaveToOffice } from "./settlement";
import type { SyncContext } from "./syncContext";
import { idOf } from "./unsettled";

/** What an earlier user left unsent stays in the outbox, for the next hauler to hand over. */
function wipe({ ledger, user }: SyncContext): Promise<void> {
  return ledger.change(async (tx, { items }) => {
    if (items.length > 0 || (await countPings(tx, user.id)).count > 0)
      throw new Error(
        "Some items have not reached the office yet. Sync them first.",
      );
    await clearUserData(tx);
    await clearMasters(tx);
    return { ...blankBooks(user), mastersChanged: true };
  });
}

/** Opens a hauler's records from SQLite alone. Nothing is sent until a lane is run. */
export async function openSync(
  runtime: Runtime,
  user: User,
  store: LocalStore,
  newId: () => string,
): Promise<Pick<HaulerParts, "sync" | "outbox"> & { lanes: Lanes }> {
  const ledger = await openLedger(store, user);
  const callAsUser = runtime.callAs(user.id);
  let stopped = false;

  const call: CallServer = async (endpoint, input) => {
    if (stopped) throw new ServerError(401, new Refusal("signed_out"));
    try {
      const reply = await callAsUser(endpoint, input);
      publish(ledger.queue, { online: true });
      return reply;
    } catch (error) {
      if (error instanceof ServerError)
        publish(ledger.queue, { online: error.status > 0 });
      throw error;
    }
  };

  const context: SyncContext = {
    user,
    store,
    ledger,
    call,
    newId,
    now: () => runtime.services.now(),
    report(place, error) {
      if (!stopped && !isOutage(itemErrorOf(error).code))
        runtime.report(place, error);
    },
  };
  const lanes = createLanes(context);

  return {
    lanes,
    outbox: {
      async queuePings(pings, alongside) {
        await queuePings(context, pings, alongside);
        if (pings.length > 0) void lanes.pings();
      },
      async queueMessage(body) {
        await save(context, [{ kind: "message", body }]);
        void lanes.messages();
      },
    },
    sync: {
      haul: ledger.haul,
      queue: ledger.queue,
      masters: masterQueries(context),
      drafts: {
        read: (key) => ledger.inTurn(() => draft(key).read(store)),
        write: (key, value) =>
          ledger.inTurn(() => draft(key).write(store, value)),
        discard: (key) => ledger.inTurn(() => draft(key).erase(store)),
      },
      async record(operations, draftKey) {
        await save(context, operations.map(wellFormed), draftKey);
        void lanes.haul();
      },
      syncNow: lanes.all,
      async handToDispatch(id) {
        await ledger.change(async (tx, { items }) => {
          const item = items.find((queued) => idOf(queued) === id);
          if (item) await leaveToOffice(tx, item);
        });
        void lanes.haul();
        void lanes.messages();
      },
      dismissNotice: (id) =>
        ledger.change(async (_tx, { notices }) => ({
          notices: notices.filter((notice) => notice.id !== id),
        })),
      wipe: () => wipe(context),
      stop() {
        stopped = true;
        return ledger.close();
      },
    },
  };
}
