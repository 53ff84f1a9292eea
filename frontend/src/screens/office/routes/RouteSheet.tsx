import {
  createRoute,
  type RouteProgress,
  updateRoute,
} from "@milkshed/domain/endpoints/routes";
import { MAX_STOPS, routePlanSchema } from "@milkshed/domain/records/masters";
import { formatDay } from "@milkshed/domain/time";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import * as z from "zod";
import { CheckBox } from "@/components/CheckBox";
import { FormField } from "@/components/FormField";
import { FormDatePicker, FormPicker } from "@/components/FormPicker";
import { useServerForm } from "@/forms/useServerForm";
import { usePageDay } from "@/hooks/usePageDay";
import { usePageParams } from "@/hooks/usePageParams";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import { FieldRow, FormSheet } from "../masters/parts/FormSheet";
import {
  readRepeat,
  repeatOptions,
  repeatTextSchema,
  suggestedUntil,
} from "./repeatText";
import { plannedStopSchema, StopsEditor } from "./StopsEditor";
import { useHaulerChoices, usePlantChoices } from "./useChoices";

interface RouteSheetProps {
  date: string;
  /** The route to change. Without it, a new one is planned. */
  route?: RouteProgress;
  onClose: () => void;
}

const schema = routePlanSchema.pick({ name: true, date: true }).extend({
  ...repeatTextSchema.shape,
  haulerId: z.string().min(1, "Pick a hauler"),
  plantId: z.string(),
  stops: z
    .array(plannedStopSchema)
    .min(1, "Add at least one stop")
    .max(MAX_STOPS, `A route takes at most ${MAX_STOPS} stops`),
  laterToo: z.boolean(),
});

export function RouteSheet({
  date,
  route,
  onClose,
}: RouteSheetProps): ReactElement {
  const write = useWrite("routes", "masters");
  const [, setParams] = usePageParams();
  const { today } = usePageDay();
  // Fixed as the sheet opens, so that a retry plans no twin and a change made meanwhile is noticed.
  const [{ id, version }] = useState(
    () => route ?? { id: randomUUID(), version: undefined },
  );
  const haulers = useHaulerChoices(route?.haulerId);
  const plants = usePlantChoices(route?.plantId);

  const text = {
    name: route?.name ?? "",
    date,
    haulerId: route?.haulerId ?? "",
    plantId: route?.plantId ?? "",
    stops: route?.progress.filter(({ planned }) => planned) ?? [],
    every: "",
    until: suggestedUntil(date),
    laterToo: false,
  };
  const state = useServerForm(
    schema,
    text,
    async ({ every, until, laterToo, ...typed }) => {
      const plan = {
        ...typed,
        plantId: typed.plantId || null,
        stops: typed.stops.map(({ producerId }) => producerId),
      };
      if (route)
        await write(updateRoute, {
          params: { id },
          body: { ...plan, version, laterToo },
        });
      else
        await write(createRoute, {
          body: {
            ...plan,
            id,
            repeat: every ? readRepeat({ every, until }) : undefined,
          },
        });
      showToast({ title: "Route saved", body: plan.name });
      setParams({
        route: id,
        date: plan.date === today ? undefined : plan.date,
      });
      onClose();
    },
  );
  const { control } = state.form;
  const repeats = useWatch({ control, name: "every" }) !== "";

  return (
    <FormSheet
      title={route ? "Edit route" : "New route"}
      saveLabel="Save route"
      state={state}
      onClose={onClose}
    >
      <FieldRow>
        <FormField
          control={control}
          name="name"
          label="Name"
          autoFocus={!route}
        />
        <FormDatePicker control={control} name="date" label="Date" />
      </FieldRow>
      <FieldRow>
        <FormPicker
          control={control}
          name="haulerId"
          label="Hauler"
          options={haulers}
        />
        <FormPicker
          control={control}
          name="plantId"
          label="Usual plant"
          options={[{ value: "", label: "Any plant" }, ...plants]}
        />
      </FieldRow>
      {!route && (
        <FieldRow>
          <FormPicker
            control={control}
            name="every"
            label="Repeat"
            options={[{ value: "", label: "Just this day" }, ...repeatOptions]}
          />
          {repeats && (
            <FormDatePicker control={control} name="until" label="Until" />
          )}
        </FieldRow>
      )}
      {route?.repeatsUntil && (
        <Controller
          control={control}
          name="laterToo"
          render={({ field }) => (
            <CheckBox
              label={`Change its repeats too, up to ${formatDay(route.repeatsUntil ?? date)}`}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="stops"
        render={({ field, fieldState }) => (
          <StopsEditor
            stops={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
