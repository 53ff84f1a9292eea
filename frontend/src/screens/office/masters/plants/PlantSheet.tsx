import { createPlant, updatePlant } from "@milkshed/domain/endpoints/masters";
import { type Plant, plantSchema } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FormField } from "@/components/FormField";
import { FormSheet } from "@/components/office/FormSheet";
import { useWrite } from "@/hooks/useWrite";
import { barcodeField, typedPosition } from "../parts/fields";
import { PositionFields } from "../parts/PositionFields";
import { type EditorProps, useMasterForm } from "../parts/useMasterForm";

const schema = plantSchema
  .pick({ name: true, barcode: true })
  .extend(typedPosition);

export function PlantSheet(props: EditorProps<Plant>): ReactElement {
  const { name = "", barcode = "", lat = "", lng = "" } = props.before ?? {};
  const write = useWrite("masters");
  const { form, sheet, field } = useMasterForm({
    ...props,
    noun: "plant",
    schema,
    text: { name, barcode, lat: String(lat), lng: String(lng) },
    add: (body) => write(createPlant, { body }),
    change: (id, body) => write(updatePlant, { params: { id }, body }),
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
