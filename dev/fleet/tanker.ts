import { setTimeout as sleep } from "node:timers/promises";
import { sendPings } from "@milkshed/domain/endpoints/sync";
import type { Point } from "@milkshed/domain/geo";
import { MAX_PINGS_PER_BATCH, type Ping } from "@milkshed/domain/records/ping";
import { SECOND } from "@milkshed/domain/time";
import { applyCadence, type Cadence } from "@milkshed/domain/tracking/cadence";
import type { Sighting } from "@milkshed/domain/tracking/distrust";
import type { Client } from "../client";
import { demoId } from "../demo/ids";
import { roadBetween } from "./roads";

const FIX_EVERY = 10 * SECOND;
/** 40 mph. */
const METRES_A_SECOND = 18;

export interface Pinger {
  take(shiftId: string, fix: Sighting): void;
  send(): Promise<void>;
}

/** Turns fixes into pings as a phone does. The same fix always makes the same ping, so a drive may be lived twice. */
export function createPinger(hauler: Client): Pinger {
  const unsent: Ping[] = [];
  let last: { shiftId?: string; cadence: Cadence } = { cadence: {} };
  return {
    take(shiftId, fix) {
      const before = last.shiftId === shiftId ? last.cadence : {};
      const { cadence, due } = applyCadence(
        before,
        [{ ...fix, accuracy: null }],
        fix.at,
      );
      last = { shiftId, cadence };
      for (const { lat, lng, at } of due)
        unsent.push({
          id: demoId("ping", shiftId, at),
          shiftId,
          lat,
          lng,
          at: new Date(at).toISOString(),
        });
    },
    async send() {
      while (unsent.length > 0)
        await hauler.call(sendPings, {
          body: unsent.splice(0, MAX_PINGS_PER_BATCH),
        });
    },
  };
}

export interface Tanker {
  /** The truck's own time. */
  now(): number;
  driveTo(shiftId: string, place: Point): Promise<void>;
  stand(shiftId: string, milliseconds: number): Promise<void>;
}

/** A truck with a clock of its own, which hurries through the past and then keeps real time. */
export function createTanker(
  hauler: Client,
  start: Sighting,
  signal: AbortSignal,
): Tanker {
  const pinger = createPinger(hauler);
  let here = start;

  async function pass(
    shiftId: string,
    duration: number,
    placeAfter: (seconds: number) => Point,
  ): Promise<void> {
    const since = here.at;
    while (here.at < since + duration) {
      const at = here.at + FIX_EVERY;
      if (at > Date.now()) {
        await pinger.send();
        await sleep(Math.max(0, at - Date.now()), undefined, { signal });
      }
      here = { ...placeAfter((at - since) / SECOND), at };
      pinger.take(shiftId, here);
    }
    await pinger.send();
  }

  return {
    now: () => here.at,
    stand: (shiftId, milliseconds) => pass(shiftId, milliseconds, () => here),
    driveTo(shiftId, place) {
      const road = roadBetween(here, place);
      return pass(
        shiftId,
        (road.metres / METRES_A_SECOND) * SECOND,
        (seconds) => road.at(seconds * METRES_A_SECOND),
      );
    },
  };
}
