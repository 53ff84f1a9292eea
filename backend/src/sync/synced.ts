import type { SyncState } from "@milkshed/domain/records/revision";

/** A stored ticket or delivery as the API gives it. What the server holds is synced by definition. */
export function synced<Row>(row: Row): Row & { syncState: SyncState } {
  return { ...row, syncState: "synced" };
}
