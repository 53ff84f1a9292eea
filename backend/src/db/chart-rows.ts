import type { ChartRow } from "@milkshed/domain/records/masters";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { zipWith } from "es-toolkit";

/** Converts between `ChartRow[]` and the parallel arrays of the `charts` table. */

export function toChartColumns(rows: readonly ChartRow[]): {
  readings: number[];
  pounds: number[];
} {
  return {
    readings: rows.map((row) => row.reading),
    pounds: rows.map((row) => row.lbs),
  };
}

/** For a query on `charts`: all rows of the chart, or none if an outer join found no chart. */
export function selectChartRows(): SQL<ChartRow[]> {
  return sql`json_build_array(coalesce(charts.readings, '{}'), coalesce(charts.pounds, '{}'))`.mapWith(
    ([readings, pounds]: [number[], number[]]) =>
      zipWith(readings, pounds, (reading, lbs) => ({ reading, lbs })),
  );
}

/**
 * For a query on `charts`: the first and last row, and the rows on both sides of each of `readings`.
 * For those readings, the range check and the interpolation give the same result as on the whole chart.
 */
export function selectChartRowsAround(readings: SQLWrapper[]): SQL<ChartRow[]> {
  // width_bucket is a binary search that returns the index of the last element <= its operand.
  const indexes = readings.map(
    (reading) => sql`width_bucket(${reading}::float8, chart.readings)`,
  );
  // The slices and OFFSET 0 decompress each array once, instead of at every subscript.
  return sql`(
    select json_agg(json_build_object('reading', chart.readings[index], 'lbs', chart.pounds[index]) order by index)
    from (select charts.readings[:], charts.pounds[:] offset 0) chart,
      lateral (
        select distinct lower_index + step as index
        from unnest(array[1, cardinality(chart.readings), ${sql.join(indexes, sql`, `)}]) lower_index,
          (values (0), (1)) steps (step)
      ) indexes
    where index between 1 and cardinality(chart.readings))`;
}
