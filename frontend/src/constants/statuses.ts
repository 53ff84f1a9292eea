import type { LoadStatus } from "@milkshed/domain/records/load";
import type { RouteStatus } from "@milkshed/domain/records/masters";
import type { SyncState } from "@milkshed/domain/records/revision";
import type { StopStatus } from "@milkshed/domain/stops";
import type { IconName } from "@/components/Icon";
import type { Tone } from "./palette";

/** How the phone and the portal both name a status. It spreads into a StatusPill. */
export interface StatusLook {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const loadLooks: Record<LoadStatus, StatusLook> = {
  open: { label: "Open", tone: "info" },
  delivering: { label: "Delivering", tone: "brand" },
  closed: { label: "Closed", tone: "ok" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

export const routeLooks: Record<RouteStatus, StatusLook> = {
  planned: { label: "Planned", tone: "neutral" },
  active: { label: "Active", tone: "info" },
  done: { label: "Done", tone: "ok" },
};

export const stopLooks: Record<StopStatus, StatusLook> = {
  pending: { label: "Pending", tone: "warn" },
  picked_up: { label: "Picked up", tone: "ok" },
  skipped: { label: "Skipped", tone: "neutral" },
};

export const syncLooks: Record<SyncState, StatusLook> = {
  pending: { label: "On phone", tone: "warn", icon: "time" },
  synced: { label: "Synced", tone: "ok", icon: "cloud-done" },
  error: { label: "Refused", tone: "danger", icon: "alert-circle" },
};
