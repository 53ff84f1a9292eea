import {
  selectChartRows,
  selectChartRowsAround,
  toChartColumns,
} from "@milkshed/backend/db/chart-rows";
import { openDatabase } from "@milkshed/backend/db/database";
import { checkTicket } from "@milkshed/domain/ticket-checks";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { createScratchDatabase } from "../../dev/postgres";

const database = await createScratchDatabase();
const db = openDatabase(database.url);
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

// A narrow range, so that readings often equal a row or fall outside the chart.
const readingArbitrary = fc.integer({ min: 0, max: 60 }).map((n) => n / 10);
const chartArbitrary = fc
  .uniqueArray(readingArbitrary, { minLength: 2, maxLength: 30 })
  .map((readings) =>
    readings
      .toSorted((a, b) => a - b)
      .map((reading, index) => ({ reading, lbs: 100 + 37 * index ** 2 })),
  );

async function queryChart(chart, rowsExpression) {
  const { readings, pounds } = toChartColumns(chart);
  const [{ rows }] = await db
    .select({ rows: rowsExpression })
    .from(
      sql`(select ${sql.param(readings)}::float8[] as readings, ${sql.param(pounds)}::integer[] as pounds) charts`,
    );
  return rows;
}

test("a chart's rows are read back unchanged", async () => {
  const property = fc.asyncProperty(chartArbitrary, async (chart) => {
    expect(await queryChart(chart, selectChartRows())).toEqual(chart);
  });
  await fc.assert(property, { seed: 1 });
});

test("the rows around two readings give the same ticket check as the whole chart", async () => {
  const property = fc.asyncProperty(
    chartArbitrary,
    readingArbitrary,
    fc.option(readingArbitrary),
    async (chart, reading, endReading) => {
      const checkWithRows = (rows) =>
        checkTicket(
          { reading, endReading },
          { chart: rows, stickUnit: "number", roomLbs: 1e6, sampleOn: null },
        );
      const reducedRows = await queryChart(
        chart,
        selectChartRowsAround([sql`${reading}`, sql`${endReading}`]),
      );
      expect(checkWithRows(reducedRows)).toEqual(checkWithRows(chart));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
