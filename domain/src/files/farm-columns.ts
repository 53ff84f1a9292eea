import { headingWords, quoted, refuseFile, type TableRow } from "./table";

/** The columns of a producers file: each one's heading in the template, and the others that offices give it. */
export const farmColumns = {
  producerNo: [
    "Producer number",
    /^((producer|farm|patron|member) ?(no|nr|num|number|id|code)|no|number)$/,
  ],
  name: ["Name", /^((producer|farm|patron|member) ?(name)?|name)$/],
  lat: ["Latitude", /^(gps )?lat(itude)?( deg(rees)?)?$/],
  lng: ["Longitude", /^(gps )?(lng|lon|long|longitude)( deg(rees)?)?$/],
  barcode: ["Tank barcode", /^((tank ?)?bar ?code|tank (code|label))$/],
  tankName: ["Tank name", /^tank ?(name)?$/],
  stickUnit: ["Stick unit", /^(stick ?(units?)?|units?)$/],
  maxLbs: [
    "Capacity lbs",
    /^((tank )?capacity ?(lbs?|pounds)?|max ?(lbs|pounds))$/,
  ],
} as const;

export type FarmColumn = keyof typeof farmColumns;

const columnNames = Object.keys(farmColumns) as FarmColumn[];

export const farmTemplate = `${columnNames.map((name) => farmColumns[name][0]).join(",")}\r\n`;

export interface FarmHeading {
  row: TableRow;
  /** What each of the file's columns holds. */
  columns: (FarmColumn | undefined)[];
}

function columnOf(cell: string): FarmColumn | undefined {
  const words = headingWords(cell);
  return columnNames.find((name) => farmColumns[name][1].test(words));
}

/** A title longer than this is not a title. */
const HEADING_WITHIN = 50;

export function findFarmHeading(rows: TableRow[]): FarmHeading {
  const row =
    rows
      .slice(0, HEADING_WITHIN)
      .find(({ cells }) => cells.filter(columnOf).length > 1) ??
    refuseFile(
      "No line of this file has the headings of the template, such as “Producer number” and “Name”.",
    );
  const columns = row.cells.map(columnOf);
  if (!columns.includes("producerNo"))
    refuseFile(`Line ${row.line} has no “Producer number” heading.`);

  for (const name of columnNames) {
    const rivals = row.cells.filter(
      (_cell, column) => columns[column] === name,
    );
    if (rivals.length > 1) {
      refuseFile(
        `Line ${row.line}: ${rivals.slice(0, 2).map(quoted).join(" and ")} could each be the ${farmColumns[name][0].toLowerCase()}. Rename one.`,
      );
    }
  }
  return { row, columns };
}
