import { listConversations } from "@milkshed/domain/endpoints/messages";
import { plural } from "@milkshed/domain/format";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { OfficePage } from "@/components/office/OfficePage";
import { Panel } from "@/components/Panel";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { usePageParams } from "@/hooks/usePageParams";
import { useServerData } from "@/hooks/useServerData";
import { BroadcastSheet } from "./BroadcastSheet";
import { ConversationList } from "./ConversationList";
import { ThreadPanel } from "./ThreadPanel";

export function InboxScreen(): ReactElement {
  const [{ hauler: haulerId }, setParams] = usePageParams();
  const { compact } = useOfficeLayout();
  const { data, error, refetch } = useServerData(listConversations, {}, [
    "messages",
    "masters",
    "fleet",
  ]);
  const [broadcasting, setBroadcasting] = useState(false);
  const conversations = data?.conversations;
  const onShift =
    conversations?.filter((conversation) => conversation.onShift).length ?? 0;

  return (
    <OfficePage
      title="Messages"
      subtitle={
        conversations
          ? `${onShift ? plural(onShift, "hauler") : "Nobody is"} on shift`
          : "One thread for each hauler"
      }
      actions={
        <ActionButton
          label="Write to everyone on shift"
          variant="outline"
          icon="megaphone-outline"
          disabled={onShift === 0}
          onPress={() => setBroadcasting(true)}
        />
      }
    >
      {!(compact && haulerId) && (
        <ConversationList
          conversations={conversations}
          error={error}
          onRetry={refetch}
        />
      )}
      {haulerId ? (
        <ThreadPanel
          key={haulerId}
          haulerId={haulerId}
          hauler={conversations?.find(({ id }) => id === haulerId)}
          onBack={compact ? () => setParams({ hauler: undefined }) : undefined}
        />
      ) : (
        !compact && (
          <Panel style={styles.unopened}>
            <EmptyState
              icon="chatbubbles-outline"
              title="Choose a hauler"
              body="Their thread opens here. Everyone in the office shares it."
            />
          </Panel>
        )
      )}
      {broadcasting && (
        <BroadcastSheet
          onShift={onShift}
          onClose={() => setBroadcasting(false)}
        />
      )}
    </OfficePage>
  );
}

const styles = StyleSheet.create({ unopened: { flex: 1 } });
