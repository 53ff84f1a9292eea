import { formatNumber } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StatusPill, type StatusPillProps } from "@/components/StatusPill";
import { Touchable } from "@/components/Touchable";
import { radius } from "@/constants/metrics";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useUnsynced } from "./useUnsynced";

function lookOf({
  count,
  urgent,
  online,
}: ReturnType<typeof useUnsynced>): StatusPillProps {
  if (count > 0)
    return {
      label: `${formatNumber(count)} to sync`,
      tone: urgent ? "danger" : "warn",
      icon: "cloud-upload",
    };
  return online
    ? { label: "All synced", tone: "ok", icon: "cloud-done" }
    : { label: "Offline", tone: "warn", icon: "cloud-offline" };
}

/** The badge with the number of unsynced items. It opens the Sync queue. */
export function SyncPill(): ReactElement {
  const navigation = useHaulerNavigation();
  const look = lookOf(useUnsynced());
  return (
    <Touchable
      aria-label={`Sync queue: ${look.label}`}
      onPress={() => navigation.navigate("SyncQueue")}
      style={styles.target}
    >
      <StatusPill {...look} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: 48,
    justifyContent: "center",
    borderRadius: radius.card,
  },
});
