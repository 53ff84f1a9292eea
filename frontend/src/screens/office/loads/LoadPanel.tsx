import { getLoad } from "@milkshed/domain/endpoints/loads";
import { formatLbs, formatTruck, plural } from "@milkshed/domain/format";
import { roomFor } from "@milkshed/domain/loads";
import type { Delivery } from "@milkshed/domain/records/delivery";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/components/Caption";
import { FactRow } from "@/components/FactRow";
import { Tanker } from "@/components/haul/Tanker";
import { PendingPanel } from "@/components/office/PendingPanel";
import { SidePanel } from "@/components/office/SidePanel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { loadLooks } from "@/constants/statuses";
import { useDairy } from "@/hooks/useDairy";
import { useServerData } from "@/hooks/useServerData";
import { dotted } from "@/screens/hauler/dotted";
import { HistoryList } from "../tickets/HistoryList";
import { DeliveryEditor } from "./DeliveryEditor";
import { LoadActions } from "./LoadActions";
import { loadHistory } from "./loadHistory";
import { LoadNotices } from "./LoadNotices";
import { LoadTimeline } from "./LoadTimeline";
import { ShiftFacts } from "./ShiftFacts";

interface LoadPanelProps {
  id: string;
  onOpenTicket: (ticketId: string) => void;
  onClose: () => void;
}

const WIDTH = 440;

export function LoadPanel({
  id,
  onOpenTicket,
  onClose,
}: LoadPanelProps): ReactElement {
  const dairy = useDairy();
  const {
    data: load,
    error,
    refetch,
  } = useServerData(getLoad, { params: { id } }, [
    "loads",
    "tickets",
    "masters",
  ]);
  const [editing, setEditing] = useState<Delivery | null>(null);
  if (!load)
    return (
      <PendingPanel
        title="Load"
        width={WIDTH}
        {...{ error, refetch, onClose }}
      />
    );

  return (
    <SidePanel
      title={dotted(load.haulerName, formatTruck(load.truckCode))}
      subtitle={load.routeName ?? "No route"}
      badge={<StatusPill {...loadLooks[load.status]} />}
      width={WIDTH}
      onClose={onClose}
      footer={<LoadActions load={load} />}
    >
      <View style={styles.summary}>
        <View>
          <Txt variant="figure">{formatLbs(load.totalLbs)}</Txt>
          <Txt variant="small" tone="soft">
            {dotted(
              plural(load.ticketCount, "ticket"),
              load.status === "open" && `${formatLbs(roomFor(load))} of room`,
            )}
          </Txt>
        </View>
        <View style={styles.tanker}>
          <Tanker
            shares={load.tickets.flatMap(({ lbs, voided }) =>
              voided ? [] : lbs,
            )}
            capacityLbs={load.capacityLbs}
          />
        </View>
      </View>
      {load.scaleLbs > 0 && (
        <FactRow
          flush
          label={load.status === "delivering" ? "Scale so far" : "Scale"}
          value={formatLbs(load.scaleLbs)}
        />
      )}
      {load.seals.length > 0 && (
        <FactRow flush label="Seals" value={load.seals.join(", ")} />
      )}
      <LoadNotices load={load} />
      <Caption>Timeline</Caption>
      <LoadTimeline
        load={load}
        onOpenTicket={onOpenTicket}
        onEditDelivery={setEditing}
      />
      <Caption>History</Caption>
      <HistoryList entries={loadHistory(load, dairy)} />
      <ShiftFacts load={load} />
      {editing && (
        <DeliveryEditor
          task={{
            kind: "edit",
            deliveryId: editing.id,
            baseVersion: editing.version,
            before: editing,
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
  },
  tanker: { flex: 1, maxWidth: 170 },
});
