import { formatNumber } from "@milkshed/domain/format";
import type { Shift } from "@milkshed/domain/records/shift";
import { isOddOdometer } from "@milkshed/domain/shifts";
import { formatTime } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { truckName } from "@/day/names";
import { summarizeShift } from "@/day/shiftSummary";
import { resolved } from "@/forms/resolved";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useStamp } from "../useStamp";
import { LeaveGuard } from "./LeaveGuard";
import { OddOdometerSheet } from "./OddOdometerSheet";
import { odometerField, readOdometer } from "./odometer";
import { PendingStopsWarning } from "./PendingStopsWarning";
import { ShiftTiles } from "./ShiftTiles";
import { UnsyncedWarning } from "./UnsyncedWarning";

export function EndShiftForm({ shift }: { shift: Shift }): ReactElement {
  const hauler = useHauler();
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const stamp = useStamp();
  const summary = summarizeShift(haul, shift, useNow());
  const [id] = useState(() => hauler.newId());
  const [doubted, setDoubted] = useState<number | null>(null);
  const { timeZone, distanceUnit } = haul.dairy;
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<{ odometer: string }, unknown, { endOdo: number }>({
    defaultValues: { odometer: "" },
    resolver(text) {
      const { value: endOdo, error } = readOdometer(
        text.odometer,
        shift.startOdo,
      );
      return resolved(endOdo === undefined ? null : { endOdo }, {
        odometer: error,
      });
    },
  });

  const end = (endOdo: number): Promise<void> =>
    hauler.record([
      {
        kind: "shiftEvent",
        body: { ...stamp(), id, type: "end", shiftId: shift.id, endOdo },
      },
    ]);
  const submit = handleSubmit(({ endOdo }) =>
    isOddOdometer(endOdo, shift.startOdo) ? setDoubted(endOdo) : end(endOdo),
  );

  return (
    <Screen
      title="End shift"
      subtitle={`${truckName(haul, shift.truckId)} · since ${formatTime(shift.startedAt, timeZone)}`}
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label="End shift"
          icon="log-out-outline"
          onPress={submit}
        />
      }
    >
      <UnsyncedWarning />
      <Panel>
        <FormField
          {...odometerField}
          control={control}
          name="odometer"
          label="Ending odometer"
          suffix={distanceUnit}
          hint={`Started at ${formatNumber(shift.startOdo)}`}
        />
      </Panel>
      <PendingStopsWarning />
      <ShiftTiles summary={summary} />

      {doubted !== null && (
        <OddOdometerSheet
          reading={doubted}
          last={shift.startOdo}
          onKeep={() => end(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
      <LeaveGuard unsaved={isDirty && shift.endedAt === null} />
    </Screen>
  );
}
