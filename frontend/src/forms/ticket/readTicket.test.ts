import { stickUnits, temperatureUnits } from "@milkshed/domain/units";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findBlockingField, type FormFacts, readTicket } from "./readTicket";
import {
  blankText,
  inOtherUnit,
  textForStick,
  textOf,
  type TicketText,
} from "./ticketText";

const chartFrom = (low: number, high: number) => [
  { reading: low, lbs: 1000 },
  { reading: high, lbs: 2000 },
];
const facts: FormFacts = {
  chart: chartFrom(10, 20),
  stickUnit: "number",
  roomLbs: 50_000,
  sampleOn: null,
};
const filled = {
  ...blankText("C"),
  reading: "15",
  temperature: "3,5",
  sample: " 00123 ",
};
const read = (text: Partial<TicketText>, more: Partial<FormFacts> = {}) =>
  readTicket({ ...filled, ...text }, { ...facts, ...more });

test("typed text becomes a ticket's values, with a comma as the point and leading zeros kept", () => {
  expect(read({}).measured).toEqual({
    reading: 15,
    endReading: null,
    lbs: 1500,
    tempC: 3.5,
    sampleBarcode: "00123",
    note: null,
  });
});

test("empty boxes are required, never 0, and leave Save on to point them out", () => {
  const blank = read(blankText("C"), { chart: chartFrom(0, 20) });
  expect(blank.measured).toBeNull();
  expect(blank.issues.reading).toEqual({ kind: "blank", message: "Required" });
  expect(blank.issues.temperature).toEqual({
    kind: "blank",
    message: "Required",
  });
  expect(blank.issues.sample?.kind).toBe("blank");
  expect(findBlockingField(blank)).toBeUndefined();
});

test.each<[string, Partial<TicketText>, Partial<FormFacts>]>([
  ["a reading off the chart", { reading: "25" }, {}],
  ["letters in a number", { reading: "12abc" }, {}],
  ["45 °F with no note", { temperature: "45", temperatureUnit: "F" }, {}],
  ["a temperature of -0.1", { temperature: "-0.1" }, {}],
  ["one pound too many", {}, { roomLbs: 1499 }],
  ["a used vial", {}, { sampleOn: "ticket" }],
  ["a tank's label as the vial", {}, { sampleOn: "tank" }],
  ["a code too long to store", { sample: "7".repeat(101) }, {}],
])("%s disables Save", (_name, text, more) => {
  expect(read(text, more).measured).toBeNull();
  expect(findBlockingField(read(text, more))).toBeDefined();
});

test("the office may leave the sample out", () => {
  expect(
    read({ sample: "" }, { sampleOptional: true }).measured?.sampleBarcode,
  ).toBeNull();
});

describe("a half-typed number", () => {
  test.each([
    ["1", "unfinished"],
    ["2", "unfinished"],
    ["3", "wrong"],
    ["1.", "wrong"],
    ["9.9", "wrong"],
    ["25", "wrong"],
  ])("%j on a chart from 10 to 20 is %s", (reading, kind) => {
    expect(read({ reading }).issues.reading?.kind).toBe(kind);
  });

  test.each([
    ["3", "unfinished"],
    ["5", "unfinished"],
    ["6", "wrong"],
    ["31", "wrong"],
    ["3.4", "wrong"],
  ])("%j °F is %s", (temperature, kind) => {
    expect(
      read({ temperature, temperatureUnit: "F" }).issues.temperature?.kind,
    ).toBe(kind);
  });

  test.each(["1", "1,", "1,2", "1,25"])(
    "%j is on its way to 1,250 mm",
    (reading) => {
      const stick = {
        stickUnit: "millimetres",
        chart: chartFrom(200, 1500),
      } as const;
      expect(read({ reading }, stick).issues.reading?.kind).toBe("unfinished");
    },
  );

  test.each([
    ["", "unfinished"],
    ["1", "unfinished"],
    ["4", "wrong"],
    ["16", undefined],
  ])("2 and %j 32nds, on a chart from 2 16/32, is %s", (reading32nds, kind) => {
    const stick = { stickUnit: "inches32", chart: chartFrom(2.5, 58) } as const;
    expect(
      read({ reading: "2", reading32nds }, stick).issues.reading?.kind,
    ).toBe(kind);
  });
});

describe("a partial pickup", () => {
  test("needs its second reading, which decides whether it fits", () => {
    const partial = (endReading: string) =>
      read({ reading: "20", partial: true, endReading }, { roomLbs: 500 });
    expect(partial("").issues.endReading?.kind).toBe("blank");
    expect(partial("14").issues.endReading?.message).toMatch(
      /only 500 lbs will fit/,
    );
    expect(partial("15").measured).toMatchObject({ endReading: 15, lbs: 500 });
  });

  test("that was turned off again ignores its second reading", () => {
    expect(read({ endReading: "12" }).measured).toMatchObject({
      endReading: null,
      lbs: 1500,
    });
  });
});

test("switching the unit converts the temperature, and switching back loses nothing", () => {
  const inF = inOtherUnit({
    temperature: "3.4",
    temperatureUnit: "C",
    exactTempC: null,
  });
  expect(inF).toMatchObject({ temperature: "38.1", temperatureUnit: "F" });
  expect(read(inF).measured?.tempC).toBe(3.4);
  expect(inOtherUnit(inF).temperature).toBe("3.4");
});

test("a reading does not carry over to another kind of stick", () => {
  expect(textForStick(filled, "number", "number")).toEqual(filled);
  expect(textForStick(filled, "number", "inches32")).toEqual({
    ...filled,
    reading: "",
  });
});

test("a stored ticket opened and saved untouched keeps its exact values", () => {
  const between = (min: number, max: number) =>
    fc.oneof(
      fc.double({ min, max, noNaN: true }),
      fc.integer({ min: min * 32, max: max * 32 }).map((parts) => parts / 32),
    );
  const stored = fc.record({
    reading: between(15, 20),
    endReading: fc.option(between(10, 14)),
    tempC: between(0, 10),
  });
  const property = fc.property(
    stored,
    fc.constantFrom(...stickUnits),
    fc.constantFrom(...temperatureUnits),
    (values, stickUnit, unit) => {
      const entry = { ...values, sampleBarcode: "S-1", note: "Two\nlines" };
      expect(
        read(textOf(entry, stickUnit, unit), { stickUnit }).measured,
      ).toMatchObject(entry);
    },
  );
  fc.assert(property, { seed: 38, numRuns: 500 });
});
