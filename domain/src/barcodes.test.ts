import { expect, test } from "vitest";
import { codeKey } from "./barcodes";

test("leading zeros make a different code", () => {
  expect(codeKey("00123")).not.toBe(codeKey("123"));
});

test("case and a scanner's trailing line break do not", () => {
  expect(codeKey(" s-1001\r\n")).toBe(codeKey("S-1001"));
});
