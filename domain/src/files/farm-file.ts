import * as z from "zod";
import { formatNumber } from "../format";
import { parseCoordinate } from "../coordinates";
import { producerSchema } from "../records/masters";
import { parseWhole } from "../typed-numbers";
import { numberFrom } from "../typed-schema";
import { stickUnits, type StickUnit } from "../units";
import * as value from "../values";
import {
  type FarmColumn,
  farmColumns,
  type FarmHeading,
  findFarmHeading,
} from "./farm-columns";
import {
  headingWords,
  noteOn,
  quoted,
  refuseFile,
  repeatsHeading,
  type Table,
  type TableRow,
} from "./table";

const MAX_IMPORT_LINES = 20_000;

export interface LineProblem {
  line: number;
  message: string;
}

const stickWords: Record<StickUnit, RegExp> = {
  inches32: /^(in|inch(es)?( ?(and )?32(nds)?)?|32(nds)?)$/,
  millimetres: /^(mm|millimet(re|er)s?)$/,
  number: /^(plain )?number$/,
};

/** Spreadsheets keep a code's zeros by writing ="00417" or '00417, and spoil a long one as 1.23E+11. */
function code(bounds: z.ZodString): z.ZodType<string, string> {
  return z
    .string()
    .refine(
      (text) => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
      "A spreadsheet has rounded this code. Format the column as text and type it again",
    )
    .transform((text) => text.replace(/^="(.*)"$|^'(\d+)$/, "$1$2"))
    .pipe(bounds);
}

/** A blank cell is left out, and changes nothing. */
const lineSchema = z
  .object({
    name: value.name,
    lat: numberFrom((text) => parseCoordinate(text, "lat"), value.latitude),
    lng: numberFrom((text) => parseCoordinate(text, "lng"), value.longitude),
    barcode: code(value.barcode),
    tankName: value.name.transform((name) =>
      /^\d+$/.test(name) ? `Tank ${name}` : name,
    ),
    stickUnit: z.preprocess(
      (text: string) =>
        stickUnits.find((unit) => stickWords[unit].test(headingWords(text))) ??
        text,
      z.enum(stickUnits, "Write inches, mm or number"),
    ),
    maxLbs: numberFrom(
      (text) => parseWhole(text.replace(/([.,]00?)?( ?lbs?)?$/i, "")),
      value.weight,
    ),
  })
  .partial()
  .extend({ producerNo: code(producerSchema.shape.producerNo) });

export type FarmLine = z.infer<typeof lineSchema> & { line: number };

export interface FarmFile {
  lines: FarmLine[];
  problems: LineProblem[];
  notes: string[];
}

/** The line, or what is wrong with it. */
function readLine(
  { line, cells }: TableRow,
  heading: FarmHeading,
): FarmLine | string {
  const given: Partial<Record<FarmColumn, string>> = {};
  for (const [index, cell] of cells.entries()) {
    if (cell === "") continue;
    if (!heading.row.cells[index])
      return `${quoted(cell)} is under no heading. Put quotes round a value that has a comma in it.`;
    const column = heading.columns[index];
    if (!column) continue;
    if (cell.includes("\ufffd"))
      return `${quoted(cell)} has a letter that cannot be read. Save the file as “CSV UTF-8”.`;
    given[column] = cell.replace(/\s+/g, " ").normalize();
  }

  if (!given.producerNo) return "The producer number is missing.";
  if (!given.barcode && (given.tankName || given.stickUnit || given.maxLbs))
    return "This tank has no barcode.";
  const { data, error } = lineSchema.safeParse(given);
  if (data) return { ...data, line };
  return error.issues
    .map(({ path, message }) => {
      const column = path[0] as FarmColumn;
      return `${farmColumns[column][0]} is ${quoted(given[column] ?? "")}. ${message}.`;
    })
    .join(" ");
}

/** Reads a file of producers, with one line for each tank. Every line ends up read, in a note or in a problem. */
export function readFarmFile({ rows }: Table): FarmFile {
  const heading = findFarmHeading(rows);
  const at = rows.indexOf(heading.row);
  const below = rows.slice(at + 1);
  if (below.length === 0)
    refuseFile("This file has its headings but no producers.");
  if (below.length > MAX_IMPORT_LINES) {
    refuseFile(
      `A file can hold at most ${formatNumber(MAX_IMPORT_LINES)} lines of producers and tanks. Import this one in parts.`,
    );
  }

  const words = rows.slice(0, at);
  const lines: FarmLine[] = [];
  const problems: LineProblem[] = [];
  for (const row of below) {
    const read = repeatsHeading(row, heading.row)
      ? null
      : readLine(row, heading);
    if (read === null) words.push(row);
    else if (typeof read === "string")
      problems.push({ line: row.line, message: read });
    else lines.push(read);
  }

  const unused = heading.row.cells.filter(
    (cell, index) => cell !== "" && !heading.columns[index],
  );
  const notes = [
    ...noteOn(words, "a title or heading, left out."),
    ...(unused.length > 0
      ? [`Not imported: ${unused.map(quoted).join(", ")}.`]
      : []),
  ];
  return { lines, problems, notes };
}
