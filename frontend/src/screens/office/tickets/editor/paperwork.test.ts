import { expect, test } from "vitest";
import { paperworkSchema } from "./paperwork";

const pickedAt = "2027-01-07T11:04:37.120Z";
const schema = paperworkSchema({
  pickedAt,
  timeZone: "America/Chicago",
  now: () => Date.parse("2027-01-07T18:00:00Z"),
});
const untouched = { day: "2027-01-07", clock: "05:04", reason: "Misread" };
const errors = (change: object) =>
  schema
    .safeParse({ ...untouched, ...change })
    .error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);

test("a pickup time that is left alone keeps its seconds", () => {
  expect(schema.parse(untouched).pickedAt).toBe(pickedAt);
});

test("a typed time is read in the dairy's zone, and may not be in the future", () => {
  expect(schema.parse({ ...untouched, clock: "06:30" }).pickedAt).toBe(
    "2027-01-07T12:30:00.000Z",
  );
  expect(errors({ clock: "12:01" })).toEqual(["clock: This is in the future"]);
});

test("the date, the time and the reason are each required", () => {
  expect(errors({ day: "", clock: "", reason: " " })).toEqual([
    "day: Required",
    "clock: Required",
    "reason: Give a reason for this change.",
  ]);
});
