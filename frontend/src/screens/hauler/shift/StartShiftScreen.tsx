import { formatLbs, formatNumber, formatTruck } from "@milkshed/domain/format";
import type { Truck } from "@milkshed/domain/records/masters";
import { isOddOdometer } from "@milkshed/domain/shifts";
import { type ReactElement, useEffect, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { ActionButton } from "@/components/ActionButton";
import { FactRow } from "@/components/FactRow";
import { FormField } from "@/components/FormField";
import { PickOrScanField } from "@/components/haul/PickOrScanField";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { resolved } from "@/forms/resolved";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useStamp } from "../useStamp";
import { LeaveGuard } from "./LeaveGuard";
import { OddOdometerSheet } from "./OddOdometerSheet";
import { odometerField, readOdometer } from "./odometer";

interface Start {
  truck: Truck;
  startOdo: number;
}

export function StartShiftScreen(): ReactElement {
  const hauler = useHauler();
  const { shift, trucks, odometers, dairy } = useHaul();
  const navigation = useHaulerNavigation();
  const stamp = useStamp();
  // One id for the screen's life, so that saving twice starts one shift.
  const [id] = useState(() => hauler.newId());
  const [doubted, setDoubted] = useState<Start | null>(null);
  const inUse = trucks.filter(({ active }) => active);
  const truckOf = (truckId: string): Truck | undefined =>
    inUse.find((truck) => truck.id === truckId);

  const { control, handleSubmit } = useForm<
    { truckId: string; odometer: string },
    unknown,
    Start
  >({
    defaultValues: { truckId: "", odometer: "" },
    resolver(text) {
      const truck = truckOf(text.truckId);
      const { value: startOdo, error } = readOdometer(text.odometer);
      return resolved(
        truck && startOdo !== undefined ? { truck, startOdo } : null,
        {
          truckId: truck ? undefined : "Scan or pick your truck",
          odometer: error,
        },
      );
    },
  });
  const [truckId, odometer] = useWatch({
    control,
    name: ["truckId", "odometer"],
  });
  const chosen = truckOf(truckId);
  const last = odometers[truckId];
  const onShift = shift !== null;

  useEffect(() => {
    if (onShift) navigation.goBack();
  }, [navigation, onShift]);

  const start = ({ truck, startOdo }: Start): Promise<void> =>
    hauler.record([
      {
        kind: "shift",
        body: {
          id,
          truckId: truck.id,
          capacityLbs: truck.capacityLbs,
          startOdo,
          startedAt: stamp().at,
        },
      },
    ]);
  const submit = handleSubmit((entry) =>
    isOddOdometer(entry.startOdo, last) ? setDoubted(entry) : start(entry),
  );

  return (
    <Screen
      title="Start shift"
      subtitle="Your truck and its odometer"
      onBack={navigation.goBack}
      footer={<ActionButton label="Start shift" icon="play" onPress={submit} />}
    >
      {inUse.length === 0 && (
        <Notice
          tone="warn"
          title="No trucks yet"
          body="Ask the office to add yours."
          action={{ label: "Check again", onPress: () => hauler.syncNow() }}
        />
      )}
      <Panel>
        <Controller
          control={control}
          name="truckId"
          render={({ field, fieldState }) => (
            <PickOrScanField
              kind="truck"
              label="Truck"
              options={inUse.map((truck) => ({
                value: truck.id,
                label: formatTruck(truck.code),
                barcode: truck.barcode,
              }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormField
          {...odometerField}
          control={control}
          name="odometer"
          label="Starting odometer"
          suffix={dairy.distanceUnit}
        />
      </Panel>
      {chosen && (
        <Panel divided>
          <FactRow label="Capacity" value={formatLbs(chosen.capacityLbs)} />
          {last !== undefined && (
            <FactRow
              label="Last reading"
              value={`${formatNumber(last)} ${dairy.distanceUnit}`}
            />
          )}
        </Panel>
      )}
      <Notice
        tone="neutral"
        icon="battery-charging-outline"
        title="Keep the phone on vehicle power"
        body="The office sees where the truck is until you end the shift."
      />

      {doubted && last !== undefined && (
        <OddOdometerSheet
          reading={doubted.startOdo}
          last={last}
          onKeep={() => start(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
      <LeaveGuard unsaved={odometer !== "" && !onShift} />
    </Screen>
  );
}
