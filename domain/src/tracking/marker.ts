import { MINUTE, SECOND } from "../time";
import { isLeap, isNoNewer, isNowhere, type Sighting } from "./distrust";

/** The phone has dropped small jumps already. The server looks only for gross ones. */
const LEAP_SLACK_METRES = 2000;
/** A ping dated within this of its arrival came straight from a clock that is right. */
const ON_TIME = MINUTE;
const FURTHEST_AHEAD = 5 * MINUTE;
const SHORTEST_PACE = 10 * SECOND;

/** A ping's time by the device's clock, and its arrival by the server's. */
interface Timing {
  at: number;
  receivedAt: number;
}

/** Where a shift's truck stands on the map, and what is needed to judge the next ping. */
export interface Marker extends Sighting {
  /** When the truck was there, with a wrong device clock allowed for. */
  seenAt: number;
  /** How far ahead the device's clock runs. 0 while it seems right. */
  clockError: number;
  /** The newest ping of the last batch, believed or not. */
  heard: Timing;
  /** The last ping, if it leapt. */
  leap?: Sighting;
}

function isAhead({ at, receivedAt }: Timing, clockError: number): boolean {
  return at - receivedAt > Math.max(0, clockError) + FURTHEST_AHEAD;
}

function clockErrorOf({ at, receivedAt }: Timing): number {
  return Math.abs(at - receivedAt) <= ON_TIME ? 0 : at - receivedAt;
}

/** Pings that arrive as far apart as they are dated are being sent as they are taken. A backlog never does. */
function keepsPace(next: Timing, last: Timing): boolean {
  const dated = next.at - last.at;
  const arrived = next.receivedAt - last.receivedAt;
  const leeway = Math.min(dated / 2, ON_TIME);
  return dated >= SHORTEST_PACE && Math.abs(dated - arrived) <= leeway;
}

/** Whether this ping is of the present moment, by a clock other than the one the marker goes by. */
function clockHasChanged(marker: Marker, newest: Timing): boolean {
  const { heard, clockError } = marker;
  const wasPutRight = clockError !== 0 && clockErrorOf(newest) === 0;
  const isAheadAgain =
    newest.at > heard.at &&
    isAhead(newest, clockError) &&
    isAhead(heard, clockError);
  const isOff =
    newest.at <= marker.at ||
    Math.abs(clockErrorOf(newest) - clockError) > ON_TIME;
  return wasPutRight || isAheadAgain || (isOff && keepsPace(newest, heard));
}

function placed(ping: Sighting, heard: Timing, clockError: number): Marker {
  const { lat, lng, at } = ping;
  const seenAt = clockError ? Math.min(at - clockError, heard.receivedAt) : at;
  return { lat, lng, at, seenAt, clockError, heard };
}

function step(marker: Marker, ping: Sighting): Marker {
  const { heard, clockError, leap } = marker;
  const timing = { at: ping.at, receivedAt: heard.receivedAt };
  if (isNoNewer(ping, marker) || isAhead(timing, clockError)) return marker;
  // Two pings in a row from the new place mean that the marker was the one astray.
  const confirmsLeap =
    leap && !isNoNewer(ping, leap) && !isLeap(ping, leap, LEAP_SLACK_METRES);
  if (!confirmsLeap && isLeap(ping, marker, LEAP_SLACK_METRES))
    return { ...marker, leap: { lat: ping.lat, lng: ping.lng, at: ping.at } };
  const next = placed(ping, heard, clockError);
  return { ...next, seenAt: Math.max(next.seenAt, marker.seenAt + 1) };
}

/**
 * The marker after a batch of pings. It never goes back for a backlog, nor follows one impossible
 * ping, and it follows a device clock that is wrong or has jumped by the second ping.
 */
export function moveMarker(
  marker: Marker | null,
  batch: readonly Sighting[],
  receivedAt: number,
): Marker | null {
  const pings = batch
    .filter((ping) => !isNowhere(ping))
    .sort((a, b) => a.at - b.at);
  const [oldest] = pings;
  const newest = pings.at(-1);
  if (!oldest || !newest) return marker;
  const heard = { at: newest.at, receivedAt };

  if (!marker) {
    const fast = isAhead({ at: oldest.at, receivedAt }, 0);
    return pings.reduce(
      step,
      placed(oldest, heard, fast ? clockErrorOf(heard) : 0),
    );
  }
  if (!clockHasChanged(marker, heard))
    return pings.reduce(step, { ...marker, heard });

  const age = Math.max(1, receivedAt - marker.seenAt);
  const clockError = clockErrorOf(heard);
  return step({ ...marker, at: newest.at - age, clockError, heard }, newest);
}

/** The believable pings that lead up to a marker, newest first. */
export function trailBehind(
  marker: Sighting,
  newestFirst: readonly Sighting[],
): Sighting[] {
  const trail: Sighting[] = [];
  for (const ping of newestFirst) {
    const ahead = trail.at(-1) ?? marker;
    if (!isNowhere(ping) && !isLeap(ping, ahead, LEAP_SLACK_METRES))
      trail.push(ping);
  }
  return trail;
}
