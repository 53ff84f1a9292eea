import {
  refuseFile,
  type Table,
  type TableRow,
} from "@milkshed/domain/files/table";
import { formatNumber } from "@milkshed/domain/format";
import Papa from "papaparse";

/** Well past what any reader takes, so that a huge file is refused before it is split. */
const MAX_LINES = 100_000;

// The comma is last so that it loses a tie, since it also stands inside numbers.
const delimiters = ["\t", ";", "|", ","];

/** The one that leaves the most numbers in cells of their own. Papa's own guess is misled by titles and decimal commas. */
function delimiterOf(text: string): string {
  const scores = delimiters.map(
    (delimiter) =>
      Papa.parse<string[]>(text.slice(0, 20_000), { delimiter })
        .data.filter((cells) => cells.length > 1)
        .flat()
        .filter((cell) => /^-?\d[^\t;|]*$/.test(cell.trim())).length,
  );
  return delimiters[scores.indexOf(Math.max(1, ...scores))] ?? "";
}

/** Splits an uploaded file into cells, keeping the line that each row starts on. */
export function readTable(bytes: Uint8Array): Table {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\0"))
    refuseFile(
      "This is not a CSV file in UTF-8. In your spreadsheet, save it as “CSV UTF-8”.",
    );

  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    preview: MAX_LINES,
  });
  if (meta.truncated)
    refuseFile(
      `This file has over ${formatNumber(MAX_LINES)} lines, which is too many to read.`,
    );

  const rows: TableRow[] = [];
  let line = 1;
  for (const [index, raw] of data.entries()) {
    if (errors.some(({ type, row }) => type === "Quotes" && row === index)) {
      refuseFile(
        `A quotation mark on line ${line} is not closed, or is out of place.`,
      );
    }
    const cells = raw.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== "")) rows.push({ line, cells });
    line += raw.join("").split("\n").length;
  }
  return { delimiter: meta.delimiter, rows };
}
