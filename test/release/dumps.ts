import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { LocalDatabase } from "@/services/localDatabase";

/** pg_dump's comments, psql commands, and session settings that differ between PostgreSQL versions. */
const NON_PORTABLE_LINE = /^(--|\\|SET |SELECT pg_catalog\.set_config|$)/;

/** The schema and rows of a PostgreSQL database, as SQL that the `pg` driver can run. */
export async function dumpPostgres(databaseUrl: string): Promise<string> {
  const { stdout } = await promisify(execFile)("pg_dump", [
    "--column-inserts",
    "--no-owner",
    "--no-privileges",
    "--encoding=UTF8",
    databaseUrl,
  ]);
  const lines = stdout.split("\n");
  return `${lines.filter((line) => !NON_PORTABLE_LINE.test(line)).join("\n")}\n`;
}

async function dumpSqliteRows(database: LocalDatabase, table: string) {
  const columns = await database.query<{ name: string }>(
    "SELECT name FROM pragma_table_info(?)",
    [table],
  );
  const literals = columns.map(({ name }) => `quote(${name})`);
  const rows = await database.query<{ literals: string }>(
    `SELECT concat_ws(', ', ${literals.join()}) AS literals FROM ${table}`,
  );
  return rows.map((row) => `INSERT INTO ${table} VALUES (${row.literals})`);
}

/** The schema, rows, sequence counters and `user_version` of a SQLite database, as SQL. */
export async function dumpSqlite(database: LocalDatabase): Promise<string> {
  const objects = await database.query<Record<string, string>>(
    "SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'",
  );
  const statements: string[] = [];
  for (const { type, name, sql } of objects) {
    statements.push(sql);
    if (type === "table")
      statements.push(...(await dumpSqliteRows(database, name)));
  }
  const [{ user_version }] = await database.query<{ user_version: number }>(
    "PRAGMA user_version",
  );
  statements.push(
    "DELETE FROM sqlite_sequence",
    ...(await dumpSqliteRows(database, "sqlite_sequence")),
    `PRAGMA user_version = ${user_version}`,
  );
  return statements.map((statement) => `${statement};\n`).join("");
}
