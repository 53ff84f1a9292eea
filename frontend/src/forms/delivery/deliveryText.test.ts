import { varianceOf } from "@milkshed/domain/loads";
import { describe, expect, it } from "vitest";
import {
  type DeliverySetting,
  type DeliveryText,
  readDelivery,
  startingText,
} from "./deliveryText";
import { describeVariance } from "./varianceWords";

function read(
  typed: Partial<DeliveryText>,
  at = "2027-01-07T09:25:30-06:00",
  more: Partial<DeliverySetting> = {},
) {
  const setting = {
    timeZone: "America/Chicago",
    now: Date.parse(at),
    plantId: "plant",
    ...more,
  };
  return readDelivery(
    { ...startingText(setting), net: "100", ...typed },
    setting,
  );
}

describe("a typed weight", () => {
  it.each(["38000", "38,000", "38 000"])("%s is 38000", (net) => {
    expect(read({ net }).entry?.scaleLbs).toBe(38_000);
  });

  it.each([
    ["", "Required"],
    ["12abc", "Enter a whole number"],
    ["38.5", "Enter a whole number"],
    ["0", "Enter a number from 1 to 1,000,000"],
    ["1000001", "Enter a number from 1 to 1,000,000"],
  ])("'%s' is refused with: %s", (net, message) => {
    expect(read({ net })).toEqual({ entry: null, errors: { net: message } });
  });

  it("is gross less tare, and the tare must be the smaller", () => {
    const weighing = "grossAndTare";
    expect(
      read({ weighing, gross: "68,400", tare: "28400" }).entry,
    ).toMatchObject({ scaleLbs: 40_000, grossLbs: 68_400, tareLbs: 28_400 });
    expect(read({ weighing, gross: "100", tare: "100" }).errors).toEqual({
      tare: "Tare must be below gross",
    });
  });

  it("needs a plant", () => {
    expect(read({ plantId: "" })).toEqual({
      entry: null,
      errors: { plantId: "Choose the plant" },
    });
  });
});

describe("an unload time", () => {
  it.each([
    [
      "just after midnight is yesterday's",
      "23:50",
      "2027-01-08T00:10:00-06:00",
      "2027-01-07T23:50:00-06:00",
    ],
    [
      "from a scale that runs ahead is today's",
      "09:30",
      "2027-01-07T09:25:00-06:00",
      "2027-01-07T09:30:00-06:00",
    ],
    [
      "from a scale already past midnight is tomorrow's",
      "00:02",
      "2027-01-07T23:58:00-06:00",
      "2027-01-08T00:02:00-06:00",
    ],
    [
      "in the first of a repeated hour is the first",
      "01:10",
      "2026-11-01T01:20:00-05:00",
      "2026-11-01T01:10:00-05:00",
    ],
    [
      "in the second of a repeated hour is the second",
      "01:10",
      "2026-11-01T01:20:00-06:00",
      "2026-11-01T01:10:00-06:00",
    ],
  ])("typed %s", (_when, clock, at, expected) => {
    expect(read({ clock }, at).entry?.unloadedAt).toBe(
      new Date(expected).toISOString(),
    );
  });

  it("before the first pickup is refused, which catches PM for AM", () => {
    const openedAt = "2027-01-07T09:25:10-06:00";
    expect(read({ clock: "21:25" }, undefined, { openedAt }).errors.clock).toBe(
      "Enter a time between the first pickup (Jan 7, 9:25 AM) and now",
    );
    expect(read({}, undefined, { openedAt }).entry).not.toBeNull();
  });

  it("is taken when the phone's clock has been set back", () => {
    expect(
      read({}, undefined, { openedAt: "2027-01-07T10:00:00-06:00" }).entry,
    ).not.toBeNull();
  });

  it("keeps its date and seconds through a correction days later", () => {
    const before = {
      plantId: "plant",
      scaleLbs: 1,
      unloadedAt: "2027-01-04T14:10:42.000Z",
    };
    expect(read({}, undefined, { before }).entry?.unloadedAt).toBe(
      before.unloadedAt,
    );
    expect(
      read({ clock: "08:40" }, undefined, { before }).entry?.unloadedAt,
    ).toBe("2027-01-04T14:40:00.000Z");
  });

  it("falls on the date that the office types", () => {
    expect(read({ day: "2027-01-02", clock: "23:30" }).entry?.unloadedAt).toBe(
      "2027-01-03T05:30:00.000Z",
    );
    expect(read({ day: "" }).errors).toEqual({ day: "Enter a date" });
  });
});

it.each([
  [40_000, "The scale matches the tickets"],
  [39_200, "800 lbs under (2.00%), within 2%"],
  [39_199, "801 lbs under (2.01%), more than 2%"],
  [40_801, "801 lbs over (2.01%), more than 2%"],
])(
  "words a scale weight of %i against 40,000 lbs of tickets",
  (scaleLbs, words) => {
    expect(describeVariance(varianceOf(40_000, scaleLbs))).toBe(words);
  },
);
