import { poundsAt } from "./chart";
import { formatNumber } from "./format";
import type { ChartRow } from "./records/masters";

export const MAX_CHART_ROWS = 10_000;

/**
 * Why these rows are not a chart, or null when they are one.
 * Rows that come from a file carry their line; others are named by their position.
 */
export function chartFault(
  rows: readonly (ChartRow & { line?: number })[],
): string | null {
  if (rows.length < 2) return "A chart needs at least two rows.";
  if (rows.length > MAX_CHART_ROWS) {
    return `A chart has at most ${formatNumber(MAX_CHART_ROWS)} rows, and this one has ${formatNumber(rows.length)}.`;
  }

  for (const [index, row] of rows.entries()) {
    const before = rows[index - 1];
    if (!before || (row.reading > before.reading && row.lbs >= before.lbs))
      continue;

    const noun = row.line ? "line" : "row";
    const here = row.line ?? index + 1;
    const there = before.line ?? index;
    if (row.reading === before.reading) {
      const fault =
        row.lbs === before.lbs ? "is there twice" : "has two weights";
      return `Reading ${formatNumber(row.reading)} ${fault}, on ${noun}s ${Math.min(here, there)} and ${Math.max(here, there)}.`;
    }
    return row.reading < before.reading
      ? `The readings are out of order on ${noun} ${here}: ${formatNumber(row.reading)} is next to ${formatNumber(before.reading)} on ${noun} ${there}.`
      : `The pounds fall on ${noun} ${here}: ${describe(row)}, but ${describe(before)} on ${noun} ${there}.`;
  }
  return rows.some(({ lbs }) => lbs > 0)
    ? null
    : "Every row of this chart is 0 lbs.";
}

function describe({ reading, lbs }: ChartRow): string {
  return `${formatNumber(lbs)} at reading ${formatNumber(reading)}`;
}

export function sameChart(
  a: readonly ChartRow[],
  b: readonly ChartRow[] | undefined,
): boolean {
  return (
    a.length === b?.length &&
    a.every(
      ({ reading, lbs }, index) =>
        reading === b[index]?.reading && lbs === b[index]?.lbs,
    )
  );
}

/** A recalibration seldom moves a reading by more than this share of the tank. */
const USUAL_RECALIBRATION = 0.05;

/** Where a new chart's pounds are furthest from the old one's. Null when they share no reading. */
export function largestDifference(
  before: readonly ChartRow[],
  after: readonly ChartRow[],
): (ChartRow & { suspect: boolean }) | null {
  let largest: ChartRow | null = null;
  for (const { reading } of [...before, ...after]) {
    const was = poundsAt(before, reading);
    const now = poundsAt(after, reading);
    if (was === null || now === null) continue;
    if (!largest || Math.abs(now - was) > Math.abs(largest.lbs))
      largest = { reading, lbs: now - was };
  }
  return (
    largest && {
      ...largest,
      suspect:
        Math.abs(largest.lbs) > USUAL_RECALIBRATION * (before.at(-1)?.lbs ?? 0),
    }
  );
}
