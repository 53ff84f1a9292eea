import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

/** A timestamptz that reads and writes the API's ISO strings. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  // PostgreSQL refuses some offsets that ISO 8601 allows.
  toDriver: (value) => value && new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The condition of a check constraint that holds a column to the names of an enum. */
export function oneOf(column: SQLWrapper, names: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(names.map((name) => `'${name}'`).join(", "))})`;
}

/** `column = any(list)`: one parameter however long the list is. */
export function among(column: SQLWrapper, list: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(list)})`;
}
