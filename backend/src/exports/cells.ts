import { type SQL, sql } from "drizzle-orm";

/** The columns of a ledger row, each with the SQL that fills it. */
export type Cells = Record<string, SQL>;

const formulaStarts = sql.raw(
  [..."=+-@\t\r\n"].map((sign) => sign.charCodeAt(0)).join(", "),
);

/** A user's text, behind an apostrophe if a spreadsheet would take it for a formula. */
export function plainText(text: SQL): SQL {
  return sql`case when ascii(${text}) in (${formulaStarts}) then '''' || ${text} else ${text} end`;
}

export function localDate(moment: SQL, timeZone: string): SQL {
  return sql`to_char(${moment} at time zone ${timeZone}, 'YYYY-MM-DD')`;
}

export function localTime(moment: SQL, timeZone: string): SQL {
  return sql`to_char(${moment} at time zone ${timeZone}, 'HH24:MI:SS')`;
}

/** Tells apart the two passes of the hour that repeats when the clocks go back. */
export function utcTime(moment: SQL): SQL {
  return sql`to_char(${moment} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
}

export function namesOf(cells: Cells): SQL {
  return sql.raw(Object.keys(cells).join(", "));
}

export function selectList(cells: Cells): SQL {
  return sql.join(
    Object.entries(cells).map(
      ([name, cell]) => sql`${cell} as ${sql.raw(name)}`,
    ),
    sql`, `,
  );
}

/** The same columns copied from the ledger row `paid`, but for some changes. */
export function copyOfPaid(cells: Cells, changes: Cells): SQL {
  const copies = Object.keys(cells).map((name): [string, SQL] => [
    name,
    sql.raw(`paid.${name}`),
  ]);
  return selectList({
    ...Object.fromEntries(copies),
    earlier_batch: sql`paid.batch`,
    ...changes,
  });
}

/** Reversals go to whoever was paid, under the names of that day. */
export function reversalOfPaid(cells: Cells, reason: SQL): SQL {
  return copyOfPaid(cells, {
    kind: sql`'reversal'`,
    lbs: sql`-paid.lbs`,
    edit_reason: plainText(reason),
  });
}
