import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/constants/metrics";

/** A scrolling row that extends through the gutter, so that a clipped child signals the overflow. */
export function HorizontalScroll({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { gap: space.sm, paddingHorizontal: space.gutter },
});
