import { useEffect } from "react";
import { useHauler } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";

/** Tells of a route change as it arrives, on whichever screen the hauler is. */
export function useRouteAlerts(): void {
  const { haul } = useHauler();
  useEffect(
    () =>
      haul.subscribe(({ notices }, before) => {
        const fresh = notices.filter(
          ({ id }) => !before.notices.some((seen) => seen.id === id),
        );
        if (fresh.length === 0) return;
        showToast({
          tone: "info",
          icon: "trail-sign-outline",
          title: "Route changed",
          body: fresh.map(({ text }) => text).join("\n"),
        });
      }),
    [haul],
  );
}
