import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { tones, type Tone } from "@/constants/palette";
import { usePalette } from "@/hooks/useTheme";

export interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const StatusPill = memo(function StatusPill({
  label,
  tone = "neutral",
  icon,
}: StatusPillProps): ReactElement {
  const colors = usePalette();
  const { ink, fill } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={14} tone={ink} />}
        <Txt
          variant="tag"
          tone={ink}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Txt>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the pill as small as its words, whether its parent is a row or a column.
  hug: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
