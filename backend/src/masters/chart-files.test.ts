import { MAX_CHART_ROWS } from "@milkshed/domain/chart-checks";
import { readChartFile } from "@milkshed/domain/files/chart-file";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readTable } from "./csv";

const read = (text: string) => readChartFile(readTable(Buffer.from(text)));
const pairsIn = (text: string) =>
  read(text).chart.map(({ reading, lbs }) => [reading, lbs]);

describe("a chart file", () => {
  it.each(
    Object.entries({
      "plain columns": "reading,pounds\n3,450\n7.25,1260\n44,15075\n",
      "no heading": "3,450\n7.25,1260\n44,15075",
      "a title and no heading": "Hillside tank 2\n3,450\n7.25,1260\n44,15075",
      "a spreadsheet's marks and padding":
        '\ufeffStick (in),Lbs.,\r\n3,450,\r\n7.25,"1,260",\r\n44,"15,075",\r\n,,\r\n',
      "titles and the pounds first":
        "Hillside Farm, tank 2\nCapacity (gallons),1750\n\n Weight , Gauge\n450,3\n1260,7.25\n15075,44",
      "semicolons and decimal commas":
        "reading;pounds\n3;450\n7,25;1.260\n44;15.075",
      "tabs and spaced thousands":
        "reading\tpounds\r3\t450\r7.250\t1 260\r44\t15\u00a0075",
      "32nds": "reading,pounds\n3 0/32,450\n7 8/32,1260\n44,15075",
      "a column of 32nds": "Inches,32nds,Pounds\n3,0,450\n7,8,1260\n44,,15075",
      "units in the cells":
        'reading,pounds\n3",450 lbs\n7¼ in,1260 lbs\n44",15075 lbs',
      "the top row first": "reading,pounds\n44,15075\n7.25,1260\n3,450",
      "two runs side by side":
        "Inches,Pounds,,Inches,Pounds\n3,450,,44,15075\n7.25,1260,,,",
      "both gallons and pounds":
        "reading,gallons,pounds\n3,52,450\n7.25,147,1260\n44,1753,15075",
    }),
  )("is read with %s", (_form, text) => {
    expect(pairsIn(text)).toEqual([
      [3, 450],
      [7.25, 1260],
      [44, 15075],
    ]);
  });

  it("converts gallons at exactly 8.6 lb, with halves rounded up, and says so", () => {
    const text = "reading,gallons\n1,2.5\n2,22.5\n3,1500";
    expect(pairsIn(text)).toEqual([
      [1, 22],
      [2, 194],
      [3, 12_900],
    ]);
    expect(read(text).notes).toEqual([
      "Converted from gallons at 8.6 lb a gallon.",
    ]);
  });

  it("names every line that it leaves out, merges or rounds", () => {
    const { chart, notes } = read(
      "Hillside\nreading,pounds\n1,100.4\n2,200\nreading,pounds\n2,200\n3,300\nChecked by R. Olsen",
    );
    expect(chart).toHaveLength(3);
    expect(notes).toEqual([
      "Lines 1, 5 and 8: words around the chart, left out.",
      "Line 6: the same as another row, counted once.",
      "Line 3: rounded to whole pounds.",
    ]);
  });

  it("tells the stick's unit where the file shows it", () => {
    expect(read("depth mm,lbs\n10,100\n20,200").stickUnit).toBe("millimetres");
    expect(read("1,100\n1 1/32,104").stickUnit).toBe("inches32");
    expect(read("1,100\n2,200").stickUnit).toBeNull();
  });

  it.each([
    [
      "falling pounds",
      "reading,pounds\n1,100\n2,90\n3,300",
      "The pounds fall on line 3",
    ],
    [
      "a reading with two weights",
      "1,100\n2,200\n2,210",
      "Reading 2 has two weights, on lines 2 and 3",
    ],
    [
      "a letter in a number",
      "reading,pounds\n1,100\n2,2O0\n3,300",
      "“2O0” on line 3 is not a number",
    ],
    [
      "a slip in the first row",
      "l,100\n2,200\n3,300",
      "“l” on line 1 is not a number",
    ],
    ["a slip in the last row", "1,100\n2,200\n3 300", "Line 3 has no pounds"],
    [
      "a slip below a title of two lines",
      '"Hillside\nFarm"\n1,100\n2,x',
      "on line 4",
    ],
    [
      "thousands split by a bare comma",
      "reading,pounds\n10,1,000\n20,2,000",
      "Line 2 has a number too many",
    ],
    [
      "points that may be thousands",
      "reading,pounds\n10,1.260\n20,2.520",
      "“1.260” on line 2 could mean 1260 or 1.26",
    ],
    [
      "commas that may be decimals",
      "reading;pounds\n1,125;100\n2,250;200",
      "could mean 1125 or 1.125",
    ],
    [
      "a date where a fraction was",
      "reading,pounds\n1,100\n10/14,200",
      "line 3 is not a number",
    ],
    [
      "a negative reading",
      "reading,pounds\n-1,100\n2,200",
      "line 2 is below zero",
    ],
    [
      "kilograms",
      "reading,weight (kg)\n1,100\n2,200",
      "no column of pounds or US gallons",
    ],
    [
      "gallons only in its title",
      "Chart in gallons\n1,100\n2,200",
      "Line 1 names a unit",
    ],
    [
      "kilograms only in its title",
      "All weights in kg\nStick,Weight\n1,100\n2,200",
      "Line 1 names a unit",
    ],
    [
      "unheaded columns the other way round",
      "100,1\n200,2",
      "the other way round",
    ],
    [
      "an open quotation mark",
      'reading,pounds\n1,100\n2,"200\n3,300',
      "quotation mark on line 3",
    ],
    ["one row", "reading,pounds\n1,100", "at least two rows"],
    ["nothing in it", "", "no chart in it"],
    ["a workbook's bytes", "PK\u0003\u0004\0\0", "not a CSV file"],
  ])("is refused with %s", (_fault, text, message) => {
    expect(() => read(text)).toThrow(message);
  });

  it("takes rows up to the limit and no more", () => {
    const ofLength = (length: number) =>
      Array.from({ length }, (_row, index) => `${index},${index * 2}`).join(
        "\n",
      );
    expect(read(ofLength(MAX_CHART_ROWS)).chart).toHaveLength(MAX_CHART_ROWS);
    expect(() => read(ofLength(MAX_CHART_ROWS + 1))).toThrow(
      "at most 10,000 rows",
    );
  });

  it("never loses a row to a mistyped character", () => {
    const body = "11,1100\n22,2200\n33,3300\n44,4400";
    fc.assert(
      fc.property(
        fc.constantFrom("", "reading,pounds\n"),
        fc.nat(body.length - 1),
        fc.constantFrom(...'Ol.,;-/# "'),
        (heading, at, slip) => {
          let rows: number;
          try {
            rows = read(heading + body.slice(0, at) + slip + body.slice(at + 1))
              .chart.length;
          } catch (error) {
            return void expect(error).toMatchObject({ code: "bad_file" });
          }
          expect(rows).toBe(4);
        },
      ),
      { numRuns: 3000 },
    );
  });
});
