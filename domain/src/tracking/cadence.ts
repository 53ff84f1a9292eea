import { metresBetween } from "../geo";
import { MINUTE, SECOND } from "../time";
import {
  isLeap,
  isNoNewer,
  isNowhere,
  isStale,
  isVague,
  type Sighting,
} from "./distrust";

export const MOVING_INTERVAL = 30 * SECOND;
export const STILL_INTERVAL = 5 * MINUTE;

/** Fixes do not come on the dot, and one that is a little early beats waiting for the next. */
const EARLY = SECOND / 2;
/** A parked truck's fix wanders less than this. */
const WANDER_METRES = 50;
/** Fixes that hold to a new place for this long are right, and the old place was wrong. */
const LEAP_BELIEVED_AFTER = 10 * SECOND;

export interface Reading extends Sighting {
  /** Metres. */
  accuracy: number | null;
}

/** All that the cadence remembers between fixes. It is stored, since each run of the location task may be a new process. */
export interface Cadence {
  /** The last fix that was believed. */
  fix?: Sighting;
  /** The first of the latest fixes that were not. */
  doubted?: Sighting;
  ping?: Sighting & { moving: boolean };
}

export function isUsable(fix: Reading): boolean {
  return !isNowhere(fix) && !isVague(fix);
}

/** A fix dated ahead of the device's clock would make all that follow it look old. */
export function notAfter<Fix extends Sighting>(fix: Fix, now: number): Fix {
  return { ...fix, at: Math.min(fix.at, now) };
}

/** Judged by distance, since receivers report a speed of null, 0 or -1 while driving. */
function hasMoved(fix: Reading, since: Sighting): boolean {
  return metresBetween(fix, since) > Math.max(WANDER_METRES, fix.accuracy ?? 0);
}

function after(cadence: Cadence, reading: Reading, now: number): Cadence {
  const { fix: last, doubted, ping } = cadence;
  const fix = { lat: reading.lat, lng: reading.lng, at: reading.at };
  if (last && isNoNewer(fix, last)) return cadence;

  // A shift's first fix may be one that the phone cached hours ago.
  if (last ? isLeap(fix, last, WANDER_METRES) : isStale(fix, now)) {
    if (!doubted || isLeap(fix, doubted, WANDER_METRES))
      return { ...cadence, doubted: fix };
    if (fix.at - doubted.at < LEAP_BELIEVED_AFTER) return cadence;
  }

  if (!ping) return { fix, ping: { ...fix, moving: false } };
  const moving = hasMoved(reading, ping);
  // The ping after a moving one is prompt too, to show where the truck stopped.
  const interval = moving || ping.moving ? MOVING_INTERVAL : STILL_INTERVAL;
  const due = fix.at - ping.at >= interval - EARLY;
  return { fix, ping: due ? { ...fix, moving } : ping };
}

/** Picks the fixes that become pings: one every 30 s while moving, and every 5 minutes when still. */
export function applyCadence<Fix extends Reading>(
  before: Cadence,
  fixes: readonly Fix[],
  now: number,
): { cadence: Cadence; due: Fix[] } {
  const clockWentBack = ((before.doubted ?? before.fix)?.at ?? now) > now;
  let cadence = clockWentBack ? {} : before;
  const due: Fix[] = [];
  const usable = fixes.filter(isUsable).map((fix) => notAfter(fix, now));
  for (const fix of usable.sort((a, b) => a.at - b.at)) {
    const next = after(cadence, fix, now);
    if (next.ping !== cadence.ping) due.push(fix);
    cadence = next;
  }
  return { cadence, due };
}
