import { expect, test } from "vitest";
import {
  isOddTime,
  isRepeatPickup,
  judgePickup,
  mergeFlags,
} from "./ticket-flags";

const ordinary = {
  tankLbs: 1500,
  maxLbs: 2000,
  usual: null,
  tempC: 7,
  metresFromFarm: 500,
};

test.each([
  [{}, []],
  [{ metresFromFarm: 500.1 }, ["far_from_farm"]],
  [{ metresFromFarm: null }, ["no_position"]],
  [{ tempC: 7.1 }, ["warm_milk"]],
  [{ tankLbs: 2001 }, ["unusual_weight"]],
])("a pickup with %o is flagged %j", (change, flags) => {
  expect(mergeFlags([], judgePickup({ ...ordinary, ...change }))).toEqual(
    flags,
  );
});

test("new verdicts replace only the flags that they speak to, gravest first", () => {
  expect(
    mergeFlags(["keyed", "warm_milk"], {
      warm_milk: false,
      repeat_pickup: true,
    }),
  ).toEqual(["repeat_pickup", "keyed"]);
});

test("two pickups within six hours are a repeat, in either order", () => {
  expect(isRepeatPickup("2027-01-07T04:00:00Z", "2027-01-07T10:00:00Z")).toBe(
    true,
  );
  expect(isRepeatPickup("2027-01-07T10:00:00Z", "2027-01-07T04:00:00Z")).toBe(
    true,
  );
  expect(isRepeatPickup("2027-01-07T10:00:01Z", "2027-01-07T04:00:00Z")).toBe(
    false,
  );
});

test("a pickup dated after its arrival, or days before, is odd; a day offline is not", () => {
  const arrived = "2027-01-07T12:00:00Z";
  expect(isOddTime("2027-01-07T13:00:00Z", arrived)).toBe(true);
  expect(isOddTime("2027-01-03T12:00:00Z", arrived)).toBe(true);
  expect(isOddTime("2027-01-06T12:00:00Z", arrived)).toBe(false);
  expect(isOddTime("2027-01-07T12:01:00Z", arrived)).toBe(false);
});
