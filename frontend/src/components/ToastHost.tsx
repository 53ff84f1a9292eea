import { useEffect, useId, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Entrance } from "@/components/Entrance";
import { toneIcons } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { IconChip } from "@/components/IconChip";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";
import {
  addToastHost,
  dismissToast,
  useToast,
  type Toast,
} from "@/stores/toast";

/** Draws what `showToast` was given. The app mounts one after its navigator, and each dialog has its own. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  const toast = useToast((state) =>
    state.hosts.at(-1) === id ? state.toast : null,
  );

  useEffect(() => addToastHost(id), [id]);

  useEffect(() => {
    if (toast)
      AccessibilityInfo.announceForAccessibility(
        `${toast.title}. ${toast.body ?? ""}`,
      );
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: top + space.md }]}>
      {toast && <ToastCard {...toast} />}
    </View>
  );
}

function ToastCard({
  title,
  body,
  tone = "ok",
  icon,
  onPress,
}: Toast): ReactElement {
  const styles = useStyles();
  const message = (
    <>
      <IconChip icon={icon ?? toneIcons[tone]} tone={tone} />
      <View style={styles.words}>
        <Txt variant="strong">{title}</Txt>
        {body ? (
          <Txt variant="small" tone="soft" numberOfLines={3}>
            {body}
          </Txt>
        ) : null}
      </View>
    </>
  );

  // A toast that only informs lets taps through to the header that it covers.
  if (!onPress) {
    return (
      <Entrance from={-space.xxl} style={[styles.toast, styles.passive]}>
        <View style={styles.message}>{message}</View>
      </Entrance>
    );
  }

  return (
    <Entrance from={-space.xxl} style={styles.toast}>
      <Touchable
        style={styles.message}
        onPress={() => {
          dismissToast();
          onPress();
        }}
      >
        {message}
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss"
        tone="soft"
        onPress={dismissToast}
      />
    </Entrance>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    host: {
      position: "absolute",
      left: space.md,
      right: space.md,
      zIndex: 1,
      alignItems: "center",
      pointerEvents: "box-none",
    },
    toast: {
      width: "100%",
      maxWidth: 440,
      flexDirection: "row",
      alignItems: "center",
      paddingRight: space.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: p.line,
      backgroundColor: p.card,
      boxShadow: `0 8px 28px ${p.shadowDeep}`,
    },
    passive: { pointerEvents: "none" },
    message: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.md,
    },
    words: { flex: 1 },
  }),
);
