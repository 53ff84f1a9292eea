import { setTimeout as sleep } from "node:timers/promises";
import {
  getSnapshot,
  pullTodaysMasters,
} from "@milkshed/domain/endpoints/sync";
import { pointOf } from "@milkshed/domain/geo";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import { HOUR, MINUTE } from "@milkshed/domain/time";
import type { Sighting } from "@milkshed/domain/tracking/distrust";
import { signIn } from "../client";
import { plants, type Run, runs } from "../demo/dairy";
import type { Login } from "../demo/people";
import { doNextChore, type Driver, yardOf } from "./chores";
import { createTanker } from "./tanker";

/** How many minutes each truck has been at work when the fleet starts, so that they are at different stages. */
const HEAD_STARTS = [150, 55, 95, 25, 235, 130];
/** After a longer stop, a truck does not live through the time that it missed. */
const LONGEST_CATCH_UP = 6 * HOUR;
const RETRY_AFTER = MINUTE / 2;

/** Where and when the records last show the truck. */
function lastSeen(
  { tickets, deliveries, loads, shifts }: Snapshot,
  run: Run,
): Sighting {
  const events = [
    ...shifts.map(({ startedAt, endedAt }) => ({
      place: null,
      at: endedAt ?? startedAt,
    })),
    ...tickets.map((ticket) => ({
      place: pointOf(ticket),
      at: ticket.pickedAt,
    })),
    ...deliveries.map(({ plantId, loadId, unloadedAt }) => ({
      place: plants.find(({ id }) => id === plantId),
      at: loads.find(({ id }) => id === loadId)?.closedAt ?? unloadedAt,
    })),
  ];
  const last = events
    .toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .at(-1);
  return {
    ...(last?.place ?? yardOf(run)),
    at: last ? Date.parse(last.at) : 0,
  };
}

async function work(driver: Driver, signal: AbortSignal): Promise<void> {
  const { hauler } = driver;
  while (!signal.aborted) {
    try {
      const records = await Promise.all([
        hauler.call(getSnapshot, {}),
        hauler.call(pullTodaysMasters, {}),
      ]);
      await doNextChore(driver, ...records);
    } catch (error) {
      if (signal.aborted) return;
      console.warn(
        `The simulated ${hauler.user.name} is held up. ${String(error)}`,
      );
      // The office has deactivated this hauler, or signed their phone out.
      if (error instanceof Error && "status" in error && error.status === 401)
        return;
      await sleep(RETRY_AFTER, undefined, { signal }).catch(() => undefined);
    }
  }
}

/** Has each of these demo haulers work their routes through the real API, until stopped. */
export async function startFleet({
  url,
  logins,
}: {
  url: string;
  logins: Login[];
}): Promise<{ stop(): Promise<void> }> {
  const stopping = new AbortController();
  const { signal } = stopping;

  const drivers = await Promise.all(
    logins.map(async (login, index): Promise<Driver> => {
      const run = runs.find(({ hauler }) => hauler.email === login.email);
      if (!run) throw new Error(`The demo dairy has no run for ${login.name}.`);
      const hauler = await signIn(url, login);
      const start = lastSeen(await hauler.call(getSnapshot, {}), run);
      if (Date.now() - start.at > LONGEST_CATCH_UP)
        start.at = Date.now() - (HEAD_STARTS[index] ?? 0) * MINUTE;
      return { hauler, run, tanker: createTanker(hauler, start, signal) };
    }),
  );

  const working = Promise.all(drivers.map((driver) => work(driver, signal)));
  return {
    async stop() {
      stopping.abort();
      await working;
    },
  };
}
