import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Action } from "@/components/ActionButton";
import { Icon, toneIcons, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { tones, type Tone } from "@/constants/palette";
import { useLargeText } from "@/hooks/useLargeText";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { usePalette } from "@/hooks/useTheme";

interface NoticeProps {
  title: string;
  body?: string;
  /** "alarm" is the solid red banner. */
  tone?: Tone;
  icon?: IconName;
  /** A short text button at the end. */
  action?: Action;
  /** Makes the whole notice a button with a chevron, in place of an action. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  title,
  body,
  tone = "info",
  icon,
  action,
  onPress,
  style,
}: NoticeProps): ReactElement {
  const colors = usePalette();
  const { run } = useSingleFlight();
  const { ink, fill } = tones[tone];
  const look = [styles.notice, { backgroundColor: colors[fill] }];
  const stacked = useLargeText();
  const actionButton = action && !onPress && (
    <Touchable
      onPress={() => void run(action.onPress)}
      style={[styles.action, !stacked && styles.inlineAction]}
    >
      <Txt
        variant="callout"
        tone={ink}
        align={stacked ? "left" : "right"}
        style={styles.actionLabel}
      >
        {action.label}
      </Txt>
    </Touchable>
  );
  const message = (
    <>
      <Icon name={icon ?? toneIcons[tone]} tone={ink} />
      <View style={styles.words}>
        <Txt variant="callout" tone={ink}>
          {title}
        </Txt>
        {body ? (
          <Txt variant="small" tone={ink}>
            {body}
          </Txt>
        ) : null}
        {stacked && actionButton}
      </View>
    </>
  );

  return (
    <View
      role={tone === "danger" || tone === "alarm" ? "alert" : "status"}
      aria-live="polite"
      style={style}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={look}>
          {message}
          <Icon name="chevron-forward" size={20} tone={ink} />
        </Touchable>
      ) : (
        <View style={look}>
          {message}
          {!stacked && actionButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  action: {
    minHeight: 48,
    minWidth: 48,
    justifyContent: "center",
  },
  inlineAction: { maxWidth: "35%" },
  actionLabel: { textDecorationLine: "underline" },
});
