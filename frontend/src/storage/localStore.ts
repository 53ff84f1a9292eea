import type { LocalDatabase, SqlValue } from "@/services/localDatabase";
import { createTurns } from "./turns";

/** Runs statements: the store itself, or one transaction on it. */
export type Sql = Pick<LocalDatabase, "query">;

export interface LocalStore extends Sql {
  /** Commits all of the work or none of it. Inside, use `tx`: the store itself waits for the commit. */
  transaction<Result>(
    work: (tx: LocalDatabase) => Promise<Result>,
  ): Promise<Result>;
}

/**
 * Gives the one connection to one caller at a time. Otherwise a statement from the location task
 * would join a ticket's open transaction, and share its rollback.
 */
export function createLocalStore(database: LocalDatabase): LocalStore {
  const inTurn = createTurns();
  return {
    query: (statement, values) =>
      inTurn(() => database.query(statement, values)),
    transaction: (work) =>
      inTurn(async () => {
        try {
          await database.exec("BEGIN IMMEDIATE");
          const result = await work(database);
          await database.exec("COMMIT");
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has rolled back already.
          await database.exec("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Runs a query whose one column, `record`, is JSON that this app wrote. */
export async function queryRecords<Stored>(
  sql: Sql,
  ...statement: Parameters<Sql["query"]>
): Promise<Stored[]> {
  const rows = await sql.query<{ record: string }>(...statement);
  return rows.map(({ record }): Stored => JSON.parse(record));
}

/** Matches any of a list, which is passed as one JSON parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

// Keeps a statement well under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

/** Runs an INSERT or REPLACE, given up to its VALUES, for many rows at a time. */
export async function writeRows(
  sql: Sql,
  statement: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const some = rows.slice(start, start + ROWS_PER_STATEMENT);
    const marks = some.map((row) => `(${row.map(() => "?").join()})`);
    await sql.query(`${statement} VALUES ${marks.join()}`, some.flat());
  }
}
