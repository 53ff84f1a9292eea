import { getLoad } from "@milkshed/domain/endpoints/loads";
import {
  formatLbs,
  formatTruck,
  joinWithDots,
  plural,
} from "@milkshed/domain/format";
import { roomFor } from "@milkshed/domain/loads";
import { dayOf, formatDay } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/components/Caption";
import { FactRow } from "@/components/FactRow";
import { Tanker } from "@/components/haul/Tanker";
import { HistoryList } from "@/components/office/HistoryList";
import { PendingPanel } from "@/components/office/PendingPanel";
import { SidePanel } from "@/components/office/SidePanel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { loadLooks } from "@/constants/statuses";
import { useDairy } from "@/hooks/useDairy";
import { useServerData } from "@/hooks/useServerData";
import { LoadActions } from "./LoadActions";
import { loadHistory } from "./loadHistory";
import { LoadNotices } from "./LoadNotices";
import { LoadSheets, type LoadTask } from "./LoadSheets";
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
  const [task, setTask] = useState<LoadTask | null>(null);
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
      title={joinWithDots(load.haulerName, formatTruck(load.truckCode))}
      subtitle={joinWithDots(
        load.routeName ?? "No route",
        formatDay(dayOf(load.createdAt, dairy.timeZone)),
      )}
      badge={<StatusPill {...loadLooks[load.status]} />}
      width={WIDTH}
      onClose={onClose}
      footer={<LoadActions status={load.status} onStartTask={setTask} />}
    >
      <View style={styles.summary}>
        <View>
          <Txt variant="figure">{formatLbs(load.totalLbs)}</Txt>
          <Txt variant="small" tone="soft">
            {joinWithDots(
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
        onStartTask={setTask}
      />
      <Caption>History</Caption>
      <HistoryList entries={loadHistory(load, dairy)} />
      <ShiftFacts load={load} />
      {task && (
        <LoadSheets load={load} task={task} onClose={() => setTask(null)} />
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
