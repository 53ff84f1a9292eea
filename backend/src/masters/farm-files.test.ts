import type { Farm } from "@milkshed/domain/endpoints/masters";
import { farmTemplate } from "@milkshed/domain/files/farm-columns";
import { readFarmFile } from "@milkshed/domain/files/farm-file";
import { planImport } from "@milkshed/domain/files/farm-import";
import {
  describeImport,
  listImportWarnings,
} from "@milkshed/domain/files/farm-preview";
import { describe, expect, it } from "vitest";
import { readTable } from "./csv";

const hillside: Farm = {
  id: "farm",
  active: true,
  producerNo: "00052",
  name: "Hillside",
  lat: 44.5,
  lng: -90.25,
  tanks: [
    {
      id: "tank",
      active: true,
      producerId: "farm",
      name: "Tank 1",
      barcode: "00900",
      stickUnit: "inches32",
      maxLbs: 9000,
      chartId: null,
    },
  ],
};
const labels = new Map([
  ["00900", "Tank 1 at Hillside"],
  ["TR-4", "Truck 4"],
]);

const read = (text: string | Buffer) =>
  readFarmFile(readTable(Buffer.from(text)));

function plan(...lines: string[]) {
  const file = read(farmTemplate + lines.join("\n"));
  const { farms, problems } = planImport(file.lines, {
    farms: [hillside],
    labels,
  });
  return { farms, problems: [...file.problems, ...problems] };
}

describe("a producers file", () => {
  it.each([
    [
      "the template's columns",
      `${farmTemplate}00417,"O'Brien & Müller, ""Nord""",44.6,-90.1,A1,,mm,"12,000"`,
    ],
    [
      "a title, semicolons and other headings",
      'Patrons 2027\nLong;Lat;Patron #;Farm name;Barcode;Unit;Capacity\n90,1 W;44,6° N;="00417";"O\'Brien & Müller, ""Nord""";A1;Millimeters;12 000',
    ],
  ])("is read with %s", (_form, text) => {
    expect(read(text)).toMatchObject({
      problems: [],
      lines: [
        {
          producerNo: "00417",
          name: 'O\'Brien & Müller, "Nord"',
          lat: 44.6,
          lng: -90.1,
          barcode: "A1",
          stickUnit: "millimetres",
          maxLbs: 12_000,
        },
      ],
    });
  });

  it("names the columns that it does not use", () => {
    expect(
      read("Producer number,Name,Phone\n00052,Hillside,555-0100").notes,
    ).toEqual(["Not imported: “Phone”."]);
  });

  it("refuses a name that another encoding would spoil", () => {
    const { problems } = read(
      Buffer.from("Producer number,Name\n00052,Müller", "latin1"),
    );
    expect(problems).toEqual([
      { line: 2, message: expect.stringContaining("CSV UTF-8") },
    ]);
  });

  it("gives a farm a tank for each of its lines", () => {
    const { farms } = plan("00060,Lowland,44,-90,B1", "00060,,,,B2");
    expect(farms).toMatchObject([
      { tanks: [{ after: { name: "Tank 1" } }, { after: { name: "Tank 2" } }] },
    ]);
  });

  it("changes only what its cells fill in", () => {
    expect(describeImport(plan("00052,,,,00900").farms)).toEqual([]);
    expect(
      describeImport(plan("00052,Hilltop,,,NEW-1,Tank 1").farms),
    ).toMatchObject([
      { added: false, details: ["Name from Hillside to Hilltop"] },
      { added: false, details: ["Barcode from 00900 to NEW-1"] },
    ]);
  });

  it.each([
    [
      "a producer number that lost its zeros",
      ["52,Hillside,44.5,-90.25"],
      "Producer 52 looks like 00052, Hillside",
    ],
    [
      "one number with and without zeros",
      ["0061,Lowland,44,-90", "61,Lowland,44,-90"],
      "Producer 61 looks like 0061",
    ],
    [
      "a barcode that lost its zeros",
      ["00052,,,,900"],
      "Barcode 900 looks like 00900",
    ],
    [
      "a barcode that a spreadsheet rounded",
      ["00052,,,,1.23457E+11"],
      "A spreadsheet has rounded this code",
    ],
    [
      "another farm's tank",
      ["00060,Lowland,44,-90,00900"],
      "belongs to Tank 1 at Hillside",
    ],
    ["a truck's barcode", ["00052,,,,tr-4"], "belongs to Truck 4"],
    [
      "one barcode twice",
      ["00052,,,,B1", "00060,Lowland,44,-90,b1"],
      "also on line 2",
    ],
    [
      "two names for one number",
      ["00060,Lowland,44,-90", "00060,Upland,44,-90"],
      "has “Lowland” on line 2",
    ],
    [
      "a new producer with no position",
      ["00060,Lowland"],
      "needs a latitude and a longitude",
    ],
    [
      "a position off the globe",
      ["00060,Lowland,-90.5,44"],
      "Latitude is “-90.5”",
    ],
    ["a tank with no barcode", ["00052,,,,,Tank 2"], "no barcode"],
    ["no producer number", [",Lowland,44,-90"], "producer number is missing"],
  ])("has a problem with %s", (_fault, lines, message) => {
    expect(plan(...lines).problems).toEqual([
      { line: lines.length + 1, message: expect.stringContaining(message) },
    ]);
  });

  it("points out a short number and a missing minus sign", () => {
    const { farms } = plan("61,Lowland,44,-90", "00062,Upland,44,90");
    expect(listImportWarnings(farms, [hillside], "America/Chicago")).toEqual([
      expect.stringMatching(/^Line 2: .*zeros/),
      expect.stringMatching(/^Line 3: far from/),
    ]);
  });

  it("warns when every longitude of an American dairy lacks its minus sign", () => {
    const { farms } = plan("00061,Lowland,44,90", "00062,Upland,44,90.1");
    expect(listImportWarnings(farms, [], "America/Chicago")).toEqual([
      expect.stringContaining("no minus sign"),
    ]);
  });
});
