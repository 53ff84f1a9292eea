import { joinWithDots } from "@milkshed/domain/format";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { space } from "@/constants/metrics";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";
import type { QueueItem } from "@/sync/views";
import {
  type HaulerNavigation,
  useHaulerNavigation,
} from "../useHaulerNavigation";
import { describeOperation } from "./itemWords";

/** Refusals that no change to the item's own entries would lift. */
const officeOnlyRefusalCodes = [
  "parent_held",
  "parent_dismissed",
  "load_closed",
  "load_delivering",
  "already_voided",
];

function getFixAction(
  { kind, body, refused, errorCode }: QueueItem,
  { navigate }: HaulerNavigation,
): { label: string; onPress: () => void } | null {
  if (!refused || officeOnlyRefusalCodes.includes(errorCode ?? "")) return null;
  if (kind === "ticket" || kind === "ticketRevision") {
    const ticketId = kind === "ticket" ? body.id : body.ticketId;
    return kind === "ticket" || body.entry
      ? { label: "Fix ticket", onPress: () => navigate("Pickup", { ticketId }) }
      : {
          label: "Open ticket",
          onPress: () => navigate("Ticket", { ticketId }),
        };
  }
  if (kind !== "delivery" && kind !== "deliveryRevision") return null;
  const deliveryId = kind === "delivery" ? body.id : body.deliveryId;
  return {
    label: "Fix delivery",
    onPress: () => navigate("Delivery", { deliveryId }),
  };
}

/** An item that the server refused, or has long failed on, with the ways forward. */
export function TroubledItem({ item }: { item: QueueItem }): ReactElement {
  const hauler = useHauler();
  const haul = useHaul();
  const fix = getFixAction(item, useHaulerNavigation());
  const { title, detail } =
    item.kind === "message"
      ? { title: "Message", detail: item.body.body }
      : describeOperation(item, haul);

  async function handOver(): Promise<void> {
    await hauler.handToDispatch(item.body.id);
    showToast({
      title: "Handed to dispatch",
      body: "The office will settle it from its Held list.",
    });
  }

  return (
    <Panel role="group" aria-label={title}>
      <ListRow
        flush
        leading={<IconChip icon="alert-circle" tone="danger" />}
        title={title}
        subtitle={joinWithDots(
          detail,
          formatTime(item.queuedAt, haul.dairy.timeZone),
        )}
      />
      <Notice
        tone="danger"
        icon={
          item.errorCode?.startsWith("sample")
            ? "barcode-outline"
            : "alert-circle-outline"
        }
        title={item.lastError ?? ""}
      />
      <View style={styles.actions}>
        {fix && <ActionButton {...fix} compact style={styles.action} />}
        <ActionButton
          label="Hand to dispatch"
          variant="outline"
          compact
          onPress={handOver}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  action: { flexGrow: 1, minWidth: 120 },
});
