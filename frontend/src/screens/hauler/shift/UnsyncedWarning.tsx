import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useUnsynced } from "../sync/useUnsynced";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function UnsyncedWarning(): ReactElement | null {
  const navigation = useHaulerNavigation();
  const { label, urgent } = useUnsynced();
  if (!label) return null;
  return (
    <Notice
      tone={urgent ? "alarm" : "warn"}
      icon="cloud-offline-outline"
      title={label}
      body="Everything is saved on this phone. Find a signal before you put it away, so that the office gets it."
      onPress={() => navigation.navigate("SyncQueue")}
    />
  );
}
