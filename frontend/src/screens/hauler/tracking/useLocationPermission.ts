import { useStore } from "zustand";
import { useHauler } from "@/hooks/useHauler";
import type { LocationPermission } from "@/services/location";

/** The location permission, and the open shift that needs it. */
export function useLocationPermission(): {
  permission: LocationPermission;
  shiftId: string | undefined;
} {
  const { tracker, haul } = useHauler();
  return {
    permission: useStore(tracker.store, (state) => state.permission),
    shiftId: useStore(haul, (view) => view.shift?.id),
  };
}
