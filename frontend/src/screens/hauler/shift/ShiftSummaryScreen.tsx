import { formatLbs, formatNumber, plural } from "@milkshed/domain/format";
import {
  dayOf,
  formatDay,
  formatDuration,
  formatTime,
} from "@milkshed/domain/time";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { FactRow } from "@/components/FactRow";
import { IconChip } from "@/components/IconChip";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { truckName } from "@/day/names";
import { summarizeShift } from "@/day/shiftSummary";
import { useHaul } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import type { HaulerParams } from "@/navigation/params";
import { FinishedLoads } from "../load/FinishedLoads";
import { ShiftTiles } from "./ShiftTiles";
import { UnsyncedWarning } from "./UnsyncedWarning";

export function ShiftSummaryScreen({
  navigation,
  route,
}: NativeStackScreenProps<HaulerParams, "ShiftSummary">): ReactElement {
  const haul = useHaul();
  const now = useNow();
  const shift = haul.shifts.find(({ id }) => id === route.params?.shiftId);
  const done = (
    <ActionButton
      label="Done"
      onPress={() => navigation.popTo("Tabs", { screen: "Today" })}
    />
  );

  if (!shift) {
    return (
      <Screen title="Shift summary" footer={done}>
        <EmptyState
          icon="time-outline"
          title="This shift is not on this phone"
          body="The office has every earlier shift."
        />
      </Screen>
    );
  }

  const { timeZone, distanceUnit } = haul.dairy;
  const summary = summarizeShift(haul, shift, now);
  return (
    <Screen
      title="Shift summary"
      subtitle={`${formatDay(dayOf(shift.startedAt, timeZone), "long")} · ${truckName(haul, shift.truckId)}`}
      footer={done}
    >
      <UnsyncedWarning />
      <Panel style={styles.total}>
        <IconChip icon="checkmark-done" tone="ok" size={48} />
        <Txt variant="display">{formatLbs(summary.pickedUpLbs)}</Txt>
        <Txt tone="soft">picked up on {plural(summary.tickets, "ticket")}</Txt>
      </Panel>
      <ShiftTiles summary={summary} />
      <Panel divided>
        <FactRow
          label="Weighed at plants"
          value={formatLbs(summary.deliveredLbs)}
        />
        {summary.distance !== null && (
          <FactRow
            label="Driven"
            value={`${formatNumber(summary.distance)} ${distanceUnit}`}
          />
        )}
        <FactRow
          label={`${formatTime(shift.startedAt, timeZone)} to ${formatTime(shift.endedAt ?? now, timeZone)}`}
          value={formatDuration(summary.milliseconds)}
        />
      </Panel>
      <FinishedLoads title="Loads" loads={summary.loads} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: "center", gap: space.xs },
});
