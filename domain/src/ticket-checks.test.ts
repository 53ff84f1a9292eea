import { expect, test } from "vitest";
import { roomFor } from "./loads";
import type { TicketEntry } from "./records/ticket";
import { checkTicket, type TicketFacts } from "./ticket-checks";
import { toCelsius } from "./units";

const facts: TicketFacts = {
  chart: [
    { reading: 10, lbs: 1000 },
    { reading: 20, lbs: 2000 },
  ],
  stickUnit: "number",
  roomLbs: 50_000,
  sampleOn: null,
};

const messages = (
  entry: Partial<TicketEntry>,
  more: Partial<TicketFacts> = {},
) =>
  checkTicket(entry, { ...facts, ...more }).problems.map(
    ({ message }) => message,
  );

test.each([9.9, 25])(
  "a reading of %d is refused with the chart's range",
  (reading) => {
    expect(messages({ reading })).toEqual(["This chart runs from 10 to 20"]);
    expect(messages({ reading }, { stickUnit: "inches32" })).toEqual([
      "This chart runs from 10 to 20 in",
    ]);
  },
);

test("a tank with no chart says so", () => {
  expect(messages({ reading: 15 }, { chart: [] })[0]).toMatch(/no chart/);
});

test.each([0, 7, toCelsius(32, "F"), toCelsius(44.6, "F")])(
  "milk at %d °C needs no note",
  (tempC) => {
    expect(messages({ tempC })).toEqual([]);
  },
);

test.each([7.1, toCelsius(45, "F"), 10, toCelsius(50, "F")])(
  "milk at %d °C is saved only with a note",
  (tempC) => {
    expect(messages({ tempC, note: " \n" })).toEqual([
      "Above 7 °C: add a note to save",
    ]);
    expect(messages({ tempC, note: "Just milked" })).toEqual([]);
  },
);

test.each([-0.1, 10.1])("milk at %d °C is refused, note or not", (tempC) => {
  expect(messages({ tempC, note: "Checked twice" })).toEqual([
    "Temperature must be between 0 and 10 °C",
  ]);
});

test("a ticket may fill the truck exactly, and not by one pound more", () => {
  const roomLbs = roomFor({ capacityLbs: 50_000, totalLbs: 48_500 });
  expect(messages({ reading: 15 }, { roomLbs })).toEqual([]);
  expect(messages({ reading: 15.01 }, { roomLbs })).toEqual([
    "Over the truck's capacity: only 1,500 lbs will fit",
  ]);
});

test("a partial pickup weighs the first reading less the second, and only that must fit", () => {
  expect(
    checkTicket({ reading: 20, endReading: 12 }, { ...facts, roomLbs: 800 }),
  ).toEqual({ weighed: { lbs: 800, tankLbs: 2000 }, problems: [] });
});

test("a second reading must be on the chart and below the first", () => {
  expect(messages({ reading: 15, endReading: 15 })).toEqual([
    "The second reading must be below the first",
  ]);
  expect(messages({ reading: 15, endReading: 0 })).toEqual([
    "This chart runs from 10 to 20",
  ]);
});

test("a used vial and a tank's label are each refused in their own words", () => {
  expect(messages({}, { sampleOn: "ticket" })).toEqual(["Sample already used"]);
  expect(messages({}, { sampleOn: "tank" })).toEqual([
    "That is a tank's label, not a sample vial",
  ]);
});
