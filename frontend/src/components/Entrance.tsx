import { useEffect, useState, type ReactElement } from "react";
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type ViewProps,
} from "react-native";

interface EntranceProps extends ViewProps {
  /** How far below its place the view starts. Negative is above. */
  from: number;
}

/** Slides into place once, unless the device asks for less motion. */
export function Entrance({
  from,
  style,
  ...view
}: EntranceProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(from));

  useEffect(() => {
    async function slide(): Promise<void> {
      const still = await AccessibilityInfo.isReduceMotionEnabled();
      Animated.timing(translateY, {
        toValue: 0,
        duration: still ? 0 : 180,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start();
    }
    void slide();
  }, [translateY]);

  return (
    <Animated.View {...view} style={[style, { transform: [{ translateY }] }]} />
  );
}
