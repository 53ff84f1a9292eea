import { putDairy } from "@milkshed/domain/endpoints/masters";
import { dairyInputSchema } from "@milkshed/domain/records/master-inputs";
import { unsetDairy, type Dairy } from "@milkshed/domain/records/masters";
import { distanceUnits, temperatureUnits } from "@milkshed/domain/units";
import { useContext, type ReactElement } from "react";
import { Controller } from "react-hook-form";
import type { Choice } from "@/components/ChoiceList";
import { FormField } from "@/components/FormField";
import { PickerField } from "@/components/PickerField";
import { useServerForm } from "@/forms/useServerForm";
import { DairyContext } from "@/hooks/useDairy";
import { showToast } from "@/stores/toast";
import { FieldRow, FormSheet } from "../parts/FormSheet";
import { useSave } from "../parts/useSave";
import { unitLabels, zoneChoices } from "./dairyChoices";

const unitChoice = (value: keyof typeof unitLabels): Choice => ({
  value,
  label: unitLabels[value],
});

export function DairySheet({ onClose }: { onClose: () => void }): ReactElement {
  const dairy = useContext(DairyContext);
  const save = useSave();
  const text = {
    ...dairy,
    name: dairy.name === unsetDairy.name ? "" : dairy.name,
  };
  const state = useServerForm(dairyInputSchema, text, async (body) => {
    await save(putDairy, { body });
    showToast({ title: "Changes saved" });
    onClose();
  });
  const { control } = state.form;

  const picker = (
    name: keyof Dairy,
    label: string,
    options: Choice[],
  ): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <PickerField
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <FormSheet
      title="Dairy settings"
      saveLabel="Save settings"
      state={state}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        {...state.returnKey()}
      />
      {picker("timeZone", "Time zone", zoneChoices(dairy.timeZone))}
      <FieldRow>
        {picker(
          "temperatureUnit",
          "Temperature",
          temperatureUnits.map(unitChoice),
        )}
        {picker("distanceUnit", "Distance", distanceUnits.map(unitChoice))}
      </FieldRow>
    </FormSheet>
  );
}
