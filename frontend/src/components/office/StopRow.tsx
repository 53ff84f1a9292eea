import type { StopProgress } from "@milkshed/domain/endpoints/routes";
import {
  formatLbs,
  formatTemperature,
  joinWithDots,
} from "@milkshed/domain/format";
import type { Dairy } from "@milkshed/domain/records/masters";
import { skipReasonLabels } from "@milkshed/domain/stops";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { StatusPill } from "@/components/StatusPill";
import { stopLooks } from "@/constants/statuses";
import { useDairy } from "@/hooks/useDairy";

interface StopRowProps {
  stop: StopProgress;
  number: number;
  action?: ReactNode;
}

function outcome(
  { skip, pickedAt, lbs, expectedLbs }: StopProgress,
  { timeZone, temperatureUnit }: Dairy,
): string {
  if (pickedAt)
    return joinWithDots(formatLbs(lbs), formatTime(pickedAt, timeZone));
  if (!skip?.skipReason)
    return expectedLbs === null
      ? "No pickups yet"
      : `Usually ${formatLbs(expectedLbs)}`;
  const temperature =
    skip.tempC !== null && formatTemperature(skip.tempC, temperatureUnit);
  return joinWithDots(
    skipReasonLabels[skip.skipReason],
    temperature,
    formatTime(skip.at, timeZone),
    skip.note,
  );
}

export function StopRow({ stop, number, action }: StopRowProps): ReactElement {
  const chips = {
    pending: <IconChip text={String(number)} />,
    picked_up: <IconChip icon="checkmark" tone="ok" />,
    skipped: (
      <IconChip
        icon="play-skip-forward"
        tone={stop.skip?.skipReason === "milk_refused" ? "danger" : "neutral"}
      />
    ),
  };
  return (
    <ListRow
      leading={chips[stop.status]}
      title={stop.producerName}
      subtitle={joinWithDots(
        outcome(stop, useDairy()),
        !stop.planned && "Unplanned",
      )}
      trailing={
        // The milk of a held ticket is aboard, so the stop must not be moved or keyed in.
        stop.hasHeldTicket ? (
          <StatusPill label="Ticket held" tone="danger" />
        ) : (
          <View style={styles.trailing}>
            <StatusPill {...stopLooks[stop.status]} />
            {action}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center" },
});
