import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Txt, type TxtProps } from "@/components/Txt";

/** The upper-case heading of a section. */
export const Caption = memo(function Caption({
  style,
  ...text
}: TxtProps): ReactElement {
  return (
    <Txt
      role="heading"
      aria-level={2}
      variant="tag"
      tone="soft"
      {...text}
      style={[styles.caption, style]}
    />
  );
});

const styles = StyleSheet.create({
  caption: { textTransform: "uppercase", letterSpacing: 0.6 },
});
