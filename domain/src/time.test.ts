import { expect, test } from "vitest";
import {
  clockOf,
  DAY,
  dayOf,
  formatDay,
  formatDuration,
  formatMoment,
  formatNearDay,
  HOUR,
  MINUTE,
  momentAt,
  plusDays,
  spanOf,
} from "./time";

const zone = "America/Chicago";

test("a moment falls on the dairy's date, not on UTC's", () => {
  expect(dayOf("2027-01-08T05:59:59Z", zone)).toBe("2027-01-07");
  expect(dayOf("2027-01-08T06:00:00Z", zone)).toBe("2027-01-08");
  expect(clockOf("2027-01-08T06:00:00Z", zone)).toBe("00:00");
  expect(formatMoment("2027-01-08T05:04:00Z", zone)).toBe("Jan 7, 11:04 PM");
});

test("a wall-clock time follows daylight saving", () => {
  expect(momentAt("2027-03-13", "06:00", zone)).toBe(
    "2027-03-13T12:00:00.000Z",
  );
  expect(momentAt("2027-03-14", "06:00", zone)).toBe(
    "2027-03-14T11:00:00.000Z",
  );
});

test.each([
  ["2027-03-14", 23],
  ["2027-11-07", 25],
  ["2027-01-07", 24],
])("%s spans %d hours", (day, hours) => {
  const { start, end } = spanOf(day, day, zone);
  expect(Date.parse(end) - Date.parse(start)).toBe(hours * HOUR);
});

test("days count across months, years and leap days", () => {
  expect(plusDays("2027-01-01", -1)).toBe("2026-12-31");
  expect(plusDays("2028-02-28", 1)).toBe("2028-02-29");
});

test("near days have names, and others dates", () => {
  const days = ["2027-01-05", "2027-01-06", "2027-01-07", "2027-01-08"];
  expect(days.map((day) => formatNearDay(day, "2027-01-07"))).toEqual([
    "Jan 5",
    "Yesterday",
    "Today",
    "Tomorrow",
  ]);
  expect(formatDay("2027-01-07", "long")).toBe("Thursday, January 7");
});

test("a duration is written in its largest units, and never below zero", () => {
  const spans = [-5, 12_000, 34 * MINUTE, HOUR, 185 * MINUTE, 2 * DAY];
  expect(spans.map(formatDuration)).toEqual([
    "0 s",
    "12 s",
    "34 min",
    "1 h",
    "3 h 5 min",
    "2 days",
  ]);
});
