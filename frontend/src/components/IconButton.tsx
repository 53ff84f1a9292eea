import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { buttonLook, type ButtonVariant } from "@/components/buttonLooks";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import type { ColorName } from "@/constants/palette";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles, usePalette } from "@/hooks/useTheme";

interface IconButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** "plain" and "link" are bare icons. The others are as high as a field, to stand beside one. */
  variant?: ButtonVariant;
  tone?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  disabled = false,
  style,
  ...touchable
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { run } = useSingleFlight();
  const { ink, surface, hover } = buttonLook(usePalette(), variant, disabled);
  const bare = variant === "plain" || variant === "link";
  return (
    <Touchable
      hoverStyle={hover}
      {...touchable}
      aria-label={label}
      disabled={disabled}
      onPress={() => void run(onPress)}
      style={[styles.button, bare && styles.bare, surface, style]}
    >
      <Icon name={icon} size={24} tone={tone ?? ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((_p, m) =>
  StyleSheet.create({
    button: {
      width: m.control,
      height: m.control,
      borderRadius: m.controlRadius,
      alignItems: "center",
      justifyContent: "center",
    },
    bare: { width: m.target, height: m.target },
  }),
);
