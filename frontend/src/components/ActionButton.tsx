import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { buttonLook, type ButtonVariant } from "@/components/buttonLooks";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles, usePalette } from "@/hooks/useTheme";

export interface ActionButtonProps extends Omit<
  TouchableProps,
  "children" | "onPress"
> {
  label: string;
  /** Return a promise and the button stays busy, ignoring taps, until it settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Lower and in smaller type, for secondary actions. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** A button that another part draws for its caller. */
export type Action = Pick<ActionButtonProps, "label" | "onPress" | "icon">;

export function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  busy,
  disabled = false,
  style,
  ...touchable
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const { running, run } = useSingleFlight();
  const { ink, surface, hover } = buttonLook(colors, variant, disabled);
  const working = busy || running;
  const isLink = variant === "link";
  const small = compact || isLink;

  return (
    <Touchable
      {...touchable}
      aria-busy={working}
      disabled={disabled}
      onPress={working ? undefined : () => void run(onPress)}
      hoverStyle={hover}
      style={[
        styles.button,
        small && styles.compact,
        isLink && styles.link,
        surface,
        style,
      ]}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <Txt
        variant={small ? "callout" : "action"}
        tone={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Txt>
    </Touchable>
  );
}

const useStyles = themedStyles((_p, m) =>
  StyleSheet.create({
    button: {
      minHeight: m.control,
      borderRadius: m.controlRadius,
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.sm,
    },
    compact: { minHeight: m.target, paddingHorizontal: 14 },
    link: { paddingHorizontal: space.sm },
    label: { flexShrink: 1 },
  }),
);
