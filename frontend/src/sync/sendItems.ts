import { sendMessage } from "@milkshed/domain/endpoints/messages";
import { syncEndpoint } from "@milkshed/domain/endpoints/sync";
import { Refusal } from "@milkshed/domain/refusals";
import { ServerError } from "@/services/server";
import { saveMessages } from "@/storage/messages";
import {
  type ItemError,
  type OutboxItem,
  setError,
  settle,
} from "@/storage/outbox";
import { mustWait } from "./dependencies";
import { echoing, isOutage, itemErrorOf, waiting } from "./failures";
import { putInHeld } from "./handOver";
import { acknowledge, holding, refuse } from "./settlement";
import type { SyncContext } from "./syncContext";
import { idOf, isOperation } from "./unsettled";

// One unanswered item may be the item's own fault. A second in a row is the signal's.
const OUTAGES_TO_GIVE_UP = 2;

function isDue({ state }: OutboxItem): boolean {
  return state === "pending" || state === "handing";
}

async function deliver(
  { call, ledger, user }: SyncContext,
  item: OutboxItem,
): Promise<void> {
  const id = idOf(item);
  if (item.state === "handing") {
    await putInHeld(call, {
      id,
      authorId: user.id,
      kind: item.kind,
      body: item.body,
    });
    await ledger.change(async (tx, { stored }) => {
      await settle(tx, [id]);
      return holding(stored, item, new Refusal("handed_over"));
    });
  } else if (item.kind === "message") {
    const message = echoing(id, await call(sendMessage, { body: item.body }));
    await ledger.change(async (tx) => {
      await saveMessages(tx, [message]);
      await settle(tx, [id]);
    });
  } else {
    const reply = echoing(
      id,
      await call(syncEndpoint(item.kind), { body: item.body }),
    );
    await ledger.change((tx, books) => acknowledge(tx, books, item, reply));
  }
}

async function explain(
  { ledger, report }: SyncContext,
  items: readonly OutboxItem[],
  error: ItemError,
): Promise<void> {
  const ids = items
    .filter((item) => isDue(item) && item.lastError !== error.message)
    .map(idOf);
  if (ids.length === 0) return;
  // A full disk must not stop the other items from being sent.
  await ledger
    .change((tx) => setError(tx, ids, error))
    .catch((cause: unknown) => report("storage.explain", cause));
}

/** Sends one item. It returns null if the server now has it, stored or held. */
async function send(
  context: SyncContext,
  item: OutboxItem,
): Promise<ItemError | null> {
  try {
    await deliver(context, item);
    return null;
  } catch (error) {
    const failure = itemErrorOf(error);
    if (failure.code !== item.errorCode)
      context.report(`sync.${item.kind}`, error);
    if (error instanceof ServerError && error.status === 422) {
      await context.ledger.change((tx, books) =>
        refuse(tx, books, item, error),
      );
      return error.held ? null : failure;
    }
    await explain(context, [item], failure);
    return failure;
  }
}

/** Sends the haul's operations in order, passing over those that wait. It returns false if the signal gave out. */
export async function sendOperations(
  context: SyncContext,
  onShiftSent: () => void,
): Promise<boolean> {
  const { ledger } = context;
  const seen = new Set<string>();
  const queued = () => ledger.books().items.filter(isOperation);
  const nextItem = () => queued().find((item) => !seen.has(idOf(item)));
  const passedOver: OutboxItem[] = [];
  let outages: ItemError[] = [];

  // The queue is read afresh each time, so that a save made meanwhile goes in this pass.
  for (let item = nextItem(); item; item = nextItem()) {
    const earlier = queued().filter(
      (other) => seen.has(idOf(other)) && other.state !== "held",
    );
    seen.add(idOf(item));
    if (!isDue(item)) continue;
    if (
      outages.length >= OUTAGES_TO_GIVE_UP ||
      mustWait(item, earlier, ledger.books())
    ) {
      passedOver.push(item);
      continue;
    }
    const failure = await send(context, item);
    outages = failure && isOutage(failure.code) ? [...outages, failure] : [];
    if (!failure && item.kind === "shift") onShiftSent();
  }
  await explain(context, passedOver, outages[0] ?? waiting);
  return outages.length < OUTAGES_TO_GIVE_UP;
}

/** Sends messages in order. One that the server fails on is passed, but none overtakes for want of signal. */
export async function sendMessages(context: SyncContext): Promise<void> {
  const due = context.ledger
    .books()
    .items.filter((item) => item.kind === "message" && isDue(item));
  for (const [index, item] of due.entries()) {
    const failure = await send(context, item);
    if (failure && isOutage(failure.code))
      return explain(context, due.slice(index + 1), failure);
  }
}
