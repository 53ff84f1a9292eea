import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { themedStyles } from "@/hooks/useTheme";

/** A line of keys and what they do, in a window wide enough to suggest a keyboard. */
export function KeyHints({
  hints,
}: {
  hints: readonly { key: string; does: string }[];
}): ReactElement | null {
  const styles = useStyles();
  if (useOfficeLayout().folded) return null;
  return (
    <View style={styles.line}>
      {hints.map(({ key, does }) => (
        <View key={key} style={styles.hint}>
          <Txt variant="tag" tone="soft" align="center" style={styles.key}>
            {key.toUpperCase()}
          </Txt>
          <Txt variant="small" tone="soft">
            {does}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    line: {
      width: "100%",
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      columnGap: space.md,
      marginTop: space.xs,
      marginBottom: -space.sm,
    },
    hint: { flexDirection: "row", alignItems: "center", gap: space.xs },
    key: { minWidth: 20, borderRadius: 5, backgroundColor: p.well },
  }),
);
