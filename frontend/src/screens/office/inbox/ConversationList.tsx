import type { Conversation } from "@milkshed/domain/endpoints/messages";
import { searchKey } from "@milkshed/domain/search";
import { dayOf } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { SearchBox } from "@/components/office/SearchBox";
import { Panel } from "@/components/Panel";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { usePageParams } from "@/hooks/usePageParams";
import { ConversationRow } from "./ConversationRow";
import { useOutbox } from "./useOutbox";

interface ConversationListProps {
  /** Undefined while loading. */
  conversations: Conversation[] | undefined;
  error: Error | null;
  onRetry: () => unknown;
}

export function ConversationList({
  conversations,
  error,
  onRetry,
}: ConversationListProps): ReactElement {
  const [{ q = "", hauler }, setParams] = usePageParams();
  const { compact } = useOfficeLayout();
  const { waiting } = useStore(useOutbox().store);
  const today = dayOf(useNow(), useDairy().timeZone);
  const wanted = searchKey(q);

  function emptyState(): ReactElement {
    if (!conversations)
      return error ? (
        <ErrorState body={error.message} onRetry={onRetry} />
      ) : (
        <LoadingState label="Loading haulers" />
      );
    if (wanted)
      return (
        <EmptyState
          icon="search-outline"
          title="No hauler matches"
          body="Try another part of the name."
        />
      );
    return (
      <EmptyState
        icon="people-outline"
        title="No haulers yet"
        body="An administrator adds them under Masters."
      />
    );
  }

  return (
    <Panel style={[styles.panel, compact ? styles.whole : styles.beside]}>
      <SearchBox
        label="Search haulers"
        style={styles.search}
        value={q}
        onChange={(text) => setParams({ q: text })}
      />
      <FlatList
        role="group"
        aria-label="Haulers"
        data={conversations?.filter(({ name }) =>
          searchKey(name).includes(wanted),
        )}
        initialNumToRender={16}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={emptyState()}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            unsent={waiting.find(
              ({ message }) => message.conversationId === item.id,
            )}
            today={today}
            open={item.id === hauler}
            onPress={() => setParams({ hauler: item.id })}
          />
        )}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0, overflow: "hidden" },
  whole: { flex: 1 },
  beside: { width: "36%", maxWidth: 360 },
  search: { padding: space.lg, paddingBottom: space.md },
  rows: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.sm },
});
