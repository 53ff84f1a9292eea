import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

const corners = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** The corner brackets and the hint that lie over the camera's picture. */
export function ScanFrame({ hint }: { hint: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        {corners.map((corner, turn) => (
          <View
            key={turn}
            style={[
              styles.bracket,
              corner,
              { transform: [{ rotate: `${turn * 90}deg` }] },
            ]}
          />
        ))}
      </View>
      <View style={styles.hint}>
        <Txt variant="callout" align="center">
          {hint}
        </Txt>
      </View>
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    overlay: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: space.xl,
      padding: space.xl,
      pointerEvents: "none",
    },
    frame: {
      width: "100%",
      maxWidth: 340,
      height: 220,
      minHeight: 80,
      flexShrink: 1,
    },
    bracket: {
      position: "absolute",
      width: 40,
      height: 40,
      borderTopWidth: 5,
      borderLeftWidth: 5,
      borderTopLeftRadius: radius.card,
      borderColor: p.brand,
    },
    hint: {
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.card,
      backgroundColor: p.page,
    },
  }),
);
