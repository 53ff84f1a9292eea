import { expect, test } from "vitest";
import { lowestEndReading } from "./partial-pickup";

const chart = [
  { reading: 10, lbs: 1000 },
  { reading: 20, lbs: 2000 },
];

test.each([
  ["number", 15.5],
  ["inches32", 15 + 15 / 32],
  ["millimetres", 16],
] as const)(
  "on a %s stick, pumping stops at the lowest mark whose milk fits",
  (stickUnit, mark) => {
    expect(lowestEndReading(20, { chart, stickUnit, roomLbs: 455 })).toBe(mark);
  },
);

test("pumping never goes below the chart's first row", () => {
  expect(
    lowestEndReading(20, { chart, stickUnit: "number", roomLbs: 1900 }),
  ).toBe(10);
});

test.each([2000, 9, 0])(
  "with %d lbs of room there is no part to take",
  (roomLbs) => {
    expect(
      lowestEndReading(20, { chart, stickUnit: "number", roomLbs }),
    ).toBeNull();
  },
);
