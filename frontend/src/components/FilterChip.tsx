import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Follows the label unless it is zero. */
  count?: number;
  icon?: IconName;
}

export function FilterChip({
  label,
  selected,
  onPress,
  count,
  icon,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? "link" : "soft";
  const state = Platform.OS === "web" ? "aria-pressed" : "aria-selected";
  return (
    <Touchable
      {...{ [state]: selected }}
      onPress={onPress}
      hoverStyle={styles.hovered}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Txt variant="label" tone={ink}>
        {count ? `${label} ${count.toLocaleString("en-US")}` : label}
      </Txt>
    </Touchable>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    chip: {
      minHeight: m.target,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: space.lg,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: p.well,
      backgroundColor: p.well,
    },
    hovered: { backgroundColor: p.tint },
    selected: { backgroundColor: p.tint, borderColor: p.brand },
  }),
);
