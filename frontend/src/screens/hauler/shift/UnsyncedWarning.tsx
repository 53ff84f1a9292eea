import { plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useQueue } from "@/hooks/useHauler";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function UnsyncedWarning(): ReactElement | null {
  const navigation = useHaulerNavigation();
  const { items } = useQueue();
  if (items.length === 0) return null;
  return (
    <Notice
      tone="warn"
      icon="cloud-offline-outline"
      title={`${plural(items.length, "item")} not synced`}
      body="All is saved on this phone. Find a signal before you put it away, so that the office gets it."
      onPress={() => navigation.navigate("SyncQueue")}
    />
  );
}
