export const MINUTE = 60;
export const DAY = 24 * 60 * MINUTE;

export const ACCESS_TOKEN_SECONDS = 15 * MINUTE;
/** A session ends after this long without a refresh. */
export const SESSION_SECONDS = 90 * DAY;
export const INVITATION_DAYS = 7;

export function secondsAfter(instant: string, seconds: number): string {
  return new Date(Date.parse(instant) + seconds * 1000).toISOString();
}
