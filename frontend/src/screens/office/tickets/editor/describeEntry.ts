import { formatLbs, formatTemperature } from "@milkshed/domain/format";
import type { Dairy } from "@milkshed/domain/records/masters";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { formatMoment } from "@milkshed/domain/time";

/** Describes `entry` for a `ConflictNotice`. Its tank is mentioned only if it differs from `baseTankId`. */
export function describeEntry(
  entry: TicketEntry & { voided?: boolean },
  baseTankId: string,
  { temperatureUnit, timeZone }: Dairy,
): string[] {
  if (entry.voided) return ["been voided"];
  return [
    formatLbs(entry.lbs ?? 0),
    formatTemperature(entry.tempC, temperatureUnit),
    entry.sampleBarcode ? `sample ${entry.sampleBarcode}` : "no sample",
    `the time ${formatMoment(entry.pickedAt, timeZone)}`,
    entry.note ? `the note “${entry.note}”` : "no note",
    ...(entry.tankId === baseTankId ? [] : ["another tank"]),
  ];
}
