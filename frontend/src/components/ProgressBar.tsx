import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/metrics";
import type { ColorName } from "@/constants/palette";
import { themedStyles, usePalette } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  /** The value of a full bar. */
  total: number;
  /** Drawn left to right, in coral unless they name a colour. */
  segments: readonly { value: number; tone?: ColorName }[];
}

export function ProgressBar({
  label,
  total,
  segments,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const drawn = segments.filter(({ value }) => value > 0);
  const filled = drawn.reduce((sum, { value }) => sum + value, 0);
  const whole = Math.max(total, filled) || 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((filled / whole) * 100)}
      style={styles.track}
    >
      {drawn.map(({ value, tone = "brand" }, index) => (
        <View
          key={index}
          style={{
            width: `${(value / whole) * 100}%`,
            backgroundColor: colors[tone],
          }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    track: {
      height: 10,
      flexDirection: "row",
      gap: 2,
      overflow: "hidden",
      borderRadius: radius.round,
      backgroundColor: p.well,
    },
  }),
);
