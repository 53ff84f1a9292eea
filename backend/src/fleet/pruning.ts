import { DAY, HOUR, MINUTE } from "@milkshed/domain/time";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { pings } from "../db/schema/fleet";
import type { Services } from "../services";

export const PINGS_KEPT_DAYS = 90;
/** Small enough that no delete holds up a shutdown. */
const ROWS_AT_A_TIME = 20_000;

type PruneServices = Pick<Services, "db" | "now">;

/** Deletes pings by their arrival, which no wrong device clock can disturb. */
export async function prunePings(
  { db, now }: PruneServices,
  signal?: AbortSignal,
): Promise<void> {
  const before = new Date(Date.parse(now()) - PINGS_KEPT_DAYS * DAY);
  while (!signal?.aborted) {
    const { rowCount } = await db.execute(sql`
      delete from ${pings} where ctid = any(array(
        select ctid from ${pings} where ${pings.receivedAt} < ${before.toISOString()}
        limit ${ROWS_AT_A_TIME} for update skip locked
      ))`);
    if (rowCount !== ROWS_AT_A_TIME) return;
  }
}

/** Prunes soon after the start and then hourly, until the app closes. Several processes may do so at once. */
export function startPruning(
  app: FastifyInstance,
  services: PruneServices,
): void {
  const closing = new AbortController();
  let timer = setTimeout(prune, MINUTE);

  function prune(): void {
    timer = setTimeout(prune, HOUR);
    prunePings(services, closing.signal).catch((error: unknown) =>
      app.log.warn({ err: error }, "Old pings could not be pruned"),
    );
  }

  app.addHook("onClose", async () => {
    closing.abort();
    clearTimeout(timer);
  });
}
