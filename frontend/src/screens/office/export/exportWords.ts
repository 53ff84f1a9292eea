import type { ExportTotals } from "@milkshed/domain/endpoints/exports";
import { plural } from "@milkshed/domain/format";
import type { Period } from "@milkshed/domain/pay-periods";
import { formatDay } from "@milkshed/domain/time";

/** "Jan 1 to Jan 15, 2027", or without its year. */
export function formatPeriod(
  { from, to }: Period,
  style: "short" | "year" = "year",
): string {
  if (from === to) return formatDay(to, style);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? "short" : style)} to ${formatDay(to, style)}`;
}

/** "3 tickets and 1 correction" */
export function describeContents({
  ticketCount,
  correctionCount,
}: ExportTotals): string {
  return [
    ticketCount > 0 && plural(ticketCount, "ticket"),
    correctionCount > 0 && plural(correctionCount, "correction"),
  ]
    .filter(Boolean)
    .join(" and ");
}
