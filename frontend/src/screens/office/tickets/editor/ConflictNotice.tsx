import { formatLbs, formatTemperature } from "@milkshed/domain/format";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { formatMoment } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useDairy } from "@/hooks/useDairy";

/** What someone else changed while the editor was open. */
export function ConflictNotice({
  opened,
  newer,
}: {
  opened: TicketEntry;
  newer: TicketEntry;
}): ReactElement {
  const { temperatureUnit, timeZone } = useDairy();
  const describe = (entry: TicketEntry): string[] => [
    formatLbs(entry.lbs ?? 0),
    formatTemperature(entry.tempC, temperatureUnit),
    entry.sampleBarcode ? `sample ${entry.sampleBarcode}` : "no sample",
    `the time ${formatMoment(entry.pickedAt, timeZone)}`,
    entry.note ? `the note “${entry.note}”` : "no note",
    entry.tankId === opened.tankId ? "" : "another tank",
    "voided" in entry && entry.voided ? "been voided" : "",
  ];
  const known = describe(opened);
  const changes = describe(newer).filter((fact) => !known.includes(fact));
  return (
    <Notice
      tone="warn"
      icon="git-compare-outline"
      title="Someone else changed this ticket first"
      body={`${changes.length > 0 ? `It now has ${changes.join(", ")}. ` : ""}What you typed is still below. Save it over their version, or cancel to keep theirs.`}
    />
  );
}
