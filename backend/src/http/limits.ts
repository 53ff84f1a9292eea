const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BYTES = 2 * MEGABYTE;
export const MAX_CSV_BYTES = 5 * MEGABYTE;

/** For each user on each process, or for each IP address on public routes. It stops a runaway client, and no depot's backlog comes near it. */
export const MAX_REQUESTS_PER_MINUTE = 600_000;

/** For each IP address, route and process, on the public routes that hash a secret or send mail. A depot shares one address. */
export const MAX_SIGN_IN_REQUESTS_PER_MINUTE = 1200;

export function megabytes(bytes: number): string {
  return `${bytes / MEGABYTE} MB`;
}
