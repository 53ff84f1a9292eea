import { chartFault } from "../chart-checks";
import type { ChartPreview } from "../endpoints/master-files";
import { formatNumber } from "../format";
import type { ChartRow } from "../records/masters";
import { MAX_POUNDS, MAX_READING } from "../values";
import { type ChartLayout, findChartLayout } from "./chart-layout";
import {
  decimalMarksOf,
  type MarkMeaning,
  readFraction,
  readNumber,
} from "./chart-numbers";
import {
  filledCells,
  noteOn,
  quoted,
  refuseFile,
  repeatsHeading,
  type Table,
  type TableRow,
} from "./table";

/** A chart row as it is written. */
interface Entry {
  line: number;
  reading: string;
  parts: string;
  amount: string;
}

type NumberColumn = "reading" | "amount";
type ReadRow = ChartRow & { line: number; rounded: boolean };

const unitWords = {
  reading: /(?<=[\d¼-¾⅛-⅞]) ?(in(ch(es)?)?\.?|mm|["”″])$/i,
  pounds: /(?<=\d) ?(lbs?\.?|pounds?)$/i,
  gallons: /(?<=\d) ?(gals?\.?|gallons?)$/i,
};

/** Worked in whole numbers, because floating point puts some halves on the wrong side. */
function poundsInGallons(gallons: number): number {
  return Math.round((Math.round(gallons * 1e6) * 86) / 1e7);
}

/** Parts the rows from the words around them: comments, a heading on each page, and closing remarks. */
function sortOut({ body, heading }: ChartLayout): {
  rows: TableRow[];
  remarks: TableRow[];
} {
  const couldClose = (row: TableRow): boolean => {
    const [first = "", ...others] = filledCells(row);
    return (
      /^total/i.test(first) ||
      (/^\W*\p{L}{3}/u.test(first) && others.length === 0)
    );
  };
  const lastLine = body.filter((row) => !couldClose(row)).at(-1)?.line ?? 0;
  const isRemark = (row: TableRow): boolean =>
    row.line > lastLine ||
    repeatsHeading(row, heading) ||
    /^# /.test(row.cells[0] ?? "");
  return {
    rows: body.filter((row) => !isRemark(row)),
    remarks: body.filter(isRemark),
  };
}

function entriesOf(
  { line, cells }: TableRow,
  { blocks, heading, unit }: ChartLayout,
): Entry[] {
  const stray = cells.find(
    (cell, column) =>
      /^\d/.test(cell) &&
      !heading?.cells[column] &&
      !blocks.some((block) => Object.values(block).includes(column)),
  );
  if (stray) {
    refuseFile(
      `Line ${line} has a number too many, ${quoted(stray)}. Give each column a heading, and put quotes round a number that has a comma in it.`,
    );
  }
  const entries = blocks.map(({ reading, parts = -1, amount }) => ({
    line,
    reading: (cells[reading] ?? "").replace(unitWords.reading, ""),
    parts: cells[parts] ?? "",
    amount: (cells[amount] ?? "").replace(unitWords[unit], ""),
  }));
  // Of several runs side by side, the last is usually shorter.
  const filled = entries.filter(
    ({ reading, parts, amount }) => reading + parts + amount !== "",
  );
  return filled.length > 0 ? filled : entries;
}

/** "1,980" is settled by its own column if that can, and otherwise by the rest of the file. */
function markMeaning(
  entries: Entry[],
  column: NumberColumn,
  delimiter: string,
): MarkMeaning {
  const own = decimalMarksOf(entries.map((entry) => entry[column]));
  const anywhere = decimalMarksOf(
    entries.flatMap(({ reading, amount }) => [reading, amount]),
  );
  const usual = anywhere[0] ?? (delimiter === ";" ? null : ".");
  return (mark) => {
    if (own.length > 1) return null;
    if (own.length === 1) return own[0] === mark ? "decimals" : "thousands";
    // Nobody weighs milk to three places, so an amount that seems to is in doubt.
    if (column === "amount") return usual === mark ? null : "thousands";
    return usual && (usual === mark ? "decimals" : "thousands");
  };
}

function readEntries(
  entries: Entry[],
  unit: ChartLayout["unit"],
  delimiter: string,
): ReadRow[] {
  const meanings = {
    reading: markMeaning(entries, "reading", delimiter),
    amount: markMeaning(entries, "amount", delimiter),
  };

  function numberIn(entry: Entry, column: NumberColumn): number {
    const text = entry[column];
    if (text === "")
      refuseFile(
        `Line ${entry.line} has no ${column === "amount" ? unit : column}.`,
      );
    const { value, error } = readNumber(text, meanings[column]);
    return (
      value ?? refuseFile(`${quoted(text)} on line ${entry.line} ${error}.`)
    );
  }

  return entries.map((entry) => {
    const { line, parts } = entry;
    const reading = parts
      ? (readFraction(`${entry.reading} ${parts.replace(/\/32$/, "")}/32`) ??
        refuseFile(`Line ${line} needs whole inches, and 32nds from 0 to 31.`))
      : (readFraction(entry.reading) ?? numberIn(entry, "reading"));
    if (entry.reading === "")
      refuseFile(`Line ${line} has 32nds but no inches.`);
    const amount = numberIn(entry, "amount");
    const lbs =
      unit === "gallons" ? poundsInGallons(amount) : Math.round(amount);
    if (reading > MAX_READING)
      refuseFile(
        `The reading on line ${line} is over ${formatNumber(MAX_READING)}.`,
      );
    if (lbs > MAX_POUNDS)
      refuseFile(
        `The pounds on line ${line} are over ${formatNumber(MAX_POUNDS)}.`,
      );
    return { line, reading, lbs, rounded: unit === "pounds" && lbs !== amount };
  });
}

/** Reads a tank chart. Every line ends up in the chart, in a note or in the refusal. */
export function readChartFile({ rows: lines, delimiter }: Table): ChartPreview {
  const layout = findChartLayout(lines);
  const { rows, remarks } = sortOut(layout);
  const entries = rows.flatMap((row) => entriesOf(row, layout));
  const sorted = readEntries(entries, layout.unit, delimiter).sort(
    (a, b) => a.reading - b.reading,
  );

  const isRepeat = ({ reading, lbs }: ChartRow, index: number): boolean =>
    reading === sorted[index - 1]?.reading && lbs === sorted[index - 1]?.lbs;
  const chart = sorted.filter((row, index) => !isRepeat(row, index));
  const fault = chartFault(chart);
  if (fault) refuseFile(fault);
  const top = chart.at(-1);
  if (!layout.heading && top && top.reading > top.lbs) {
    refuseFile(
      `The reading on line ${top.line} is larger than its pounds, so the columns may be the other way round. Head them “reading” and “pounds”.`,
    );
  }

  const inFractions = entries.some(
    ({ reading }) => readFraction(reading) !== null,
  );
  return {
    chart: chart.map(({ reading, lbs }) => ({ reading, lbs })),
    stickUnit: inFractions ? "inches32" : layout.stickUnit,
    notes: [
      ...(layout.unit === "gallons"
        ? ["Converted from gallons at 8.6 lb a gallon."]
        : []),
      ...noteOn(
        [...layout.titles, ...remarks],
        "words around the chart, left out.",
      ),
      ...noteOn(
        sorted.filter(isRepeat),
        "the same as another row, counted once.",
      ),
      ...noteOn(
        sorted.filter(({ rounded }) => rounded),
        "rounded to whole pounds.",
      ),
    ],
  };
}
