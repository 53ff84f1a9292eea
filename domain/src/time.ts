import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

/** Dates and times in the dairy's zone, whatever the zone of the server or the device. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Moment = string | number | Date;

const styles = {
  digits: { year: "numeric", month: "2-digit", day: "2-digit" },
  clock: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  time: { hour: "numeric", minute: "2-digit" },
  short: { month: "short", day: "numeric" },
  year: { month: "short", day: "numeric", year: "numeric" },
  long: { weekday: "long", month: "long", day: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function write(
  moment: Moment,
  timeZone: string,
  style: keyof typeof styles,
): string {
  const key = style + timeZone;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat("en-US", { ...styles[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(moment)).replace("\u202f", " ");
}

/** The calendar date of a moment, as yyyy-MM-dd. */
export function dayOf(moment: Moment, timeZone: string): string {
  const [month, date, year] = write(moment, timeZone, "digits").split("/");
  return `${year}-${month}-${date}`;
}

/** The wall-clock time of a moment, as HH:mm. */
export function clockOf(moment: Moment, timeZone: string): string {
  return write(moment, timeZone, "clock");
}

/** The moment at which the dairy's clocks show this date and HH:mm. */
export function momentAt(day: string, clock: string, timeZone: string): string {
  return fromZonedTime(`${day}T${clock}:00`, timeZone).toISOString();
}

export function plusDays(day: string, days: number): string {
  return lightFormat(addDays(parseISO(day), days), "yyyy-MM-dd");
}

/** The moments that bound a run of dates: `start` is inside it and `end` just past it. */
export function spanOf(
  from: string,
  to: string,
  timeZone: string,
): { start: string; end: string } {
  return {
    start: momentAt(from, "00:00", timeZone),
    end: momentAt(plusDays(to, 1), "00:00", timeZone),
  };
}

/** "5:04 AM" */
export function formatTime(moment: Moment, timeZone: string): string {
  return write(moment, timeZone, "time");
}

/** "Jan 7", "Jan 7, 2027" or "Thursday, January 7" */
export function formatDay(
  day: string,
  style: "short" | "year" | "long" = "short",
): string {
  return write(`${day}T12:00:00Z`, "UTC", style);
}

/** "Jan 7, 5:04 AM" */
export function formatMoment(moment: Moment, timeZone: string): string {
  return `${write(moment, timeZone, "short")}, ${formatTime(moment, timeZone)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Jan 5" */
export function formatNearDay(day: string, today: string): string {
  if (day === today) return "Today";
  if (day === plusDays(today, -1)) return "Yesterday";
  return day === plusDays(today, 1) ? "Tomorrow" : formatDay(day);
}

/** "12 s", "34 min", "3 h 5 min" or "2 days" */
export function formatDuration(milliseconds: number): string {
  const span = Math.max(0, milliseconds);
  if (span < MINUTE) return `${Math.floor(span / SECOND)} s`;
  if (span >= 2 * DAY) return `${Math.floor(span / DAY)} days`;
  const hours = Math.floor(span / HOUR);
  const minutes = Math.floor((span % HOUR) / MINUTE);
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(" ");
}
