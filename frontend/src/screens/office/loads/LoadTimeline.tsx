import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import {
  formatLbs,
  formatTemperature,
  joinWithDots,
} from "@milkshed/domain/format";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { FlagPills } from "@/components/office/FlagPills";
import { reviewLooks } from "@/components/office/reviewLooks";
import { RowList } from "@/components/office/RowList";
import { StopRow } from "@/components/office/StopRow";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import type { LoadTask } from "./LoadSheets";
import { type TimelineEntry, timelineOf } from "./timeline";

interface LoadTimelineProps {
  load: LoadDetail;
  onOpenTicket: (ticketId: string) => void;
  onStartTask: (task: LoadTask) => void;
}

function Weight({
  lbs,
  voided,
  children,
}: {
  lbs: number;
  voided: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.weight}>
      <Txt
        variant="strong"
        tabular
        tone={voided ? "soft" : "ink"}
        style={voided && styles.struck}
      >
        {formatLbs(lbs)}
      </Txt>
      <View style={styles.pills}>{children}</View>
    </View>
  );
}

export function LoadTimeline({
  load,
  onOpenTicket,
  onStartTask,
}: LoadTimelineProps): ReactElement {
  const { timeZone, temperatureUnit } = useDairy();

  function renderEntry(entry: TimelineEntry): ReactElement {
    if ("stop" in entry) {
      const { status, producerId, producerName } = entry.stop;
      return (
        <StopRow
          key={entry.key}
          stop={entry.stop}
          number={entry.number}
          action={
            status === "pending" && (
              <IconButton
                icon="add-circle-outline"
                tone="link"
                label={`Key in a ticket for ${producerName}`}
                onPress={() => onStartTask({ kind: "addTicket", producerId })}
              />
            )
          }
        />
      );
    }
    if ("ticket" in entry) {
      const { ticket } = entry;
      const flagged =
        ticket.flags.length > 0 &&
        (ticket.voided || ticket.reviewState === "new");
      return (
        <ListRow
          key={entry.key}
          leading={
            <IconChip
              icon="receipt-outline"
              tone={ticket.voided ? "neutral" : "brand"}
            />
          }
          title={ticket.producerName}
          subtitle={joinWithDots(
            formatTime(ticket.pickedAt, timeZone),
            ticket.sampleBarcode,
            formatTemperature(ticket.tempC, temperatureUnit),
          )}
          trailing={
            <Weight {...ticket}>
              {flagged ? (
                <FlagPills ticket={ticket} />
              ) : (
                <StatusPill {...reviewLooks[ticket.reviewState]} />
              )}
            </Weight>
          }
          onPress={() => onOpenTicket(ticket.id)}
        />
      );
    }
    const { delivery } = entry;
    const { voided } = delivery;
    return (
      <ListRow
        key={entry.key}
        leading={
          <IconChip icon="business-outline" tone={voided ? "neutral" : "ok"} />
        }
        title={delivery.plantName}
        subtitle={`Unloaded ${formatTime(delivery.unloadedAt, timeZone)}`}
        trailing={
          <Weight lbs={delivery.scaleLbs} voided={voided}>
            <StatusPill
              label={voided ? "Removed" : "Delivered"}
              tone={voided ? "neutral" : "ok"}
            />
          </Weight>
        }
        onPress={
          voided
            ? undefined
            : () =>
                onStartTask({ kind: "editDelivery", deliveryId: delivery.id })
        }
      />
    );
  }

  const entries = timelineOf(load);
  if (entries.length === 0)
    return <Txt tone="soft">Nothing is on this load yet.</Txt>;
  return <RowList>{entries.map(renderEntry)}</RowList>;
}

const styles = StyleSheet.create({
  weight: { alignItems: "flex-end", gap: 2 },
  pills: { flexDirection: "row", gap: space.xs },
  struck: { textDecorationLine: "line-through" },
});
