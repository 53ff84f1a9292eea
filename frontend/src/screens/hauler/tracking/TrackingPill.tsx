import type { ReactElement } from "react";
import { StatusPill } from "@/components/StatusPill";
import { isAllowed } from "@/tracking/permission";
import { useLocationPermission } from "./useLocationPermission";

/** Whether dispatch can see the truck. Off shift there is nothing to say. */
export function TrackingPill(): ReactElement | null {
  const { permission, shiftId } = useLocationPermission();
  if (!shiftId) return null;
  return isAllowed(permission) ? (
    <StatusPill label="GPS on" tone="ok" icon="navigate-outline" />
  ) : (
    <StatusPill label="Location off" tone="danger" icon="warning-outline" />
  );
}
