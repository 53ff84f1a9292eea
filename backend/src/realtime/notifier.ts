import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "../db/database";
import { CHANNEL, type Notice, toPayloads } from "./notices";

const GATHER_MS = 25;
const RETRY_MS = 500;

export interface Notifier {
  send(notice: Notice): void;
  /** Resolves once what is waiting has had its try. */
  stop(): Promise<void>;
}

/** Gathers notices for a moment and sends them in one statement, so that no request pays for a NOTIFY. */
export function createNotifier(db: Database, log: FastifyBaseLogger): Notifier {
  let waiting: Notice[] = [];
  let draining: Promise<void> | null = null;
  let stopped = false;

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await sleep(GATHER_MS);
      const notices = waiting;
      waiting = [];
      try {
        await db.$client.query({
          name: "notify",
          text: "select pg_notify($1, payload) from unnest($2::text[]) as payload",
          values: [CHANNEL, toPayloads(notices)],
        });
      } catch (error) {
        log.warn({ err: error }, "Live events could not be sent");
        if (stopped) break;
        waiting = [...notices, ...waiting];
        await sleep(RETRY_MS);
      }
    }
    draining = null;
  }

  return {
    send(notice) {
      if (stopped) return;
      waiting.push(notice);
      draining ??= drain();
    },
    async stop() {
      stopped = true;
      await draining;
    },
  };
}
