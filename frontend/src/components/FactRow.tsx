import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useDensity } from "@/hooks/useDensity";

interface FactRowProps {
  label: string;
  value: ReactNode;
  /** No vertical padding, for a Panel that is not divided. */
  flush?: boolean;
}

export function FactRow({ label, value, flush }: FactRowProps): ReactElement {
  const desk = useDensity() === "desk";
  return (
    <View style={[styles.row, !flush && styles.padded]}>
      <Txt
        variant={desk ? "small" : "body"}
        tone={desk ? "soft" : "ink"}
        style={styles.label}
      >
        {label}
      </Txt>
      {typeof value === "string" || typeof value === "number" ? (
        <Txt
          variant={desk ? "label" : "strong"}
          align="right"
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
  padded: { paddingVertical: space.md },
  label: { maxWidth: "60%" },
  value: { flexShrink: 1 },
});
