import type { StickUnit } from "../units";
import {
  filledCells,
  headingWords,
  quoted,
  refuseFile,
  type TableRow,
} from "./table";

/** The columns of one run of a chart. A chart made for printing has several side by side. */
interface ChartBlock {
  reading: number;
  /** Where the 32nds have a column of their own. */
  parts?: number;
  amount: number;
}

export interface ChartLayout {
  titles: TableRow[];
  heading: TableRow | null;
  body: TableRow[];
  blocks: ChartBlock[];
  unit: "pounds" | "gallons";
  stickUnit: StickUnit | null;
}

const meanings = [
  ["foreign", /\b(kgs?|kilo\w*|lit(er|re)s?|ltrs?|l|cwt|imp(erial)?)\b/],
  ["gallons", /\b(gallons?|gals?)\b/],
  ["pounds", /\b(pounds?|lbs?|weight|wt)\b/],
  [
    "reading",
    /\b(readings?|(dip)?stick|ga(u)?ge|inch(es)?|in|depth|level|height|mm|millimet(er|re)s?|cm)\b/,
  ],
  ["parts", /^(1 )?(32(nds?|s)?|thirty seconds)$/],
] as const;
type Meaning = (typeof meanings)[number][0];

const ADD_HEADING =
  "Head the columns “reading” and “pounds”, or “reading” and “gallons”.";

const isFigure = (cell: string): boolean =>
  /^-?[\d.,][\d.,\s/]*$/.test(cell) && !/\/.*\//.test(cell);

function meaningOf(cell: string): Meaning | undefined {
  // "310 lbs" is an amount, not a heading.
  if (/^[\d.]/.test(cell) && !/^(1\/)?32(nds?|s)\b/i.test(cell))
    return undefined;
  const words = headingWords(cell);
  return meanings.find(([, pattern]) => pattern.test(words))?.[0];
}

function columnsOf(
  { cells }: TableRow,
  meaning: Meaning | undefined,
): number[] {
  return cells.flatMap((cell, column) =>
    cell !== "" && meaningOf(cell) === meaning ? [column] : [],
  );
}

function couldHead(row: TableRow): boolean {
  const cells = filledCells(row);
  return cells.length > 1 && cells.some(meaningOf) && !cells.some(isFigure);
}

function readHeading(
  heading: TableRow,
): Pick<ChartLayout, "blocks" | "unit" | "stickUnit"> {
  const { line, cells } = heading;
  const unit = columnsOf(heading, "pounds").length > 0 ? "pounds" : "gallons";
  const amounts = columnsOf(heading, unit);
  if (amounts.length === 0) {
    refuseFile(
      `Line ${line}: ${quoted(filledCells(heading).join(", "))} has no column of pounds or US gallons. ${ADD_HEADING}`,
    );
  }
  const named = columnsOf(heading, "reading");
  const readings = named.length > 0 ? named : columnsOf(heading, undefined);
  const parts = columnsOf(heading, "parts");
  if (
    readings.length !== amounts.length ||
    ![0, amounts.length].includes(parts.length)
  ) {
    refuseFile(
      `Line ${line}: each column of ${unit} needs exactly one column of readings. ${ADD_HEADING}`,
    );
  }

  const words = readings
    .map((column) => headingWords(cells[column] ?? ""))
    .join(" ");
  const inInches = parts.length > 0 || /\bin(ch(es)?)?\b/.test(words);
  return {
    unit,
    blocks: amounts.map((amount, index) => ({
      amount,
      reading: readings[index] ?? 0,
      parts: parts[index],
    })),
    stickUnit: /\b(mm|millimet)/.test(words)
      ? "millimetres"
      : inInches
        ? "inches32"
        : null,
  };
}

/** A row with one good number, or with digits and no word, is a chart row with a slip in it. */
function isTitle(row: TableRow): boolean {
  const text = row.cells.join(" ");
  return (
    !row.cells.some(isFigure) &&
    !isChartRow(row) &&
    (/\p{L}{3}/u.test(text) || !/\d/.test(text))
  );
}

/** Rejects the file if a row of `titles` names one of `units`. Used where pounds would otherwise be assumed. */
function checkTitleUnits(titles: TableRow[], units: Meaning[]): void {
  const title = titles.find(({ cells }) => {
    const words = headingWords(cells.join(" "));
    return meanings.some(
      ([meaning, pattern]) => units.includes(meaning) && pattern.test(words),
    );
  });
  if (title)
    refuseFile(
      `Line ${title.line} names a unit other than pounds, and no heading says which the rows are in. ${ADD_HEADING}`,
    );
}

/** With no heading the columns are the reading and then the pounds. */
function layoutWithoutHeading(rows: TableRow[]): ChartLayout {
  const start = rows.findIndex((row) => !isTitle(row));
  const first =
    rows[start] ??
    refuseFile(
      "This file has no chart in it. Each line needs a reading and its pounds, as in 10,1980.",
    );
  const titles = rows.slice(0, start);
  checkTitleUnits(titles, ["gallons", "foreign"]);

  const [reading = 0, amount = reading + 1] = first.cells.flatMap(
    (cell, column) => (cell === "" ? [] : [column]),
  );
  return {
    titles,
    heading: null,
    body: rows.slice(start),
    blocks: [{ reading, amount }],
    unit: "pounds",
    stickUnit: null,
  };
}

function isChartRow({ cells }: TableRow): boolean {
  return (
    cells.filter((cell) =>
      isFigure(cell.replace(/\s*(in|mm|lbs?|gal|")$/i, "")),
    ).length > 1
  );
}

/** Finds where a chart's columns are, below whatever titles the file starts with. */
export function findChartLayout(rows: TableRow[]): ChartLayout {
  const firstRow = rows.findIndex(isChartRow);
  const heading = (firstRow < 0 ? rows : rows.slice(0, firstRow))
    .filter(couldHead)
    .at(-1);
  if (!heading) return layoutWithoutHeading(rows);
  const headingIndex = rows.indexOf(heading);
  const titles = rows.slice(0, headingIndex);
  const columns = readHeading(heading);
  // A column headed only "Weight" could hold kilograms.
  const namesPounds = /\b(pounds?|lbs?)\b/.test(
    headingWords(heading.cells.join(" ")),
  );
  if (columns.unit === "pounds" && !namesPounds)
    checkTitleUnits(titles, ["foreign"]);
  return { titles, heading, body: rows.slice(headingIndex + 1), ...columns };
}
