import { listOpenShifts } from "@milkshed/domain/endpoints/loads";
import { listTrucks } from "@milkshed/domain/endpoints/masters";
import { formatTruck } from "@milkshed/domain/format";
import { dayOf, formatDay, momentAt } from "@milkshed/domain/time";
import { parseWhole } from "@milkshed/domain/typed-numbers";
import { numberFrom } from "@milkshed/domain/typed-schema";
import { odometer } from "@milkshed/domain/values";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { FormField } from "@/components/FormField";
import { FormPicker, FormTimePicker } from "@/components/FormPicker";
import { FieldRow, FormSheet } from "@/components/office/FormSheet";
import { useServerForm } from "@/forms/useServerForm";
import { useDairy } from "@/hooks/useDairy";
import { useHaulerChoices } from "@/hooks/useOfficeChoices";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import { useServerData } from "@/hooks/useServerData";
import { useCall } from "@/hooks/useUser";
import * as z from "zod";

interface PaperLoadSheetProps {
  date: string;
  routes: { id: string; name: string; haulerId: string }[];
  onOpened: (loadId: string) => void;
  onClose: () => void;
}

const schema = z.object({
  haulerId: z.string().min(1, "Pick a hauler"),
  truckId: z.string().min(1, "Pick a truck"),
  routeId: z.string(),
  clock: z.string().min(1, "Required"),
  startOdo: numberFrom(parseWhole, odometer),
});

/** Opens a load that no phone has sent, for its paper tickets to go on. */
export function PaperLoadSheet({
  date,
  routes,
  onOpened,
  onClose,
}: PaperLoadSheetProps): ReactElement {
  const call = useCall();
  const send = useOfficeOperation();
  const { timeZone } = useDairy();
  const trucks =
    useServerData(listTrucks, {}, ["masters"]).data?.trucks.filter(
      ({ active }) => active,
    ) ?? [];

  const blank = {
    haulerId: "",
    truckId: "",
    routeId: "",
    clock: "",
    startOdo: "",
  };
  const state = useServerForm(
    schema,
    blank,
    async ({ haulerId, truckId, routeId, clock, startOdo }) => {
      const at = momentAt(date, clock, timeZone);
      const { shifts } = await call(listOpenShifts, { query: { haulerId } });
      // A shift made from paper is over already, so that it shows on no map and no phone.
      const shift =
        shifts.find(
          (open) =>
            open.truckId === truckId &&
            dayOf(open.startedAt, timeZone) === date,
        ) ??
        (await send("shift", {
          haulerId,
          truckId,
          startOdo,
          startedAt: at,
          endedAt: at,
        }));
      const route = routes.find(
        (each) => each.id === routeId && each.haulerId === haulerId,
      );
      const load = await send("load", {
        shiftId: shift.id,
        routeId: route?.id,
        createdAt: at,
      });
      onOpened(load.id);
      onClose();
    },
  );
  const { control } = state.form;
  const chosenHauler = useWatch({ control, name: "haulerId" });
  const ownRoutes = routes.flatMap(({ id, name, haulerId }) =>
    haulerId === chosenHauler ? { value: id, label: name } : [],
  );

  return (
    <FormSheet
      title={`Open a paper load for ${formatDay(date)}`}
      subtitle="For a load that no phone has sent. You add its tickets and delivery next."
      saveLabel="Open load"
      state={state}
      onClose={onClose}
    >
      <FieldRow>
        <FormPicker
          control={control}
          name="haulerId"
          label="Hauler"
          options={useHaulerChoices()}
        />
        <FormPicker
          control={control}
          name="truckId"
          label="Truck"
          options={trucks.map(({ id, code }) => ({
            value: id,
            label: formatTruck(code),
          }))}
        />
      </FieldRow>
      <FormPicker
        control={control}
        name="routeId"
        label="Route"
        options={[{ value: "", label: "No route" }, ...ownRoutes]}
      />
      <FieldRow>
        <FormTimePicker control={control} name="clock" label="Start time" />
        <FormField
          control={control}
          name="startOdo"
          label="Starting odometer"
          keyboardType="number-pad"
          {...state.getReturnKeyProps()}
        />
      </FieldRow>
    </FormSheet>
  );
}
