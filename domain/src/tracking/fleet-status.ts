import type { LoadStatus } from "../records/load";
import { MINUTE } from "../time";
import { STILL_INTERVAL } from "./cadence";

export const fleetStatuses = [
  "collecting",
  "delivering",
  "empty",
  "no_signal",
  "location_off",
] as const;
export type FleetStatus = (typeof fleetStatuses)[number];

/** A parked truck has missed two pings by then. */
export const NO_SIGNAL_AFTER = 2 * STILL_INTERVAL + MINUTE;

interface OnShift {
  locationAllowed: boolean;
  startedAt: string;
  /** The last ping's time. */
  at: string | null;
  load: { status: LoadStatus } | null;
}

export function fleetStatusOf(hauler: OnShift, now: number): FleetStatus {
  if (!hauler.locationAllowed) return "location_off";
  if (now - Date.parse(hauler.at ?? hauler.startedAt) > NO_SIGNAL_AFTER)
    return "no_signal";
  if (!hauler.load) return "empty";
  return hauler.load.status === "delivering" ? "delivering" : "collecting";
}
