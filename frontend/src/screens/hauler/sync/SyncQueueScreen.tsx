import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useHauler, useQueue } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import type { HaulerParams } from "@/navigation/params";
import { showToast } from "@/stores/toast";
import { failsAlone, isOverdue, listedItems } from "@/sync/unsynced";
import { UnsyncedNotice } from "./SyncBanner";
import { TroubledItem } from "./TroubledItem";
import { useLastSyncLabel } from "./useLastSyncLabel";
import { WaitingList } from "./WaitingList";

export function SyncQueueScreen({
  navigation,
}: NativeStackScreenProps<HaulerParams, "SyncQueue">): ReactElement {
  const hauler = useHauler();
  const { items, pings, online } = useQueue();
  const lastSyncLabel = useLastSyncLabel();
  const now = useNow();

  const listed = listedItems(items);
  const troubled = listed.filter(
    (item) =>
      item.refused || (failsAlone(item) && isOverdue(item.queuedAt, now)),
  );
  const waiting = listed.filter((item) => !troubled.includes(item));
  const empty = listed.length + pings.count === 0;

  async function retry(): Promise<void> {
    await hauler.syncNow();
    if (hauler.queue.getState().online) return;
    showToast({
      title: "Still no connection",
      body: "Milkshed keeps trying by itself.",
      tone: "warn",
      icon: "cloud-offline-outline",
    });
  }

  return (
    <Screen
      title="Sync queue"
      subtitle={lastSyncLabel}
      onBack={() => navigation.goBack()}
      footer={
        <ActionButton
          label={empty ? "Sync now" : "Retry now"}
          variant={empty ? "outline" : "primary"}
          icon="refresh"
          onPress={retry}
        />
      }
    >
      <UnsyncedNotice />
      {empty ? (
        <EmptyState
          icon="cloud-done-outline"
          tone="ok"
          title="All synced"
          body="The office has everything that you have saved."
        />
      ) : (
        <Txt variant="small" tone="soft">
          Everything here is saved on this phone.
        </Txt>
      )}
      {troubled.length > 0 && <Caption>Needs you</Caption>}
      {troubled.map((item) => (
        <TroubledItem key={item.body.id} item={item} />
      ))}
      {waiting.length + pings.count > 0 && (
        <>
          <Caption>{online ? "Waiting to send" : "Waiting for signal"}</Caption>
          <WaitingList items={waiting} now={now} />
        </>
      )}
    </Screen>
  );
}
