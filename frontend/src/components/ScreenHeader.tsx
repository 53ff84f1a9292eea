import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { LARGE_FONT_SCALE } from "@/constants/typography";

export interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** Shows the back arrow. */
  onBack?: () => void;
  /** A pill or an icon button at the right. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        {eyebrow ? (
          <Txt
            variant="small"
            tone="soft"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {eyebrow}
          </Txt>
        ) : null}
        <Txt variant="title" numberOfLines={2}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt
            variant="small"
            tone="soft"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.gutter,
  },
  // Pulls the arrow, not its larger target, to the gutter.
  back: { marginLeft: -space.md, marginRight: -6 },
  titles: { flex: 1 },
});
