import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";

/** The red line under a field, or under a group of them. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.line}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Txt variant="label" tone="danger" style={styles.words}>
        {message}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  words: { flex: 1 },
});
