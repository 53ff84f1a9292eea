import {
  getChart,
  type Masters,
  pullMasters,
  pullTodaysMasters,
} from "@milkshed/domain/endpoints/sync";
import { missingCharts, pruneCharts, saveCharts } from "@/storage/charts";
import { mastersFeed, saveMasters } from "@/storage/masters";
import { publish } from "./ledger";
import type { SyncContext } from "./syncContext";

type Feed = { cursor?: string } | null;

function countOf({
  producers,
  tanks,
  plants,
  trucks,
  routes,
}: Masters): number {
  return (
    producers.length +
    tanks.length +
    plants.length +
    trucks.length +
    routes.length
  );
}

function chartsInUse({ ledger }: SyncContext): string[] {
  const { stored, shown } = ledger.books();
  return [...stored.tickets, ...shown.tickets]
    .map(({ chartId }) => chartId)
    .filter(Boolean);
}

/** Stores a page with its cursor, so that a pull that is cut off carries on from there. */
function savePage(
  { ledger }: SyncContext,
  page: Masters,
  from: Feed,
  cursor?: string,
): Promise<void> {
  return ledger.change(async (tx) => {
    // The phone was wiped while the page was on its way, and its cursor would skip the earlier ones.
    if (JSON.stringify(await mastersFeed.read(tx)) !== JSON.stringify(from))
      return {};
    await saveMasters(tx, page);
    await mastersFeed.write(tx, { cursor });
    return { mastersChanged: true };
  });
}

/** A new phone gets today's farms first. Then, and ever after, it follows the feed a page at a time. */
export async function catchUpMasters(context: SyncContext): Promise<void> {
  const { call, store, ledger } = context;
  if (!(await mastersFeed.read(store)))
    await savePage(context, await call(pullTodaysMasters, {}), null);

  let received = 0;
  try {
    for (
      let feed = await mastersFeed.read(store);
      feed;
      feed = await mastersFeed.read(store)
    ) {
      const page = await call(pullMasters, { query: { since: feed.cursor } });
      if (page.cursor !== feed.cursor)
        await savePage(context, page, feed, page.cursor);
      received += countOf(page);
      if (!page.more) break;
      publish(ledger.queue, {
        mastersProgress: received / Math.max(1, received + page.remaining),
      });
    }
  } finally {
    publish(ledger.queue, { mastersProgress: null });
  }
  if (received > 0) await pruneCharts(store, chartsInUse(context));
}

/** Fetches the older chart versions that tickets here used, so that they can be corrected with no signal. */
export async function fetchMissingCharts(context: SyncContext): Promise<void> {
  const { call, store } = context;
  for (const id of await missingCharts(store, chartsInUse(context)))
    await saveCharts(store, [await call(getChart, { params: { id } })]);
}
