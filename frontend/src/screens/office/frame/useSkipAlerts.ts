import { skipReasonLabels } from "@milkshed/domain/stops";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "@/hooks/useRuntime";
import { showToast } from "@/stores/toast";

/** Tells the office at once, on whatever page, that a farm's milk was left behind. */
export function useSkipAlerts(openRoutes: () => void): void {
  const { live } = useRuntime();
  const onPress = useEffectEvent(openRoutes);
  useEffect(
    () =>
      live.on("stop.skipped", ({ haulerName, producerName, reason }) =>
        showToast({
          tone: "warn",
          icon: "play-skip-forward",
          title: `${haulerName} skipped ${producerName}`,
          body: skipReasonLabels[reason],
          onPress: () => onPress(),
        }),
      ),
    [live],
  );
}
