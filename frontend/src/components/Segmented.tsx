import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Choice } from "@/components/ChoiceList";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

interface SegmentedProps<Value extends string> {
  /** Names the group for a screen reader. It is not drawn. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Two to four short choices side by side. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Txt
              variant="callout"
              tone={chosen ? "onBrand" : "soft"}
              align="center"
            >
              {option.label}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: (m.control - m.target) / 2,
      borderRadius: m.controlRadius,
      backgroundColor: p.well,
    },
    segment: {
      flexGrow: 1,
      minWidth: m.control,
      minHeight: m.target,
      justifyContent: "center",
      paddingHorizontal: space.md,
      borderRadius: m.controlRadius - 3,
    },
    chosen: { backgroundColor: p.brand },
  }),
);
