import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

interface CheckBoxProps {
  label: string;
  /** Leaves the label to screen readers, as in a table row. */
  hideLabel?: boolean;
  checked: boolean | "mixed";
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** -1 where something else takes its keys, as a table does. */
  tabIndex?: 0 | -1;
}

export function CheckBox({
  label,
  hideLabel,
  checked,
  onChange,
  disabled,
  tabIndex,
}: CheckBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      tabIndex={tabIndex}
      onPress={() => onChange(checked !== true)}
      style={[
        styles.row,
        hideLabel && styles.alone,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && (
          <Icon
            name={checked === "mixed" ? "remove" : "checkmark-sharp"}
            size={16}
            tone="card"
          />
        )}
      </View>
      {!hideLabel && <Txt style={styles.label}>{label}</Txt>}
    </Touchable>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    row: {
      minHeight: m.target,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
    },
    alone: { width: m.target, justifyContent: "center" },
    disabled: { opacity: 0.45 },
    box: {
      width: m.target / 2,
      height: m.target / 2,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 5,
      borderWidth: 1.5,
      borderColor: p.soft,
    },
    checked: { backgroundColor: p.link, borderColor: p.link },
    label: { flexShrink: 1 },
  }),
);
