import { type ReactElement, useEffect, useEffectEvent } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useHauler } from "@/hooks/useHauler";

/**
 * Shown when a ticket or a stop has synced before its producer or tank.
 * Calls `onRetry` on every sync state change, since a masters page may have been stored.
 */
export function MissingFarm({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const hauler = useHauler();
  const retry = useEffectEvent(onRetry);

  useEffect(() => {
    const unsubscribeHaul = hauler.haul.subscribe(() => retry());
    const unsubscribeQueue = hauler.queue.subscribe(() => retry());
    // Covers a page stored between the caller's read and these subscriptions.
    retry();
    return () => {
      unsubscribeHaul();
      unsubscribeQueue();
    };
  }, [hauler]);

  return (
    <EmptyState
      tone="info"
      icon="cloud-download-outline"
      title="This farm isn’t on the phone yet"
      body="It needs a signal once. The ticket opens by itself when the farm has arrived."
      action={{
        icon: "refresh",
        label: "Check again",
        onPress: () => hauler.syncNow(),
      }}
    />
  );
}
