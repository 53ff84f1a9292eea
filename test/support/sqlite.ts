import sqlite from "node-sqlite3-wasm";
import type { LocalDatabase } from "@/services/localDatabase";

/**
 * A real SQLite database for Node: a file, or by default in memory.
 * With `fsync` false a commit is faster, and survives a closed connection but not a power cut.
 */
export function openSqlite(
  path = ":memory:",
  { fsync = true } = {},
): LocalDatabase & { close(): void } {
  const database = new sqlite.Database(path);
  // This driver's file lock is a directory, which is too slow to create for each statement.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    async exec(statements) {
      database.exec(statements);
      if (!fsync && !database.inTransaction)
        database.exec("PRAGMA synchronous = OFF");
    },
    query: async (statement, values = []) =>
      database.all(statement, [...values]) as never,
    close() {
      if (database.isOpen) database.close();
    },
  };
}
