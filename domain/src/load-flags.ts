import { isUnderway, varianceOf } from "./loads";
import type { LoadStatus } from "./records/load";

/** Reasons for the office to look at a load, gravest first. */
export const loadFlagLabels = {
  variance: "Variance",
  held: "Held items",
  cancelled_milk: "Cancelled with milk",
  abandoned: "Shift abandoned",
  wont_fit: "May not fit",
  milk_refused: "Milk refused",
  flagged_tickets: "Flagged tickets",
} as const;

export type LoadFlag = keyof typeof loadFlagLabels;
export const loadFlags = Object.keys(loadFlagLabels) as [
  LoadFlag,
  ...LoadFlag[],
];

interface LoadFacts {
  status: LoadStatus;
  totalLbs: number;
  scaleLbs: number;
  heldCount: number;
  /** Flagged tickets that nobody has reviewed. */
  flaggedCount: number;
  abandoned: boolean;
  overflows: boolean;
  milkRefused: boolean;
}

export function flagsOfLoad(load: LoadFacts): LoadFlag[] {
  const verdicts: Record<LoadFlag, boolean> = {
    // Half of a split load is far under the tickets, so variance waits for the close.
    variance:
      load.status === "closed" &&
      varianceOf(load.totalLbs, load.scaleLbs).flagged,
    held: load.heldCount > 0,
    cancelled_milk: load.status === "cancelled" && load.totalLbs > 0,
    abandoned: load.abandoned && isUnderway(load.status),
    wont_fit: load.status === "open" && load.overflows,
    milk_refused: load.milkRefused,
    flagged_tickets: load.flaggedCount > 0,
  };
  return loadFlags.filter((flag) => verdicts[flag]);
}
