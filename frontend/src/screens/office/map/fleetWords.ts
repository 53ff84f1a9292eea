import type { FleetHauler, Journey } from "@milkshed/domain/endpoints/fleet";
import { formatTruck } from "@milkshed/domain/format";
import { formatDuration } from "@milkshed/domain/time";
import type { FleetStatus } from "@milkshed/domain/tracking/fleet-status";
import type { Tone } from "@/constants/palette";

export const fleetLooks: Record<FleetStatus, { label: string; tone: Tone }> = {
  collecting: { label: "Collecting", tone: "info" },
  delivering: { label: "Delivering", tone: "ok" },
  empty: { label: "Empty", tone: "neutral" },
  no_signal: { label: "No signal", tone: "warn" },
  location_off: { label: "Location off", tone: "danger" },
};

/** "Dana · Truck 12" */
export function nameOf({ name, truckCode }: FleetHauler): string {
  return `${name} · ${formatTruck(truckCode)}`;
}

/** As much of a truck's code as fits on a marker. Codes differ at their ends. */
export function shortCode(truckCode: string): string {
  const code = truckCode.replace(/^truck\b\W*(?=.)/i, "");
  return [...code].length <= 4
    ? code
    : (/\d{1,4}$/.exec(code)?.[0] ?? [...code].slice(0, 4).join(""));
}

export function ago(at: string, now: number): string {
  return `${formatDuration(now - Date.parse(at))} ago`;
}

/** "North Ridge, stop 4 of 6" */
export function routeProgress({
  name,
  farms,
}: NonNullable<Journey["route"]>): string {
  const done = farms.filter(({ status }) => status !== "pending").length;
  return done === farms.length
    ? `${name}, all stops done`
    : `${name}, stop ${done + 1} of ${farms.length}`;
}
