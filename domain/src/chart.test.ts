import fc from "fast-check";
import { expect, test } from "vitest";
import { poundsAt } from "./chart";
import { parseReading } from "./typed-numbers";
import type { StickUnit } from "./units";

const chart = [
  { reading: 10, lbs: 1000 },
  { reading: 20, lbs: 2000 },
  { reading: 32, lbs: 3900 },
];

test("a reading between two rows is interpolated between those two", () => {
  expect(poundsAt(chart, 15)).toBe(1500);
  expect(poundsAt(chart, 26)).toBe(2950);
});

test("half a pound rounds up, where floating point would round it down", () => {
  expect(
    poundsAt(
      [
        { reading: 32, lbs: 1000 },
        { reading: 33, lbs: 1105 },
      ],
      32.3,
    ),
  ).toBe(1032);
});

test("the first and last rows give their own pounds", () => {
  expect(poundsAt(chart, 10)).toBe(1000);
  expect(poundsAt(chart, 32)).toBe(3900);
});

test.each([9.999, 32.001, -1, NaN, Infinity])(
  "a reading of %d is off the chart",
  (reading) => {
    expect(poundsAt(chart, reading)).toBeNull();
  },
);

test("an empty chart gives no pounds", () => {
  expect(poundsAt([], 0)).toBeNull();
});

/** Counts up pound by pound in whole stick marks, so it shares no division or rounding with the real thing. */
function oracle(rows: { mark: number; lbs: number }[], mark: number): number {
  const index = Math.max(
    1,
    rows.findIndex((row) => row.mark >= mark),
  );
  const [below, above] = [rows[index - 1]!, rows[index]!];
  const twiceRise = 2 * (above.lbs - below.lbs) * (mark - below.mark);
  let gained = 0;
  while ((2 * gained + 1) * (above.mark - below.mark) <= twiceRise) gained++;
  return below.lbs + gained;
}

const decimal =
  (places: number) =>
  (mark: number): [string, string] => {
    const digits = String(mark).padStart(places + 1, "0");
    return [`${digits.slice(0, -places)}.${digits.slice(-places)}`, ""];
  };

const sticks: [string, StickUnit, (mark: number) => [string, string]][] = [
  ["tenths", "number", decimal(1)],
  ["thousandths", "number", decimal(3)],
  ["millimetres", "millimetres", (mark) => [`${mark}`, ""]],
  ["32nds", "inches32", (mark) => [`${mark >> 5}`, `${mark & 31}`]],
];

test.each(sticks)(
  "every reading typed in %s agrees with exact whole-number arithmetic",
  (_name, unit, type) => {
    const typed = (mark: number) => parseReading(unit, ...type(mark)).value!;
    const step = fc.record({
      marks: fc.integer({ min: 1, max: 20 }),
      lbs: fc.nat(400),
    });
    const property = fc.property(
      fc.nat(90_000),
      fc.nat(900_000),
      fc.array(step, { minLength: 1, maxLength: 12 }),
      (firstMark, firstLbs, steps) => {
        let last = { mark: firstMark, lbs: firstLbs };
        const rows = [
          last,
          ...steps.map(
            ({ marks, lbs }) =>
              (last = { mark: last.mark + marks, lbs: last.lbs + lbs }),
          ),
        ];
        const typedChart = rows.map(({ mark, lbs }) => ({
          reading: typed(mark),
          lbs,
        }));
        const marks = Array.from(
          { length: last.mark - firstMark + 1 },
          (_, past) => firstMark + past,
        );
        expect(marks.map((mark) => poundsAt(typedChart, typed(mark)))).toEqual(
          marks.map((mark) => oracle(rows, mark)),
        );
      },
    );
    fc.assert(property, { seed: 1032, numRuns: 300 });
  },
);
