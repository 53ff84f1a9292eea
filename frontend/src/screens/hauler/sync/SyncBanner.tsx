import { type NavigationProp, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import type { HaulerParams } from "@/navigation/params";
import { useUnsynced } from "./useUnsynced";

export function UnsyncedNotice({
  onPress,
}: {
  onPress?: () => void;
}): ReactElement | null {
  const { label, urgent } = useUnsynced();
  if (!label) return null;
  return (
    <Notice
      title={label}
      tone={urgent ? "alarm" : "warn"}
      icon="cloud-offline-outline"
      onPress={onPress}
    />
  );
}

/** Says what has not reached the office, and opens the Sync queue. */
export function SyncBanner(): ReactElement {
  const navigation = useNavigation<NavigationProp<HaulerParams>>();
  return <UnsyncedNotice onPress={() => navigation.navigate("SyncQueue")} />;
}
