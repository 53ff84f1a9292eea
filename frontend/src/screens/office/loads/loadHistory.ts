import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import type { Dairy } from "@milkshed/domain/records/masters";
import type { HistoryEntry } from "@/components/office/HistoryList";
import { describeChange } from "../tickets/historyWords";

/** What was done to a load, its tickets and its deliveries. Approvals are left to each ticket's own history. */
export function loadHistory(load: LoadDetail, dairy: Dairy): HistoryEntry[] {
  const subjects = new Map([
    ...load.tickets.map(
      ({ id, producerName }) => [id, `Ticket for ${producerName}`] as const,
    ),
    ...load.deliveries.map(
      ({ id, plantName }) => [id, `Delivery to ${plantName}`] as const,
    ),
  ]);
  const changes = load.history
    .filter(({ action }) => action !== "approved")
    .map((change) => {
      const entry = describeChange(change, { ...dairy, names: load.names });
      const subject = subjects.get(change.subjectId);
      return subject
        ? { ...entry, details: [subject, ...entry.details] }
        : entry;
    });
  return [{ title: "Opened", at: load.createdAt, details: [] }, ...changes];
}
