import {
  clockOf,
  dayOf,
  HOUR,
  MINUTE,
  momentAt,
  plusDays,
} from "@milkshed/domain/time";

/** The clock on a plant's scale can run ahead of the phone's. */
const AHEAD = 30 * MINUTE;

/** The last time that the dairy's clocks showed this HH:mm, so 23:50 typed at 00:10 is yesterday's. */
export function lastShowing(
  clock: string,
  now: number,
  timeZone: string,
): string {
  const limit = now + AHEAD;
  const lastDay = dayOf(limit, timeZone);
  const showings = [0, -1, -2]
    .map((days) =>
      Date.parse(momentAt(plusDays(lastDay, days), clock, timeZone)),
    )
    // When the clocks change, an hour shows twice or not at all.
    .flatMap((moment) => [moment - HOUR, moment, moment + HOUR])
    .filter((moment) => moment <= limit && clockOf(moment, timeZone) === clock);
  return new Date(Math.max(...showings)).toISOString();
}
