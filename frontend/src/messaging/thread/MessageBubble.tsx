import { type Side, sideOf } from "@milkshed/domain/threads";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { themedStyles } from "@/hooks/useTheme";
import { useUser } from "@/hooks/useUser";
import type { ThreadMessage } from "@/runtime/haulerRuntime";

const stateWords = { sending: "Sending", sent: "Sent", read: "Read" };

interface MessageBubbleProps {
  message: ThreadMessage;
  /** The reader's side of the thread, which is drawn at the right. */
  side: Side;
  ref?: Ref<View>;
}

export function MessageBubble({
  message,
  side,
  ref,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const { timeZone } = useDairy();
  const ours = sideOf(message) === side;
  const details = [
    sideOf(message) === "office" &&
      message.senderId !== user.id &&
      message.senderName,
    message.state !== "sending" && formatTime(message.sentAt, timeZone),
    ours && stateWords[message.state],
  ];

  return (
    <View
      ref={ref}
      accessible
      role="article"
      style={[styles.message, ours && styles.ours]}
    >
      <View
        style={[styles.bubble, ours ? styles.ourBubble : styles.theirBubble]}
      >
        <Txt selectable tone={ours ? "onBrand" : "ink"}>
          {message.body}
        </Txt>
      </View>
      <Txt
        variant="small"
        tone="soft"
        align={ours ? "right" : "left"}
        style={styles.details}
      >
        {details.filter(Boolean).join(" · ")}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    message: {
      width: "82%",
      maxWidth: 520,
      alignItems: "flex-start",
      gap: space.xs,
      marginBottom: space.md,
    },
    ours: { alignSelf: "flex-end", alignItems: "flex-end" },
    bubble: {
      maxWidth: "100%",
      paddingHorizontal: 14,
      paddingVertical: 11,
      borderRadius: radius.card,
    },
    ourBubble: { backgroundColor: p.brand, borderBottomRightRadius: 6 },
    theirBubble: {
      backgroundColor: p.card,
      borderBottomLeftRadius: 6,
      boxShadow: `0 1px 4px ${p.shadow}`,
    },
    details: { maxWidth: "100%", paddingHorizontal: 6 },
  }),
);
