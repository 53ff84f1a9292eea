import { sendPings } from "@milkshed/domain/endpoints/sync";
import { MAX_PINGS_PER_BATCH, type Ping } from "@milkshed/domain/records/ping";
import type { Sql } from "@/storage/localStore";
import { countPings, enqueue, newestPings, settle } from "@/storage/outbox";
import { itemErrorOf } from "./failures";
import { handOverPings } from "./handOver";
import { publish } from "./ledger";
import type { SyncContext } from "./syncContext";
import { idOf } from "./unsettled";

async function showBacklog(
  { store, user, ledger }: SyncContext,
  lastError?: string | null,
): Promise<void> {
  const backlog = await countPings(store, user.id);
  const { pings } = ledger.queue.getState();
  publish(ledger.queue, {
    pings: {
      ...backlog,
      lastError: lastError === undefined ? pings.lastError : lastError,
    },
  });
}

export async function queuePings(
  context: SyncContext,
  pings: readonly Ping[],
  alongside?: (tx: Sql) => Promise<void>,
): Promise<void> {
  await context.store.transaction(async (tx) => {
    const entries = pings.map((body) => ({ kind: "ping" as const, body }));
    await enqueue(tx, context.user.id, entries, context.now());
    await alongside?.(tx);
  });
  if (pings.length > 0) await showBacklog(context);
}

/** Sends the newest batch, and returns how many pings left the phone. Pings of a shift that is itself unsent wait for it. */
async function sendBatch(context: SyncContext): Promise<number> {
  const { store, user, ledger, call } = context;
  const unsentShiftIds = ledger
    .books()
    .items.filter(({ kind, state }) => kind === "shift" && state !== "held")
    .map(idOf);
  const pings = await newestPings(
    store,
    user.id,
    MAX_PINGS_PER_BATCH,
    unsentShiftIds,
  );
  if (pings.length === 0) return 0;

  const { taken, refused } = await call(sendPings, { body: pings });
  const answered = new Set([...taken, ...refused]);
  const answeredIds = pings
    .map(({ id }) => id)
    .filter((id) => answered.has(id));
  await settle(store, answeredIds);

  // The rest belong to a shift that the office holds. Once it ends they join it there, so as not to block sign-out.
  const openShiftId = ledger.books().view.shift?.id;
  const stranded = pings.filter(
    ({ id, shiftId }) => !answered.has(id) && shiftId !== openShiftId,
  );
  await handOverPings(context, user.id, stranded);
  return answeredIds.length + stranded.length;
}

/** Newest first, so that the office's marker is right after the first request. */
export async function sendPingBacklog(context: SyncContext): Promise<void> {
  try {
    let sent: number;
    do {
      sent = await sendBatch(context);
      await showBacklog(context, null);
    } while (sent === MAX_PINGS_PER_BATCH);
  } catch (error) {
    await showBacklog(context, itemErrorOf(error).message);
    throw error;
  }
}
