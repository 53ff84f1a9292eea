import type { BoardLoad } from "@milkshed/domain/endpoints/loads";
import { type LoadFlag, loadFlagLabels } from "@milkshed/domain/load-flags";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StatusPill } from "@/components/StatusPill";
import { space } from "@/constants/metrics";
import type { StatusLook } from "@/constants/statuses";

const looks: Record<LoadFlag, Omit<StatusLook, "label">> = {
  variance: { tone: "danger", icon: "scale" },
  held: { tone: "danger", icon: "hand-left" },
  cancelled_milk: { tone: "danger", icon: "close-circle" },
  abandoned: { tone: "warn", icon: "phone-portrait" },
  wont_fit: { tone: "warn", icon: "water" },
  milk_refused: { tone: "warn", icon: "thermometer" },
  flagged_tickets: { tone: "warn", icon: "flag" },
};

/** A load's gravest flag, and how many more it has. */
export function LoadFlagPills({
  flags: [gravest, ...others],
}: Pick<BoardLoad, "flags">): ReactElement | null {
  if (!gravest) return null;
  return (
    <View style={styles.row}>
      <StatusPill label={loadFlagLabels[gravest]} {...looks[gravest]} />
      {others.length > 0 && (
        <StatusPill label={`+${others.length}`} tone="warn" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs },
});
