import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import { useHauler, useQueue } from "@/hooks/useHauler";
import { useLeaving } from "./settings/useLeaving";
import { MastersProgress } from "./today/MastersProgress";

/** What a new phone shows until the day's routes and farms have come. */
export function FirstPull(): ReactElement {
  const hauler = useHauler();
  const { syncing } = useQueue();
  const { signOut } = useLeaving();
  return (
    <Screen
      title="Setting up"
      subtitle="This happens once on each phone"
      footer={
        <ActionButton variant="link" label="Sign out" onPress={signOut} />
      }
    >
      {syncing ? (
        <LoadingState label="Getting today’s routes and farms" />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warn"
          title="Waiting for the office"
          body="This phone needs a connection once, to get your routes and farms. After that it works with no signal."
          action={{
            label: "Try again",
            icon: "refresh-outline",
            variant: "primary",
            onPress: () => hauler.syncNow(),
          }}
        />
      )}
      <MastersProgress />
    </Screen>
  );
}
