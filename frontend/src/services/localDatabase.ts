export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface LocalDatabase {
  /** Runs statements that take no parameters. */
  exec(statements: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row>(statement: string, values?: readonly SqlValue[]): Promise<Row[]>;
}
