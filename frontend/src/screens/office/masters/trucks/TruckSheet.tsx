import { createTruck, updateTruck } from "@milkshed/domain/endpoints/masters";
import { truckSchema, type Truck } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FormField } from "@/components/FormField";
import { barcodeField, typedWeight } from "../parts/fields";
import { FieldRow, FormSheet } from "../parts/FormSheet";
import { useMasterForm, type EditorProps } from "../parts/useMasterForm";
import { useSave } from "../parts/useSave";

const schema = truckSchema
  .pick({ code: true, barcode: true })
  .extend({ capacityLbs: typedWeight });

export function TruckSheet(props: EditorProps<Truck>): ReactElement {
  const { code = "", barcode = "", capacityLbs = "" } = props.before ?? {};
  const save = useSave();
  const { sheet, field } = useMasterForm({
    ...props,
    noun: "truck",
    schema,
    text: { code, barcode, capacityLbs: String(capacityLbs) },
    add: (body) => save(createTruck, { body }),
    change: (id, body) => save(updateTruck, { params: { id }, body }),
  });
  return (
    <FormSheet {...sheet}>
      <FieldRow>
        <FormField
          {...field("code", "capacityLbs")}
          label="Code"
          hint="The number on its door"
          autoFocus
        />
        <FormField
          {...field("capacityLbs", "barcode")}
          label="Capacity"
          hint="No load can go above this"
          suffix="lbs"
          keyboardType="number-pad"
        />
      </FieldRow>
      <FormField {...field("barcode")} {...barcodeField} />
    </FormSheet>
  );
}
