import { putDairy } from "@milkshed/domain/endpoints/masters";
import { dairyInputSchema } from "@milkshed/domain/records/master-inputs";
import { distanceUnits, temperatureUnits } from "@milkshed/domain/units";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import { type ReactElement, useContext } from "react";
import type { Choice } from "@/components/ChoiceList";
import { FormField } from "@/components/FormField";
import { FormPicker } from "@/components/FormPicker";
import { FieldRow, FormSheet } from "@/components/office/FormSheet";
import { useServerForm } from "@/forms/useServerForm";
import { DairyContext } from "@/hooks/useDairy";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import { unitLabels, zoneChoices } from "./dairyChoices";

const unitChoice = (value: keyof typeof unitLabels): Choice => ({
  value,
  label: unitLabels[value],
});

export function DairySheet({ onClose }: { onClose: () => void }): ReactElement {
  const dairy = useContext(DairyContext);
  const write = useWrite("masters");
  const text = {
    ...dairy,
    name: dairy.name === unsetDairy.name ? "" : dairy.name,
  };
  const state = useServerForm(dairyInputSchema, text, async (body) => {
    await write(putDairy, { body });
    showToast({ title: "Changes saved" });
    onClose();
  });
  const { control } = state.form;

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
        {...state.getReturnKeyProps()}
      />
      <FormPicker
        control={control}
        name="timeZone"
        label="Time zone"
        options={zoneChoices(dairy.timeZone)}
      />
      <FieldRow>
        <FormPicker
          control={control}
          name="temperatureUnit"
          label="Temperature"
          options={temperatureUnits.map(unitChoice)}
        />
        <FormPicker
          control={control}
          name="distanceUnit"
          label="Distance"
          options={distanceUnits.map(unitChoice)}
        />
      </FieldRow>
    </FormSheet>
  );
}
