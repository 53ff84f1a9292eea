import pg from "pg";

/** PostgreSQL's own error, out of whatever Drizzle wrapped it in. */
export function postgresError(error: unknown): pg.DatabaseError | null {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? postgresError(error.cause) : null;
}

/** The name of the unique index that refused a write, if one did. */
export function violatedUnique(error: unknown): string | null {
  const cause = postgresError(error);
  return cause?.code === "23505" ? (cause.constraint ?? null) : null;
}
