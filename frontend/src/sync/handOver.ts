import type { InputOf } from "@milkshed/domain/endpoints/endpoint";
import { handOver } from "@milkshed/domain/endpoints/sync";
import { parentOf } from "@milkshed/domain/operations";
import { MAX_PINGS_PER_BATCH, type Ping } from "@milkshed/domain/records/ping";
import type { CallServer } from "@/services/server";
import { newestPings, otherAuthors, readItems, settle } from "@/storage/outbox";
import { echoing, isOutage, itemErrorOf } from "./failures";
import type { SyncContext } from "./syncContext";
import { idOf, isOperation } from "./unsettled";

export async function putInHeld(
  call: CallServer,
  body: InputOf<typeof handOver>["body"],
): Promise<void> {
  echoing(body.id, await call(handOver, { body }));
}

export async function handOverPings(
  { call, store }: SyncContext,
  authorId: string,
  pings: readonly Ping[],
): Promise<void> {
  const [first] = pings;
  if (!first) return;
  await putInHeld(call, { id: first.id, authorId, kind: "pings", body: pings });
  await settle(
    store,
    pings.map(({ id }) => id),
  );
}

/** Gives the office whatever earlier users left unsent on this phone. The present user sees none of it. */
export async function handOverLeftovers(context: SyncContext): Promise<void> {
  const { call, store, user } = context;
  for (const authorId of await otherAuthors(store, user.id)) {
    const items = await readItems(store, authorId);
    const unsentIds = new Set(items.map(idOf));
    for (const item of items) {
      // The server takes the last revision to arrive as the newest, so none may overtake its parent.
      const parentId = isOperation(item) && parentOf(item);
      if (parentId && unsentIds.has(parentId)) continue;
      const { kind, body } = item;
      try {
        await putInHeld(call, { id: body.id, authorId, kind, body });
        await settle(store, [body.id]);
        unsentIds.delete(body.id);
      } catch (error) {
        if (isOutage(itemErrorOf(error).code)) return;
        context.report("sync.handOver", error);
      }
    }
    let pings: Ping[];
    do {
      pings = await newestPings(store, authorId, MAX_PINGS_PER_BATCH);
      await handOverPings(context, authorId, pings);
    } while (pings.length === MAX_PINGS_PER_BATCH);
  }
}
