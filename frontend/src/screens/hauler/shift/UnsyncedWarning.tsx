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
      body="Your work is saved on this phone. Find a signal before you put it away."
      onPress={() => navigation.navigate("SyncQueue")}
    />
  );
}
