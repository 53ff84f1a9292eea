import {
  createProducer,
  updateProducer,
} from "@milkshed/domain/endpoints/masters";
import {
  producerSchema,
  type Producer,
} from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FormField } from "@/components/FormField";
import { typedPosition } from "../parts/fields";
import { FormSheet } from "../parts/FormSheet";
import { PositionFields } from "../parts/PositionFields";
import { useMasterForm, type EditorProps } from "../parts/useMasterForm";
import { useSave } from "../parts/useSave";

const schema = producerSchema
  .pick({ name: true, producerNo: true })
  .extend(typedPosition);

export function ProducerSheet(props: EditorProps<Producer>): ReactElement {
  const { name = "", producerNo = "", lat = "", lng = "" } = props.before ?? {};
  const save = useSave();
  const { form, sheet, field } = useMasterForm({
    ...props,
    noun: "producer",
    schema,
    text: { name, producerNo, lat: String(lat), lng: String(lng) },
    add: (body) => save(createProducer, { body }),
    change: (id, body) => save(updateProducer, { params: { id }, body }),
  });
  return (
    <FormSheet {...sheet}>
      <FormField {...field("name", "producerNo")} label="Name" autoFocus />
      <FormField
        {...field("producerNo", "lat")}
        label="Producer number"
        hint="As payroll has it, with any leading zeros"
      />
      <PositionFields
        lat={field("lat", "lng")}
        lng={field("lng")}
        setValue={form.setValue}
      />
    </FormSheet>
  );
}
