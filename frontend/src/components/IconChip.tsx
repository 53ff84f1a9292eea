import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { tones, type Tone } from "@/constants/palette";
import { usePalette } from "@/hooks/useTheme";

interface IconChipProps {
  icon?: IconName;
  /** A stop number, truck code or initial, in place of the icon. */
  text?: string | number;
  tone?: Tone;
  size?: number;
}

export const IconChip = memo(function IconChip({
  icon,
  text,
  tone = "brand",
  size = 40,
}: IconChipProps): ReactElement {
  const colors = usePalette();
  const { ink, fill } = tones[tone];
  return (
    <View
      style={[
        styles.chip,
        {
          minWidth: size,
          maxWidth: size * 2,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[fill],
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} tone={ink} />
      ) : (
        <Txt
          variant="strong"
          tone={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Txt>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
  },
});
