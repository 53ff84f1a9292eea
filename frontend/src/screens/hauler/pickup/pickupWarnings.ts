import { poundsAt } from "@milkshed/domain/chart";
import { formatLbs } from "@milkshed/domain/format";
import type { ChartRow, Tank } from "@milkshed/domain/records/masters";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { formatTime } from "@milkshed/domain/time";
import {
  isUnusualWeight,
  usualWeight,
  type UsualWeight,
} from "@milkshed/domain/usual-weight";
import { usualRange } from "@/forms/ticket/usualRange";
import type { HaulView } from "@/sync/views";
import { takenAt } from "./visit";

/** Something about a valid ticket that is worth a second look before it is saved. */
export interface Warning {
  title: string;
  body: string;
}

interface Warninged {
  tank: Tank;
  chart: readonly ChartRow[];
  reading: number;
  before: Ticket | null;
  at: string;
}

/** The tank's usual weight, leaving out the ticket that is being corrected. */
export function getUsualWeight(
  haul: HaulView,
  tank: Tank,
  before: Ticket | null,
): UsualWeight | null {
  const recentLbs = haul.tankHistories[tank.id]?.recentLbs ?? [];
  const own = before ? recentLbs.indexOf(before.lbs) : -1;
  return usualWeight(recentLbs.filter((_, index) => index !== own));
}

function weightWarning(
  haul: HaulView,
  { tank, chart, reading, before }: Warninged,
): Warning | null {
  const lbs = poundsAt(chart, reading);
  const usual = getUsualWeight(haul, tank, before);
  if (lbs === null || !isUnusualWeight(lbs, usual, tank.maxLbs)) return null;
  const limit =
    tank.maxLbs !== null &&
    lbs > tank.maxLbs &&
    `It holds only ${formatLbs(tank.maxLbs)}.`;
  return {
    title: `${formatLbs(lbs)} is unusual for this tank`,
    body: `${limit || (usual && `It usually gives ${usualRange(usual)}.`)} Check the stick again.`,
  };
}

function repeatWarning(
  haul: HaulView,
  { tank, before, at }: Warninged,
): Warning | null {
  const earlier = takenAt(haul, tank.id, before?.pickedAt ?? at, before?.id);
  if (earlier === null) return null;
  return {
    title: `This tank was already picked up at ${formatTime(earlier, haul.dairy.timeZone)}`,
    body: "Save only if this is more milk. To change that pickup, edit its ticket.",
  };
}

/** A correction is asked only about what it changes, since the rest was asked the first time. */
export function listPickupWarnings(
  haul: HaulView,
  warninged: Warninged,
): Warning[] {
  const { before, tank, reading } = warninged;
  const sameTank = before?.tankId === tank.id;
  return [
    sameTank && before.reading === reading
      ? null
      : weightWarning(haul, warninged),
    sameTank ? null : repeatWarning(haul, warninged),
  ].filter((warning) => warning !== null);
}
