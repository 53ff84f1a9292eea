import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { useState, type MouseEvent, type ReactElement } from "react";
import {
  ActivityIndicator,
  Animated,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles, usePalette } from "@/hooks/useTheme";

const knobSize = 56;
/** How much of the track a slide must cover. */
const farEnough = 0.75;

interface ConfirmSliderProps {
  label?: string;
  /** The knob waits at the end until this settles, then springs back. */
  onConfirm: () => unknown;
  busy?: boolean;
  disabled?: boolean;
}

/** For a step that a bump in the cab must not take. A tap does nothing; a slide, Enter, Space or a screen reader confirms. */
export function ConfirmSlider({
  label = "Slide to confirm",
  onConfirm,
  busy,
  disabled,
}: ConfirmSliderProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const { running, run } = useSingleFlight();
  const [travel, setTravel] = useState(knobSize);
  const [position] = useState(() => new Animated.Value(0));
  const working = busy || running;
  const ready = !disabled && !working;

  function springTo(toValue: number): void {
    Animated.spring(position, {
      toValue,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }

  async function confirm(): Promise<void> {
    if (!ready) return;
    springTo(travel);
    void impactAsync(ImpactFeedbackStyle.Medium);
    await run(onConfirm);
    springTo(0);
  }

  const slide = Gesture.Pan()
    .runOnJS(true)
    .enabled(ready)
    .activeOffsetX(space.xs)
    .onUpdate(({ translationX }) =>
      position.setValue(Math.min(Math.max(translationX, 0), travel)),
    )
    .onEnd(({ translationX }, finished) => {
      if (finished && translationX >= travel * farEnough) void confirm();
      else springTo(0);
    });

  // A browser counts no clicks when the keyboard or a screen reader presses a button.
  const clicks: object =
    Platform.OS === "web"
      ? { onClick: ({ detail }: MouseEvent) => detail === 0 && void confirm() }
      : {};
  const fading = position.interpolate({
    inputRange: [0, travel * farEnough],
    outputRange: [1, 0],
    extrapolate: "clamp",
  });

  return (
    // A root of its own lets it work in a sheet, and keeps the gesture library out of the first download.
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={slide}>
        <View
          accessible
          role="button"
          aria-label={label}
          aria-busy={working}
          aria-disabled={disabled}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={() => void confirm()}
          onAccessibilityTap={() => void confirm()}
          {...clicks}
          onLayout={({ nativeEvent }) =>
            setTravel(
              Math.max(
                nativeEvent.layout.width - knobSize - 2 * space.xs,
                knobSize,
              ),
            )
          }
          style={styles.track}
        >
          <Animated.View style={{ opacity: fading }}>
            <Txt
              variant="strong"
              tone={disabled ? "soft" : "ink"}
              align="center"
            >
              {label}
            </Txt>
          </Animated.View>
          <Animated.View
            style={[
              styles.knob,
              disabled && styles.disabledKnob,
              { transform: [{ translateX: position }] },
            ]}
          >
            {working ? (
              <ActivityIndicator aria-hidden color={colors.onBrand} />
            ) : (
              <Icon
                name="chevron-forward"
                size={26}
                tone={disabled ? "soft" : "onBrand"}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    root: { alignSelf: "stretch" },
    track: {
      minHeight: knobSize + 2 * space.xs,
      justifyContent: "center",
      paddingLeft: knobSize + space.lg,
      paddingRight: space.lg,
      borderRadius: radius.round,
      backgroundColor: p.well,
      outlineColor: p.link,
      outlineOffset: 2,
    },
    knob: {
      position: "absolute",
      left: space.xs,
      width: knobSize,
      height: knobSize,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.round,
      backgroundColor: p.brand,
    },
    disabledKnob: { backgroundColor: p.line },
  }),
);
