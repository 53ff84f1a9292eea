import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import type { Database } from "../db/database";
import { CHANNEL, type Notice } from "./notices";

export const LISTENER_NAME = "milkshed listener";

const RETRY_MS = 500;
const PROBE_MS = 10_000;

interface Handlers {
  onNotice(notice: Notice): void;
  onListening(listening: boolean): void;
}

/** Holds a connection on LISTEN, and makes a new one whenever it is lost. Resolves, after the first try, with how to stop. */
export async function listen(
  db: Database,
  log: FastifyBaseLogger,
  { onNotice, onListening }: Handlers,
): Promise<() => Promise<void>> {
  let current: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;

  function hear({ payload = "[]" }: pg.Notification): void {
    try {
      const notices: Notice[] = JSON.parse(payload);
      notices.forEach(onNotice);
    } catch (error) {
      log.error({ err: error }, "A live event could not be passed on");
    }
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({
      ...db.$client.options,
      application_name: LISTENER_NAME,
      query_timeout: PROBE_MS,
    });
    current = client;

    function lose(error: unknown): void {
      if (current !== client) return;
      log.warn({ err: error }, "Not listening for live events");
      void release();
      onListening(false);
      timer = setTimeout(connect, RETRY_MS);
    }

    client.on("error", lose).on("notification", hear);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      lose(error);
    }
    if (current !== client) return;
    // A connection that only listens would never notice a dead network.
    timer = setInterval(() => client.query("select").catch(lose), PROBE_MS);
    onListening(true);
  }

  async function release(): Promise<void> {
    const client = current;
    current = null;
    clearTimeout(timer);
    await client?.end();
  }

  await connect();
  return release;
}
