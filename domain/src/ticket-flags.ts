import { AT_FARM_METRES } from "./geo";
import { isWarm } from "./ticket-checks";
import { DAY, HOUR, MINUTE } from "./time";
import { isUnusualWeight, type UsualWeight } from "./usual-weight";

/** Reasons for the office to look twice at a ticket, gravest first. None stops it from being saved. */
export const ticketFlagLabels = {
  voided: "Voided",
  changed_after_export: "Changed after export",
  resubmitted: "Resubmitted",
  load_cancelled: "Load cancelled",
  repeat_pickup: "Picked up twice",
  sample_clash: "Vial used twice",
  unusual_weight: "Unusual weight",
  pounds_differ: "Pounds recalculated",
  warm_milk: "Warm milk",
  no_sample: "No sample",
  far_from_farm: "Far from farm",
  no_position: "No position",
  chart_changed: "Older chart",
  master_changed: "Records changed",
  route_changed: "Route changed",
  odd_time: "Odd time",
  keyed: "Keyed in",
  released: "Released from Held",
} as const;

export type TicketFlag = keyof typeof ticketFlagLabels;
export const ticketFlags = Object.keys(ticketFlagLabels) as [
  TicketFlag,
  ...TicketFlag[],
];

export type FlagVerdicts = Partial<Record<TicketFlag, boolean>>;

/** The flags that stand once new verdicts replace the old ones that they speak to. */
export function mergeFlags(
  before: readonly TicketFlag[],
  verdicts: FlagVerdicts,
): TicketFlag[] {
  return ticketFlags.filter((flag) => verdicts[flag] ?? before.includes(flag));
}

export const REPEAT_WINDOW = 6 * HOUR;

export function isRepeatPickup(
  pickedAt: string,
  otherPickedAt: string,
): boolean {
  return (
    Math.abs(Date.parse(pickedAt) - Date.parse(otherPickedAt)) <= REPEAT_WINDOW
  );
}

export function isFarFromFarm(metres: number | null): boolean {
  return metres !== null && metres > AT_FARM_METRES;
}

/** A pickup dated after it arrived, or days before, suggests a wrong clock on the phone. */
export function isOddTime(pickedAt: string, receivedAt: string): boolean {
  const delay = Date.parse(receivedAt) - Date.parse(pickedAt);
  return delay < -5 * MINUTE || delay > 2 * DAY;
}

interface PickupFacts {
  tankLbs: number;
  maxLbs: number | null;
  usual: UsualWeight | null;
  tempC: number;
  /** Null when the ticket has no position. */
  metresFromFarm: number | null;
}

/** The verdicts that follow from the pickup alone. */
export function judgePickup(facts: PickupFacts): FlagVerdicts {
  return {
    unusual_weight: isUnusualWeight(facts.tankLbs, facts.usual, facts.maxLbs),
    warm_milk: isWarm(facts.tempC),
    far_from_farm: isFarFromFarm(facts.metresFromFarm),
    no_position: facts.metresFromFarm === null,
  };
}
