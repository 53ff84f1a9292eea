import { expect, test } from "vitest";
import { payPeriodBefore, payPeriodOf } from "./pay-periods";

test.each([
  ["2027-01-01", "2027-01-01", "2027-01-15"],
  ["2027-01-15", "2027-01-01", "2027-01-15"],
  ["2027-01-16", "2027-01-16", "2027-01-31"],
  ["2027-02-28", "2027-02-16", "2027-02-28"],
  ["2028-02-20", "2028-02-16", "2028-02-29"],
])("%s is paid with %s to %s", (day, from, to) => {
  expect(payPeriodOf(day)).toEqual({ from, to });
});

test("the period before a year's first is the last of December", () => {
  expect(payPeriodBefore(payPeriodOf("2027-01-07"))).toEqual({
    from: "2026-12-16",
    to: "2026-12-31",
  });
});
