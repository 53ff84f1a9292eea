import { unsetDairy } from "@milkshed/domain/unset-dairy";
import { expect, test } from "vitest";
import { type Receipt, receiptHtml } from "./receipt";

const receipt: Receipt = {
  dairy: { ...unsetDairy, name: "Marsh Valley Co-op", temperatureUnit: "F" },
  hauler: { name: "Harper Hauler", licenceNo: "WI-55501" },
  truck: { code: "12" },
  producer: { name: `O'Brien & Müller, "Nord"`, producerNo: "00417" },
  tank: { name: "East tank", stickUnit: "inches32" },
  ticket: {
    id: "first",
    version: "first",
    voided: false,
    flags: [],
    reading: 41.53125,
    endReading: 12.25,
    lbs: 8786,
    tempC: 3.4,
    sampleBarcode: "00123",
    pickedAt: "2027-01-08T05:04:00Z",
    note: "Gate left open\nDog loose",
  },
};

const printed = (ticket: Partial<Receipt["ticket"]> = {}) =>
  receiptHtml({ ...receipt, ticket: { ...receipt.ticket, ...ticket } });
const textIn = (page: string) =>
  page
    .replace(/<[^>]*>/g, " ")
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test.each([
  "Marsh Valley Co-op",
  "Jan 7, 2027",
  "11:04 PM",
  `O'Brien & Müller, "Nord"`,
  "00417",
  "East tank",
  "41 17/32 in",
  "12 8/32 in",
  "8,786 lbs",
  "38.1 °F (3.4 °C)",
  "00123",
  "Harper Hauler",
  "WI-55501",
  "Gate left open\nDog loose",
])("the receipt holds %j whole", (words) => {
  expect(textIn(printed())).toContain(words);
});

test.each(["=1+1", "<b>hi</b>"])("a note of %s is plain text", (note) => {
  expect(textIn(printed({ note }))).toContain(note);
  expect(printed({ note })).not.toContain("<b>");
});

test("only a corrected or voided ticket says so", () => {
  expect(printed()).not.toMatch(/Corrected|VOID/);
  expect(printed({ version: "second" })).toContain("Corrected");
  expect(printed({ version: "second", voided: true })).toContain("VOID");
});
