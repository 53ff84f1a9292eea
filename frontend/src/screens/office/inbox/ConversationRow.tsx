import type { Conversation } from "@milkshed/domain/endpoints/messages";
import { formatNumber } from "@milkshed/domain/format";
import type { Message } from "@milkshed/domain/records/message";
import { sideOf } from "@milkshed/domain/threads";
import { dayOf, formatNearDay, formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconChip } from "@/components/IconChip";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { themedStyles } from "@/hooks/useTheme";
import { useUser } from "@/hooks/useUser";
import type { WaitingMessage } from "@/messaging/officeOutbox";

interface ConversationRowProps {
  conversation: Conversation;
  /** A message to this hauler that has not reached the server. */
  unsent?: WaitingMessage;
  today: string;
  open: boolean;
  onPress: () => void;
}

function previewOf(
  { last, onShift }: Conversation,
  userId: string,
  unsent?: WaitingMessage,
): string {
  if (unsent)
    return `${unsent.refusal ? "Not sent" : "Sending"}: ${unsent.message.body}`;
  if (!last) return onShift ? "On shift · no messages yet" : "No messages yet";
  if (sideOf(last) === "hauler") return last.body;
  return `${last.senderId === userId ? "You" : last.senderName}: ${last.body}`;
}

function formatWhen(
  { sentAt }: Message,
  today: string,
  timeZone: string,
): string {
  const day = dayOf(sentAt, timeZone);
  return day === today
    ? formatTime(sentAt, timeZone)
    : formatNearDay(day, today);
}

export function ConversationRow({
  conversation,
  unsent,
  today,
  open,
  onPress,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const { timeZone } = useDairy();
  const { name, last, unread, onShift } = conversation;
  const preview = previewOf(conversation, user.id, unsent);
  const spoken = [name, unread > 0 && `${unread} unread`, preview];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      aria-current={open}
      onPress={onPress}
      hoverStyle={open ? styles.open : styles.hovered}
      style={[styles.row, open && styles.open]}
    >
      <IconChip text={[...name][0]} tone={onShift ? "ok" : "neutral"} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Txt variant="strong" numberOfLines={1} style={styles.fill}>
            {name}
          </Txt>
          {last && (
            <Txt variant="small" tone="soft">
              {formatWhen(last, today, timeZone)}
            </Txt>
          )}
        </View>
        <View style={styles.line}>
          <Txt
            variant={unread ? "tag" : "small"}
            tone={unread ? "ink" : "soft"}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Txt>
          {unread > 0 && (
            <Txt
              variant="tag"
              tone="onBrand"
              align="center"
              style={styles.count}
            >
              {formatNumber(unread)}
            </Txt>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: space.sm,
      paddingVertical: 10,
      borderRadius: radius.chip,
      outlineOffset: -2,
    },
    hovered: { backgroundColor: p.well },
    open: { backgroundColor: p.tint },
    fill: { flex: 1 },
    line: {
      minHeight: 21,
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
    },
    count: {
      minWidth: 21,
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: radius.round,
      backgroundColor: p.brand,
    },
  }),
);
