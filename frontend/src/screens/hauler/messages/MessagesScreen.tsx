import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import { StatusPill } from "@/components/StatusPill";
import { useHauler } from "@/hooks/useHauler";
import { useKeyboardOpen } from "@/hooks/useKeyboard";
import { useUser } from "@/hooks/useUser";
import { Composer } from "@/messaging/thread/Composer";
import { MessageList } from "@/messaging/thread/MessageList";
import { NotificationOffer } from "./NotificationOffer";
import { QuickReplies } from "./QuickReplies";

export function MessagesScreen(): ReactElement {
  const user = useUser();
  const { messenger, drafts, queue } = useHauler();
  const { messages, hasEarlier, loaded } = useStore(messenger.store);
  const online = useStore(queue, (state) => state.online);
  const typing = useKeyboardOpen();

  return (
    <Screen
      title="Dispatch"
      subtitle="Messages with the office"
      trailing={
        !online && (
          <StatusPill label="Offline" tone="warn" icon="cloud-offline" />
        )
      }
      banner={!typing && <NotificationOffer />}
      scroll={false}
      contentStyle={styles.thread}
      footer={
        <>
          {!typing && <QuickReplies onSend={messenger.send} />}
          <Composer
            drafts={drafts}
            conversationId={user.id}
            onSend={messenger.send}
          />
        </>
      }
    >
      <MessageList
        side="hauler"
        conversationId={user.id}
        messages={messages}
        hasEarlier={hasEarlier}
        onLoadEarlier={messenger.loadEarlier}
        onSeen={messenger.markRead}
        empty={<EmptyThread loaded={loaded} online={online} />}
      />
    </Screen>
  );
}

function EmptyThread({
  loaded,
  online,
}: {
  loaded: boolean;
  online: boolean;
}): ReactElement {
  if (!loaded && online) return <LoadingState label="Loading messages" />;
  return (
    <EmptyState
      icon={loaded ? "chatbubbles-outline" : "cloud-offline-outline"}
      title={loaded ? "No messages yet" : "Earlier messages need a signal"}
      body="Write to the office here. With no signal, your message waits on this phone and goes by itself."
    />
  );
}

const styles = StyleSheet.create({
  thread: { paddingHorizontal: 0, paddingBottom: 0, overflow: "hidden" },
});
