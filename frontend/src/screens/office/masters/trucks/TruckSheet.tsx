import { createTruck, updateTruck } from "@milkshed/domain/endpoints/masters";
import { type Truck, truckSchema } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FormField } from "@/components/FormField";
import { FieldRow, FormSheet } from "@/components/office/FormSheet";
import { useWrite } from "@/hooks/useWrite";
import { barcodeField, typedWeight } from "../parts/fields";
import { type EditorProps, useMasterForm } from "../parts/useMasterForm";

const schema = truckSchema
  .pick({ code: true, barcode: true })
  .extend({ capacityLbs: typedWeight });

export function TruckSheet(props: EditorProps<Truck>): ReactElement {
  const { code = "", barcode = "", capacityLbs = "" } = props.before ?? {};
  const write = useWrite("masters");
  const { sheet, field } = useMasterForm({
    ...props,
    noun: "truck",
    schema,
    text: { code, barcode, capacityLbs: String(capacityLbs) },
    add: (body) => write(createTruck, { body }),
    change: (id, body) => write(updateTruck, { params: { id }, body }),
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
