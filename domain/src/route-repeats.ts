import { plusDays } from "./time";

export const MAX_REPEAT_DAYS = 366;

export interface Repeat {
  everyDays: 1 | 2;
  until: string;
}

/** What is wrong with repeating a route of this date up to another, if anything. */
export function checkRepeatUntil(
  date: string,
  { everyDays, until }: Repeat,
): string | null {
  if (until < plusDays(date, everyDays))
    return "Pick a later date, so that the route repeats at least once";
  return until > plusDays(date, MAX_REPEAT_DAYS)
    ? "A route repeats for a year at most"
    : null;
}

/** The later dates on which a route runs again. */
export function repeatDates(
  date: string,
  { everyDays, until }: Repeat,
): string[] {
  const dates: string[] = [];
  for (
    let next = plusDays(date, everyDays);
    next <= until;
    next = plusDays(next, everyDays)
  )
    dates.push(next);
  return dates;
}
