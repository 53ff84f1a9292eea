import {
  createTank,
  type Farm,
  type TankDetail,
  updateTank,
} from "@milkshed/domain/endpoints/masters";
import { type Producer, tankSchema } from "@milkshed/domain/records/masters";
import { nextTankName, stickUnitLabels } from "@milkshed/domain/tanks";
import { stickUnits } from "@milkshed/domain/units";
import { type ReactElement, useState } from "react";
import { FormField } from "@/components/FormField";
import { FormPicker } from "@/components/FormPicker";
import { FieldRow, FormSheet } from "@/components/office/FormSheet";
import { ProducerPicker } from "@/components/office/ProducerPicker";
import { Sheet } from "@/components/Sheet";
import { useWrite } from "@/hooks/useWrite";
import { barcodeField, orBlank, typedWeight } from "../parts/fields";
import { type EditorProps, useMasterForm } from "../parts/useMasterForm";

const schema = tankSchema
  .pick({ name: true, barcode: true, stickUnit: true })
  .extend({ maxLbs: orBlank(typedWeight) });

const sticks = stickUnits.map((value) => ({
  value,
  label: stickUnitLabels[value],
}));

interface TankSheetProps extends EditorProps<TankDetail> {
  farm: Producer & Partial<Farm>;
}

export function TankSheet({ farm, ...props }: TankSheetProps): ReactElement {
  const {
    name = nextTankName(farm.tanks ?? []),
    barcode = "",
    stickUnit = "number",
    maxLbs,
    maxLbsByHand,
  } = props.before ?? {};
  const write = useWrite("masters");
  const { form, sheet, field } = useMasterForm({
    ...props,
    noun: "tank",
    schema,
    text: {
      name,
      barcode,
      stickUnit,
      maxLbs: maxLbsByHand ? String(maxLbs) : "",
    },
    add: (fields) =>
      write(createTank, { body: { ...fields, producerId: farm.id } }),
    change: (id, body) => write(updateTank, { params: { id }, body }),
  });

  return (
    <FormSheet {...sheet} subtitle={`${farm.name} · ${farm.producerNo}`}>
      <FormField {...field("barcode", "name")} {...barcodeField} autoFocus />
      <FieldRow>
        <FormField {...field("name", "maxLbs")} label="Name" />
        <FormPicker
          control={form.control}
          name="stickUnit"
          label="Stick"
          options={sticks}
        />
      </FieldRow>
      <FormField
        {...field("maxLbs")}
        label="Capacity"
        hint="Leave it blank to follow the chart’s last row"
        suffix="lbs"
        keyboardType="number-pad"
      />
    </FormSheet>
  );
}

/** Asks first whose tank it is, since a tank never moves to another farm. */
export function NewTankSheet(props: EditorProps<never>): ReactElement {
  const [farm, setFarm] = useState<Farm | null>(null);
  return farm ? (
    <TankSheet {...props} farm={farm} />
  ) : (
    <Sheet
      visible
      title="New tank"
      subtitle="Which farm is it on?"
      cancelLabel="Cancel"
      onClose={props.onClose}
    >
      <ProducerPicker autoFocus onPick={setFarm} />
    </Sheet>
  );
}
