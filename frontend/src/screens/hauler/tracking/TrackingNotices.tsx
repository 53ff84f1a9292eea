import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/Notice";
import { useHauler } from "@/hooks/useHauler";
import { isAllowed } from "@/tracking/permission";
import { explainLocation } from "./LocationExplainerSheet";
import { useLocationPermission } from "./useLocationPermission";

export function TrackingNotices(): ReactElement {
  const { tracker } = useHauler();
  const { permission, shiftId } = useLocationPermission();
  const suggestPower = useStore(tracker.store, (state) => state.suggestPower);

  return (
    <>
      {shiftId && !isAllowed(permission) ? (
        <Notice
          tone="warn"
          icon="location-outline"
          title="Dispatch cannot see your truck"
          body="Tickets still save, but with no position, and the office has to check them."
          action={{ label: "Turn on", onPress: explainLocation }}
        />
      ) : null}
      {shiftId && permission === "whileOpen" ? (
        <Notice
          icon="location-outline"
          title="GPS may stop when the app closes"
          body="Allow location all the time to stay on the map."
          action={{ label: "Allow", onPress: explainLocation }}
        />
      ) : null}
      {suggestPower && (
        <Notice
          tone="warn"
          icon="battery-dead-outline"
          title="Connect to vehicle power"
          body="The battery is below 20%, and GPS drains it fast."
          action={{ label: "Got it", onPress: tracker.dismissPowerSuggestion }}
        />
      )}
    </>
  );
}
