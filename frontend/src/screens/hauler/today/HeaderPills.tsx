import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/metrics";
import { SyncPill } from "../sync/SyncPill";
import { TrackingPill } from "../tracking/TrackingPill";

export function HeaderPills(): ReactElement {
  return (
    <View style={styles.pills}>
      <TrackingPill />
      <View style={styles.close}>
        <SyncPill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: "flex-end" },
  // Spaces the pill, not its larger target.
  close: { marginVertical: -space.sm },
});
