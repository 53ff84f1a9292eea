import { memo, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "@/components/Icon";
import { IconChip } from "@/components/IconChip";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { tones, type Tone } from "@/constants/palette";
import { usePalette } from "@/hooks/useTheme";

interface StatTileProps {
  value: string | number;
  label: string;
  tone?: Tone;
  /** With an icon the tile is the portal's white card; without, the phone's tinted one. */
  icon?: IconName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One figure. Tiles in a row share its width equally. */
export const StatTile = memo(function StatTile({
  value,
  label,
  tone = "brand",
  icon,
  onPress,
  style,
}: StatTileProps): ReactElement {
  const colors = usePalette();
  const { ink, fill } = tones[tone];

  return icon ? (
    <Panel onPress={onPress} style={[styles.card, style]}>
      <IconChip icon={icon} tone={tone} />
      <View style={styles.words}>
        <Txt variant="stat">{value}</Txt>
        <Txt variant="small" tone="soft">
          {label}
        </Txt>
      </View>
    </Panel>
  ) : (
    <Panel
      onPress={onPress}
      style={[styles.tinted, { backgroundColor: colors[fill] }, style]}
    >
      <Txt
        variant="stat"
        tone={ink}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Txt>
      <Txt
        variant="label"
        tone={ink}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Txt>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: "row", alignItems: "center" },
  words: { flex: 1 },
  tinted: {
    flex: 1,
    gap: 0,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    boxShadow: "none",
  },
});
