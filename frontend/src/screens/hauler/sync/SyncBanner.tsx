import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useUnsynced } from "./useUnsynced";

export function UnsyncedNotice(notice: {
  body?: string;
  onPress?: () => void;
}): ReactElement | null {
  const { label, urgent } = useUnsynced();
  if (!label) return null;
  return (
    <Notice
      title={label}
      tone={urgent ? "alarm" : "warn"}
      icon="cloud-offline-outline"
      {...notice}
    />
  );
}

/** An UnsyncedNotice that opens the Sync queue. */
export function SyncBanner({ body }: { body?: string }): ReactElement {
  const navigation = useHaulerNavigation();
  return (
    <UnsyncedNotice
      body={body}
      onPress={() => navigation.navigate("SyncQueue")}
    />
  );
}
