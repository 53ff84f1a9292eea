import { DAY, MINUTE } from "@milkshed/domain/time";

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;
/** A session ends after this long without a refresh. */
export const SESSION_LIFE = 90 * DAY;
export const INVITATION_DAYS = 7;

export function later(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
