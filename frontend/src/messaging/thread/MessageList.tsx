import { isUnreadBy, type Side } from "@milkshed/domain/threads";
import { dayOf, formatNearDay } from "@milkshed/domain/time";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles } from "@/hooks/useTheme";
import type { ThreadMessage } from "@/runtime/haulerRuntime";
import { MessageBubble } from "./MessageBubble";
import { scrollKeys } from "./scrollKeys";
import { useSeenMessages } from "./useSeenMessages";

interface MessageListProps {
  conversationId: string;
  side: Side;
  /** Oldest first. */
  messages: ThreadMessage[];
  hasEarlier: boolean;
  /** Whether an unread message lies before those that are loaded. */
  unreadEarlier?: boolean;
  onLoadEarlier: () => Promise<unknown>;
  /** Gets the other side's unread messages once they have been on screen. Keep its identity stable. */
  onSeen: (ids: string[]) => void;
  /** Shown in place of an empty thread. */
  empty: ReactElement;
}

// A new message leaves a reader of old ones where they are.
const holdPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** A thread, with its newest message at the bottom. */
export function MessageList({
  conversationId,
  side,
  messages,
  hasEarlier,
  unreadEarlier,
  onLoadEarlier,
  onSeen,
  empty,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const { timeZone } = useDairy();
  const today = dayOf(useNow(), timeZone);
  const list = useRef<FlatList<ThreadMessage>>(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const unreadIds = messages
    .filter((message) => isUnreadBy(side, message))
    .map(({ id }) => id);
  const { frameRef, watch, look, outOfSight } = useSeenMessages(
    conversationId,
    unreadIds,
    onSeen,
  );
  const [failure, setFailure] = useState<string | null>(null);
  const earlier = useSingleFlight(setFailure);

  const justWritten = newestFirst[0]?.state === "sending" && newestFirst[0].id;
  useEffect(() => {
    if (justWritten)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  function loadEarlier(): void {
    setFailure(null);
    void earlier.run(onLoadEarlier);
  }

  function showFirstUnread(): void {
    const index = newestFirst.findIndex(({ id }) => id === outOfSight[0]);
    if (index < 0) return loadEarlier();
    list.current?.scrollToIndex({ index, viewPosition: 0.7, animated: false });
  }

  function renderMessage(
    message: ThreadMessage,
    before?: ThreadMessage,
  ): ReactElement {
    const day = dayOf(message.sentAt, timeZone);
    return (
      <View>
        {(!before || dayOf(before.sentAt, timeZone) !== day) && (
          <Caption align="center" style={styles.day}>
            {formatNearDay(day, today)}
          </Caption>
        )}
        <MessageBubble
          ref={isUnreadBy(side, message) ? watch(message.id) : undefined}
          message={message}
          side={side}
        />
      </View>
    );
  }

  if (messages.length === 0) return empty;

  return (
    <View ref={frameRef} onLayout={look} style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        role="region"
        aria-label="Conversation"
        {...scrollKeys}
        data={newestFirst}
        renderItem={({ item, index }) =>
          renderMessage(item, newestFirst[index + 1])
        }
        initialNumToRender={16}
        maintainVisibleContentPosition={holdPlace}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={look}
        onContentSizeChange={look}
        onEndReached={hasEarlier && !failure ? loadEarlier : undefined}
        onEndReachedThreshold={0.5}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        ListFooterComponent={
          hasEarlier ? (
            <View style={styles.earlier}>
              {failure ? (
                <Txt variant="small" tone="soft" align="center">
                  {failure}
                </Txt>
              ) : null}
              <ActionButton
                label="Show earlier messages"
                variant="link"
                busy={earlier.running}
                onPress={loadEarlier}
              />
            </View>
          ) : null
        }
      />
      {(outOfSight.length > 0 || unreadEarlier) && (
        <ActionButton
          compact
          variant="light"
          icon="mail-unread-outline"
          label="Show unread"
          onPress={showFirstUnread}
          style={styles.unread}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    frame: { flex: 1 },
    content: { paddingHorizontal: space.gutter },
    day: { paddingVertical: space.md },
    earlier: { alignItems: "center", paddingVertical: space.md },
    unread: {
      position: "absolute",
      top: space.sm,
      alignSelf: "center",
      borderRadius: radius.round,
      boxShadow: `0 4px 16px ${p.shadowDeep}`,
    },
  }),
);
