import { expect, test } from "vitest";
import {
  expectedLbs,
  firstOverflow,
  isUnusualWeight,
  usualWeight,
} from "./usual-weight";

test("the usual range comes from the last ten pickups, without their two extremes", () => {
  const recent = [
    100, 9000, 1000, 1010, 1020, 1030, 1040, 1050, 1060, 1070, 5, 5, 5,
  ];
  expect(usualWeight(recent)).toEqual({
    low: 1000,
    typical: 1040,
    high: 1070,
    pickups: 10,
  });
  expect(usualWeight([])).toBeNull();
});

test.each([
  [799, true],
  [800, false],
  [1320, false],
  [1321, true],
])("%d lbs against a usual 1,000 to 1,100 is unusual: %s", (lbs, unusual) => {
  expect(isUnusualWeight(lbs, usualWeight([1000, 1050, 1100]), null)).toBe(
    unusual,
  );
});

test("two pickups are too few to judge by, but more than the tank holds is always unusual", () => {
  expect(isUnusualWeight(5000, usualWeight([1000, 1100]), 5000)).toBe(false);
  expect(isUnusualWeight(5001, null, 5000)).toBe(true);
});

test("a farm is expected to give the typical weight of each tank with a history", () => {
  expect(
    expectedLbs([
      { recentLbs: [900, 1000, 1100] },
      { recentLbs: [500] },
      { recentLbs: [] },
    ]),
  ).toBe(1500);
  expect(expectedLbs([{ recentLbs: [] }])).toBeNull();
});

test("the first stop that will not fit is named, with its excess", () => {
  const stops = [
    { expectedLbs: 600 },
    { expectedLbs: null },
    { expectedLbs: 500 },
  ];
  expect(firstOverflow(1000, stops)).toEqual({ stop: stops[2], overLbs: 100 });
  expect(firstOverflow(1100, stops)).toBeNull();
});
