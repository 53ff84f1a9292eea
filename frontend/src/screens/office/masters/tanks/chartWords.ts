import {
  formatLbs,
  formatMark,
  formatNumber,
  formatReading,
} from "@milkshed/domain/format";
import type { ChartRow } from "@milkshed/domain/records/masters";
import type { StickUnit } from "@milkshed/domain/units";

export function readingRange(
  rows: readonly ChartRow[],
  unit: StickUnit,
): string {
  return `${formatMark(rows[0]?.reading ?? 0, unit)} to ${formatReading(rows.at(-1)?.reading ?? 0, unit)}`;
}

export function poundsRange(rows: readonly ChartRow[]): string {
  return `${formatNumber(rows[0]?.lbs ?? 0)} to ${formatLbs(rows.at(-1)?.lbs ?? 0)}`;
}
