import type { TicketEntry } from "@milkshed/domain/records/ticket";

export function isSameEntry(a: TicketEntry, b: TicketEntry): boolean {
  const fields = [
    "tankId",
    "chartId",
    "reading",
    "endReading",
    "tempC",
    "sampleBarcode",
    "note",
  ] as const;
  return (
    Date.parse(a.pickedAt) === Date.parse(b.pickedAt) &&
    fields.every((field) => (a[field] ?? null) === (b[field] ?? null))
  );
}
