import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

interface ChoiceListProps<Value extends string> {
  /** Names the group for a screen reader. It is not drawn. */
  label: string;
  options: readonly (Choice<Value> & { hint?: string; icon?: IconName })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string | null;
}

/** Radio rows that are large enough for a gloved thumb. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.row, chosen && styles.chosen]}
          >
            {option.icon && (
              <Icon name={option.icon} tone={chosen ? "link" : "soft"} />
            )}
            <View style={styles.words}>
              <Txt variant="strong">{option.label}</Txt>
              {option.hint ? (
                <Txt variant="small" tone="soft">
                  {option.hint}
                </Txt>
              ) : null}
            </View>
            <Icon
              name={chosen ? "radio-button-on" : "radio-button-off"}
              size={24}
              tone={chosen ? "link" : "edge"}
            />
          </Touchable>
        );
      })}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    list: { gap: space.sm },
    row: {
      minHeight: m.control,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: 14,
      paddingVertical: space.sm,
      borderRadius: m.controlRadius,
      borderWidth: 1,
      borderColor: p.line,
      backgroundColor: p.card,
    },
    chosen: { borderColor: p.brand, backgroundColor: p.tint },
    words: { flex: 1 },
  }),
);
