import {
  createProducer,
  updateProducer,
} from "@milkshed/domain/endpoints/masters";
import {
  type Producer,
  producerSchema,
} from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FormField } from "@/components/FormField";
import { FormSheet } from "@/components/office/FormSheet";
import { useWrite } from "@/hooks/useWrite";
import { typedPosition } from "../parts/fields";
import { PositionFields } from "../parts/PositionFields";
import { type EditorProps, useMasterForm } from "../parts/useMasterForm";

const schema = producerSchema
  .pick({ name: true, producerNo: true })
  .extend(typedPosition);

export function ProducerSheet(props: EditorProps<Producer>): ReactElement {
  const { name = "", producerNo = "", lat = "", lng = "" } = props.before ?? {};
  const write = useWrite("masters");
  const { form, sheet, field } = useMasterForm({
    ...props,
    noun: "producer",
    schema,
    text: { name, producerNo, lat: String(lat), lng: String(lng) },
    add: (body) => write(createProducer, { body }),
    change: (id, body) => write(updateProducer, { params: { id }, body }),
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
