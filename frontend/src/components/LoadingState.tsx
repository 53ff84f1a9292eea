import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { usePalette } from "@/hooks/useTheme";

export function LoadingState({
  label = "Loading…",
}: {
  label?: string;
}): ReactElement {
  const colors = usePalette();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <Txt variant="small" tone="soft" align="center">
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xxl,
  },
});
