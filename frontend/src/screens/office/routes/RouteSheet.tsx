import {
  createRoute,
  type RouteProgress,
  updateRoute,
} from "@milkshed/domain/endpoints/routes";
import { formatDay } from "@milkshed/domain/time";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { CheckBox } from "@/components/CheckBox";
import { FormField } from "@/components/FormField";
import { FormDatePicker, FormPicker } from "@/components/FormPicker";
import { ConflictNotice } from "@/components/office/ConflictNotice";
import { FieldRow, FormSheet } from "@/components/office/FormSheet";
import { useEditConflict } from "@/forms/useEditConflict";
import { useServerForm } from "@/forms/useServerForm";
import { useHaulerChoices, usePlantChoices } from "@/hooks/useOfficeChoices";
import { usePageDay } from "@/hooks/usePageDay";
import { usePageParams } from "@/hooks/usePageParams";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import { readRepeat, repeatOptions } from "./repeatText";
import {
  describeRoute,
  getChangedFields,
  getInitialValues,
  routeFormSchema,
  type RouteFormValues,
  toRoutePlan,
} from "./routeForm";
import { StopsEditor } from "./StopsEditor";

interface RouteSheetProps {
  date: string;
  /** The route to change. Without it, a new one is planned. */
  route?: RouteProgress;
  onClose: () => void;
}

export function RouteSheet({
  date,
  route,
  onClose,
}: RouteSheetProps): ReactElement {
  const write = useWrite("routes", "masters");
  const [, setParams] = usePageParams();
  const { today } = usePageDay();
  // A stable id stops a retried request from creating a second route.
  const [id] = useState(() => route?.id ?? randomUUID());
  const [initialValues] = useState(() => getInitialValues(date, route));
  const { base, hasConflict, acknowledgeChange } = useEditConflict(route);
  const haulers = useHaulerChoices(initialValues.haulerId);
  const plants = usePlantChoices(initialValues.plantId);

  async function saveRoute(values: RouteFormValues): Promise<void> {
    const plan = toRoutePlan(values);
    const saved = base
      ? await write(updateRoute, {
          params: { id },
          body: {
            ...getChangedFields(toRoutePlan(initialValues), plan),
            version: base.version,
            laterToo: values.laterToo,
          },
        })
      : await write(createRoute, {
          body: {
            ...plan,
            id,
            repeat: values.every ? readRepeat(values) : undefined,
          },
        });
    showToast({ title: "Route saved", body: saved.name });
    setParams({
      route: id,
      date: saved.date === today ? undefined : saved.date,
    });
    onClose();
  }

  const state = useServerForm(routeFormSchema, initialValues, saveRoute);
  const { control } = state.form;
  const repeats = useWatch({ control, name: "every" }) !== "";

  return (
    <FormSheet
      title={route ? "Edit route" : "New route"}
      saveLabel="Save route"
      state={state}
      conflictNotice={
        hasConflict && !state.busy && base && route ? (
          <ConflictNotice
            noun="route"
            baseFacts={describeRoute(base)}
            currentFacts={describeRoute(route)}
            onAcknowledge={acknowledgeChange}
          />
        ) : undefined
      }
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
