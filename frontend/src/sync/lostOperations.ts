import { reconcileOperations } from "@milkshed/domain/endpoints/recovery";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import { readAcknowledgedIds } from "@/storage/sentLog";
import type { SyncContext } from "./syncContext";

/** One key for each record in `snapshot`. Every operation adds a key or changes one. */
function listRecordKeys(snapshot: Snapshot): string[] {
  const { shifts, loads, tickets, deliveries, stopMarks, held } = snapshot;
  return [
    ...shifts.map((shift) => [shift.id, shift.endedAt, shift.locationAllowed]),
    ...loads.map((load) => [load.id, load.status, load.seals]),
    ...[...tickets, ...deliveries].map(({ version }) => [version]),
    ...stopMarks.map((mark) => [mark.routeId, mark.producerId, mark.at]),
    ...held.map(({ id }) => ["held", id]),
  ].map((fields) => JSON.stringify(fields));
}

/**
 * The ids of acknowledged operations that the server no longer has, as after a restore from backup.
 * The server is asked only when `snapshot` lacks a record state that this phone has stored.
 */
export async function findLostOperations(
  { call, ledger, store }: SyncContext,
  snapshot: Snapshot,
): Promise<string[]> {
  const serverKeys = new Set(listRecordKeys(snapshot));
  const localKeys = listRecordKeys(ledger.books().stored);
  if (localKeys.every((key) => serverKeys.has(key))) return [];

  const ids = await readAcknowledgedIds(store);
  if (ids.length === 0) return [];
  const { missingIds } = await call(reconcileOperations, { body: { ids } });
  return missingIds;
}
