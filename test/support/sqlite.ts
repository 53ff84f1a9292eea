import sqlite from "node-sqlite3-wasm";
import type { LocalDatabase } from "@/services/localDatabase";

/** A real SQLite database for Node: a file, or by default in memory. */
export function openSqlite(
  path = ":memory:",
): LocalDatabase & { close(): void } {
  const database = new sqlite.Database(path);
  return {
    exec: async (statements) => database.exec(statements),
    query: async (statement, values = []) =>
      database.all(statement, [...values]) as never,
    close() {
      if (database.isOpen) database.close();
    },
  };
}
