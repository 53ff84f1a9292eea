import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useDensity } from "@/hooks/useDensity";
import { useLargeText } from "@/hooks/useLargeText";

interface FactRowProps {
  label: string;
  value: ReactNode;
  /** No vertical padding, for a Panel that is not divided. */
  flush?: boolean;
}

export function FactRow({ label, value, flush }: FactRowProps): ReactElement {
  const desk = useDensity() === "desk";
  const stacked = useLargeText();
  return (
    <View
      style={[stacked ? styles.stack : styles.row, !flush && styles.padded]}
    >
      <Txt
        variant={desk ? "small" : "body"}
        tone={desk ? "soft" : "ink"}
        style={!stacked && styles.label}
      >
        {label}
      </Txt>
      {typeof value === "string" || typeof value === "number" ? (
        <Txt
          variant={desk ? "label" : "strong"}
          align={stacked ? "left" : "right"}
          style={styles.value}
        >
          {value}
        </Txt>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.lg,
  },
  stack: { alignItems: "flex-start" },
  padded: { paddingVertical: space.md },
  label: { maxWidth: "60%" },
  value: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
});
