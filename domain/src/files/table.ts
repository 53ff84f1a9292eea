import { formatNumber } from "../format";
import { Refusal } from "../refusals";

/** A row of a CSV file that is not blank, with its cells trimmed. */
export interface TableRow {
  line: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  rows: TableRow[];
}

export function refuseFile(message: string): never {
  throw new Refusal("bad_file", { message });
}

export function filledCells({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell !== "");
}

/** A heading as lower-case words: "Producer_No." and "producerNo" are both "producer no". */
export function headingWords(cell: string): string {
  return cell
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/#/g, " no ")
    .replace(/[^a-z\d]+/g, " ")
    .trim();
}

export function repeatsHeading(
  row: TableRow,
  heading: TableRow | null,
): boolean {
  return (
    heading !== null &&
    row.cells.every((cell, column) => cell === (heading.cells[column] ?? ""))
  );
}

/** A cell as a message shows it. */
export function quoted(cell: string): string {
  return `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;
}

/** "Line 3", "Lines 3 and 4" or "Lines 1, 2, 3, 4, 5 and 20 more". */
function nameLines(rows: readonly { line: number }[]): string {
  const parts = rows.slice(0, 5).map(({ line }) => String(line));
  if (rows.length > parts.length)
    parts.push(`${formatNumber(rows.length - parts.length)} more`);
  const last = parts.pop();
  return parts.length > 0
    ? `Lines ${parts.join(", ")} and ${last}`
    : `Line ${last}`;
}

/** A note about some lines, or none when there are no such lines. */
export function noteOn(
  rows: readonly { line: number }[],
  remark: string,
): string[] {
  return rows.length > 0 ? [`${nameLines(rows)}: ${remark}`] : [];
}
