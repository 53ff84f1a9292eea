import type { ChartRow } from "./records/masters";

// Readings become whole billionths, because floating point puts some halves on the wrong side.
const billionths = (reading: number): bigint =>
  BigInt(Math.round(reading * 1e9));

function firstRowFrom(chart: readonly ChartRow[], reading: number): number {
  let low = 0;
  let high = chart.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const row = chart[middle];
    if (row && row.reading < reading) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The pounds at a reading, interpolated exactly with halves rounded up. Null outside the chart. */
export function poundsAt(
  chart: readonly ChartRow[],
  reading: number,
): number | null {
  const index = firstRowFrom(chart, reading);
  const above = chart[index];
  const below = chart[index - 1];
  if (above?.reading === reading) return above.lbs;
  if (!above || !below) return null;

  const gap = billionths(above.reading) - billionths(below.reading);
  if (gap === 0n) return above.lbs;
  const past = billionths(reading) - billionths(below.reading);
  const scaled = BigInt(below.lbs) * (gap - past) + BigInt(above.lbs) * past;
  return Number((2n * scaled + gap) / (2n * gap));
}
