import { splitPosition } from "@milkshed/domain/coordinates";
import type { ComponentProps, ReactElement } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { FormField } from "@/components/FormField";
import { FieldRow } from "@/components/office/FormSheet";

type Bound<Text extends FieldValues, Checked> = Omit<
  ComponentProps<typeof FormField<Text, Checked>>,
  "label"
>;

interface PositionFieldsProps<Text extends FieldValues, Checked> {
  lat: Bound<Text, Checked>;
  lng: Bound<Text, Checked>;
  setValue: (
    name: "lat" | "lng",
    text: string,
    options: { shouldDirty: boolean; shouldValidate: boolean },
  ) => void;
}

/** A position copied from a map has both numbers, and fills both fields. */
export function PositionFields<Text extends FieldValues, Checked>({
  lat,
  lng,
  setValue,
}: PositionFieldsProps<Text, Checked>): ReactElement {
  function spread(text: string): void {
    const position = splitPosition(text);
    if (!position) return;
    for (const name of ["lat", "lng"] as const)
      setValue(name, position[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
  }
  const typed = String(useWatch({ control: lat.control, name: lat.name }));

  return (
    <FieldRow>
      <FormField
        {...lat}
        label="Latitude"
        hint="Or paste both from a map"
        onBlur={() => spread(typed)}
      />
      <FormField
        {...lng}
        label="Longitude"
        hint="West is negative, as in -90.171"
      />
    </FieldRow>
  );
}
