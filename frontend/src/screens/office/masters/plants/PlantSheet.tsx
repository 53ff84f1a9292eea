import { createPlant, updatePlant } from "@milkshed/domain/endpoints/masters";
import { plantSchema, type Plant } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FormField } from "@/components/FormField";
import { barcodeField, typedPosition } from "../parts/fields";
import { FormSheet } from "../parts/FormSheet";
import { PositionFields } from "../parts/PositionFields";
import { useMasterForm, type EditorProps } from "../parts/useMasterForm";
import { useSave } from "../parts/useSave";

const schema = plantSchema
  .pick({ name: true, barcode: true })
  .extend(typedPosition);

export function PlantSheet(props: EditorProps<Plant>): ReactElement {
  const { name = "", barcode = "", lat = "", lng = "" } = props.before ?? {};
  const save = useSave();
  const { form, sheet, field } = useMasterForm({
    ...props,
    noun: "plant",
    schema,
    text: { name, barcode, lat: String(lat), lng: String(lng) },
    add: (body) => save(createPlant, { body }),
    change: (id, body) => save(updatePlant, { params: { id }, body }),
  });
  return (
    <FormSheet {...sheet}>
      <FormField {...field("name", "barcode")} label="Name" autoFocus />
      <FormField {...field("barcode", "lat")} {...barcodeField} />
      <PositionFields
        lat={field("lat", "lng")}
        lng={field("lng")}
        setValue={form.setValue}
      />
    </FormSheet>
  );
}
