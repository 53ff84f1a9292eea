export const USUAL_PICKUPS = 10;

const FEWEST_TO_JUDGE = 3;
const FEWEST_TO_TRIM = 5;
const TOLERANCE = 0.2;

export interface UsualWeight {
  low: number;
  typical: number;
  high: number;
  pickups: number;
}

/** A tank's usual weight, from the pounds of its recent whole pickups, newest first. */
export function usualWeight(recentLbs: readonly number[]): UsualWeight | null {
  const sorted = recentLbs.slice(0, USUAL_PICKUPS).sort((a, b) => a - b);
  // Without its two extremes, one past slip does not make the next look usual.
  const kept = sorted.length >= FEWEST_TO_TRIM ? sorted.slice(1, -1) : sorted;
  const typical = kept[kept.length >> 1];
  if (typical === undefined) return null;
  return {
    low: Math.min(...kept),
    typical,
    high: Math.max(...kept),
    pickups: sorted.length,
  };
}

/** Whether the milk in a tank is more than it holds, or over a fifth outside its usual range. */
export function isUnusualWeight(
  tankLbs: number,
  usual: UsualWeight | null,
  maxLbs: number | null,
): boolean {
  if (maxLbs !== null && tankLbs > maxLbs) return true;
  if (!usual || usual.pickups < FEWEST_TO_JUDGE) return false;
  return (
    tankLbs < usual.low * (1 - TOLERANCE) ||
    tankLbs > usual.high * (1 + TOLERANCE)
  );
}

/** What a farm is expected to give: the typical weight of each of its tanks. Null with no history. */
export function expectedLbs(
  tanks: readonly { recentLbs: readonly number[] }[],
): number | null {
  const known = tanks.flatMap(
    (tank) => usualWeight(tank.recentLbs)?.typical ?? [],
  );
  return known.length > 0 ? known.reduce((sum, lbs) => sum + lbs) : null;
}

/** The first of the remaining stops whose usual milk will not fit, and by how much. */
export function firstOverflow<Stop extends { expectedLbs: number | null }>(
  roomLbs: number,
  remaining: readonly Stop[],
): { stop: Stop; overLbs: number } | null {
  let room = roomLbs;
  for (const stop of remaining) {
    room -= stop.expectedLbs ?? 0;
    if (room < 0) return { stop, overLbs: -room };
  }
  return null;
}
