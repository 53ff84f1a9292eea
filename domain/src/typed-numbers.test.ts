import { expect, test } from "vitest";
import { parseDecimal, parseReading, parseWhole } from "./typed-numbers";

test.each(["38000", "38,000", "38 000", "38\u202f000", " 38000 "])(
  "a weight typed %j is 38000",
  (typed) => {
    expect(parseWhole(typed)).toEqual({ value: 38_000 });
  },
);

test.each(["12abc", "38.000", "38,00", "-5", "1e3", "0x10"])(
  "a weight typed %j is an error",
  (typed) => {
    expect(parseWhole(typed)).toEqual({ error: "Enter a whole number" });
  },
);

test.each([
  ["3,5", 3.5],
  ["3.5", 3.5],
  ["3.", 3],
  [".5", 0.5],
  ["−0.1", -0.1],
  ["-0", 0],
])("a temperature typed %j is %d", (typed, value) => {
  expect(parseDecimal(typed)).toEqual({ value });
});

test.each(["12abc", "3.5.1", "3 5", ".", "Infinity"])(
  "a temperature typed %j is an error",
  (typed) => {
    expect(parseDecimal(typed)).toEqual({ error: "Enter a number" });
  },
);

test("an empty field is required, never 0", () => {
  for (const parsed of [
    parseWhole(" "),
    parseDecimal(""),
    parseReading("number", ""),
    parseReading("inches32", "", "17"),
  ]) {
    expect(parsed).toEqual({ error: "Required" });
  }
});

test("inches take 32nds from 0 to 31, or none", () => {
  expect(parseReading("inches32", "41", "17")).toEqual({ value: 41.53125 });
  expect(parseReading("inches32", "41", "")).toEqual({ value: 41 });
  expect(parseReading("inches32", "41", "32").error).toBe(
    "The 32nds run from 0 to 31",
  );
  expect(parseReading("inches32", "41.5", "3").error).toBe(
    "Enter a whole number",
  );
});

test("1,250 is thousands in millimetres, and too unclear to take on a plain stick", () => {
  expect(parseReading("millimetres", "1,250")).toEqual({ value: 1250 });
  expect(parseReading("number", "1,250").value).toBeUndefined();
  expect(parseReading("number", "1,25")).toEqual({ value: 1.25 });
});
