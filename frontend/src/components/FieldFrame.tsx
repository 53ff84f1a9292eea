import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

/** The space between a field's border and its text. */
export const fieldInset = 14;

/** What every kind of field takes. */
export interface FieldFrameProps {
  label: string;
  /** Leaves the label to screen readers, as for a search box. */
  hideLabel?: boolean;
  error?: string | null;
  /** The red border with no message, where two fields share one. */
  invalid?: boolean;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Stands to the right of the box, such as a scan button. */
  beside?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, box and message around any kind of input. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  invalid,
  hint,
  beside,
  disabled,
  style,
  focused,
  children,
}: FieldFrameProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const wrong = invalid || Boolean(error);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Txt variant="label">{label}</Txt>}
      <View style={styles.line}>
        <View style={[styles.box, disabled && styles.disabled]}>
          {children}
          <View
            style={[
              styles.border,
              focused && styles.focused,
              wrong && styles.wrong,
            ]}
          />
        </View>
        {beside}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Txt variant="small" tone="soft">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    field: { gap: 6 },
    line: { flexDirection: "row", alignItems: "flex-end", gap: space.md },
    box: {
      flex: 1,
      minHeight: m.control,
      flexDirection: "row",
      alignItems: "center",
      borderRadius: m.controlRadius,
      backgroundColor: p.card,
    },
    disabled: { backgroundColor: p.well },
    // Drawn over the box, so that the text stays still when the border thickens.
    border: {
      position: "absolute",
      inset: 0,
      pointerEvents: "none",
      borderRadius: m.controlRadius,
      borderWidth: 1,
      borderColor: p.edge,
    },
    focused: {
      borderWidth: 2,
      borderColor: p.ink,
      boxShadow: `0 0 0 3px ${p.tint}`,
    },
    wrong: { borderWidth: 2, borderColor: p.danger },
  }),
);
