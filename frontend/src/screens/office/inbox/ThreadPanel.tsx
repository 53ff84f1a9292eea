import type { Conversation } from "@milkshed/domain/endpoints/messages";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { IconButton } from "@/components/IconButton";
import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Divider, Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";
import { Composer } from "@/messaging/thread/Composer";
import { MessageList } from "@/messaging/thread/MessageList";
import { useOfficeDrafts } from "./useOfficeDrafts";
import { useThread } from "./useThread";

interface ThreadPanelProps {
  haulerId: string;
  /** Absent until the list of haulers has come. */
  hauler?: Conversation;
  /** Given when the thread covers the list. */
  onBack?: () => void;
}

export function ThreadPanel({
  haulerId,
  hauler,
  onBack,
}: ThreadPanelProps): ReactElement {
  const styles = useStyles();
  const thread = useThread(haulerId);
  const drafts = useOfficeDrafts();

  function emptyState(): ReactElement {
    if (thread.loaded)
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          body="Write the first one below. Everyone in the office shares this thread."
        />
      );
    if (thread.error)
      return <ErrorState body={thread.error.message} onRetry={thread.reload} />;
    return <LoadingState label="Loading messages" />;
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        {onBack && (
          <IconButton icon="arrow-back" label="All haulers" onPress={onBack} />
        )}
        <Txt variant="heading" numberOfLines={1} style={styles.name}>
          {hauler?.name ?? "Conversation"}
        </Txt>
        {hauler && <ShiftPill {...hauler} />}
      </View>
      <Divider />
      <MessageList
        side="office"
        conversationId={haulerId}
        messages={thread.messages}
        hasEarlier={thread.hasEarlier}
        unreadEarlier={thread.unreadEarlier}
        onLoadEarlier={thread.loadEarlier}
        onSeen={thread.markRead}
        empty={emptyState()}
      />
      <Divider />
      <View style={styles.footer}>
        {thread.refused.map(({ message, refusal }) => (
          <Notice
            key={message.id}
            tone="danger"
            title={`Not sent. ${refusal}`}
            body={message.body}
            action={{
              label: "Discard",
              onPress: () => thread.discard(message.id),
            }}
          />
        ))}
        {hauler?.active === false ? (
          <Notice
            tone="neutral"
            title={`${hauler.name} can no longer read messages here.`}
          />
        ) : (
          <Composer
            drafts={drafts}
            conversationId={haulerId}
            onSend={thread.send}
          />
        )}
      </View>
    </Panel>
  );
}

function ShiftPill({ active, onShift }: Conversation): ReactElement {
  if (onShift) return <StatusPill label="On shift" tone="ok" />;
  return <StatusPill label={active ? "Off shift" : "Inactive"} />;
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      padding: 0,
      gap: 0,
      overflow: "hidden",
      backgroundColor: p.page,
      borderWidth: 1,
      borderColor: p.line,
    },
    header: {
      minHeight: 68,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: space.gutter,
      backgroundColor: p.card,
    },
    name: { flex: 1 },
    footer: { gap: space.sm, padding: space.lg, backgroundColor: p.card },
  }),
);
