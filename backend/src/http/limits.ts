const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BYTES = 2 * MEGABYTE;
export const MAX_CSV_BYTES = 5 * MEGABYTE;

/** For each user on each process. It stops a runaway client, and no depot's backlog comes near it. */
export const MAX_REQUESTS_PER_MINUTE = 600_000;

export function megabytes(bytes: number): string {
  return `${bytes / MEGABYTE} MB`;
}
