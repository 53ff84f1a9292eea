import { AT_FARM_METRES, metresBetween, type Point } from "../geo";
import { MINUTE, SECOND } from "../time";

/** Each reason not to believe a fix or a ping. */

export interface Sighting extends Point {
  /** Milliseconds since 1970, by the device's clock. */
  at: number;
}

/** 216 km/h. */
const TOP_METRES_A_SECOND = 60;
const FRESH_FOR = MINUTE;

/** Off the globe, or at 0, 0, which is what a receiver with no fix reports. */
export function isNowhere({ lat, lng }: Point): boolean {
  const onGlobe = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return !onGlobe || (lat === 0 && lng === 0);
}

/** Too rough to tell one farm from the next. */
export function isVague({ accuracy }: { accuracy: number | null }): boolean {
  return accuracy !== null && accuracy > AT_FARM_METRES;
}

/** Too old to say where the truck is now, or taken before the clock was set back. */
export function isStale({ at }: Sighting, now: number): boolean {
  return Math.abs(now - at) > FRESH_FOR;
}

/** A repeat, a cached fix or part of a backlog. */
export function isNoNewer(next: Sighting, last: Sighting): boolean {
  return next.at <= last.at;
}

/** Further apart than a truck can drive in the time between them. */
export function isLeap(a: Sighting, b: Sighting, slackMetres: number): boolean {
  const reach = (Math.abs(a.at - b.at) / SECOND) * TOP_METRES_A_SECOND;
  return metresBetween(a, b) > reach + slackMetres;
}
