import {
  useState,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { themedStyles } from "@/hooks/useTheme";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "children"
> {
  onPress?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Added under a mouse pointer, in place of the slight fade. */
  hoverStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of all that can be tapped: a button by default, with pressed, hover and focus looks. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  style,
  hoverStyle,
  ...pressable
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);

  // In a browser, Space presses only a real button unless we see to it.
  const needsSpace =
    Platform.OS === "web" && role !== "button" && role !== "link" && !disabled;
  const keys: object = needsSpace
    ? {
        onKeyDown(event: KeyboardEvent) {
          if (event.key !== " " || event.target !== event.currentTarget) return;
          event.preventDefault();
          onPress?.();
        },
      }
    : {};

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...keys}
      {...pressable}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        hovered && !disabled && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    focusRing: { outlineColor: p.link, outlineOffset: 2 },
    hovered: { opacity: 0.94 },
    pressed: { opacity: 0.7 },
  }),
);
