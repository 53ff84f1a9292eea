import { coalesce } from "@/messaging/coalesce";
import { handOverLeftovers } from "./handOver";
import { publish } from "./ledger";
import { sendPingBacklog } from "./pingLane";
import { catchUpMasters, fetchMissingCharts } from "./pullMasters";
import { pullSnapshot } from "./pullSnapshot";
import { sendMessages, sendOperations } from "./sendItems";
import type { SyncContext } from "./syncContext";

export type Lanes = Record<
  "haul" | "pings" | "messages" | "masters" | "all",
  () => Promise<void>
>;

/** Each kind of traffic has its own sender, so that none waits behind another. None rejects. */
export function createLanes(context: SyncContext): Lanes {
  const { ledger, report } = context;
  let running = 0;

  const lane = (name: string, pass: () => Promise<void>) =>
    coalesce(async () => {
      publish(ledger.queue, { syncing: ++running > 0 });
      await pass().catch((error: unknown) => report(`sync.${name}`, error));
      publish(ledger.queue, { syncing: --running > 0 });
    });

  const pings = lane("pings", () => sendPingBacklog(context));
  const messages = lane("messages", () => sendMessages(context));
  const leftovers = lane("handOver", () => handOverLeftovers(context));
  const charts = lane("charts", async () => {
    // On a new phone, most of what is missing is about to come with today's masters.
    if (ledger.books().masters.arrived) await fetchMissingCharts(context);
  });
  const masters = lane("masters", () => catchUpMasters(context));
  const haul = lane("haul", async () => {
    const send = () => sendOperations(context, () => void pings());
    if (!(await send())) return;
    const { requeuedCount } = await pullSnapshot(context);
    if (requeuedCount > 0 && (await send())) await pullSnapshot(context);
    void charts();
  });

  return {
    haul,
    pings,
    messages,
    masters,
    async all() {
      await Promise.all([haul(), pings(), messages(), masters(), leftovers()]);
      // The haul lane may have given these two more to do.
      if (ledger.queue.getState().online)
        await Promise.all([pings(), charts()]);
    },
  };
}
