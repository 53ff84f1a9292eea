import {
  createTank,
  updateTank,
  type Farm,
  type TankDetail,
} from "@milkshed/domain/endpoints/masters";
import { tankSchema, type Producer } from "@milkshed/domain/records/masters";
import { nextTankName, stickUnitLabels } from "@milkshed/domain/tanks";
import { stickUnits } from "@milkshed/domain/units";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormField } from "@/components/FormField";
import { ProducerPicker } from "@/components/office/ProducerPicker";
import { PickerField } from "@/components/PickerField";
import { Sheet } from "@/components/Sheet";
import { barcodeField, orBlank, typedWeight } from "../parts/fields";
import { FieldRow, FormSheet } from "../parts/FormSheet";
import { useMasterForm, type EditorProps } from "../parts/useMasterForm";
import { useSave } from "../parts/useSave";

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
  const save = useSave();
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
      save(createTank, { body: { ...fields, producerId: farm.id } }),
    change: (id, body) => save(updateTank, { params: { id }, body }),
  });
  const { value, onChange } = useController({
    control: form.control,
    name: "stickUnit",
  }).field;

  return (
    <FormSheet {...sheet} subtitle={`${farm.name} · ${farm.producerNo}`}>
      <FormField {...field("barcode", "name")} {...barcodeField} autoFocus />
      <FieldRow>
        <FormField {...field("name", "maxLbs")} label="Name" />
        <PickerField
          label="Stick"
          options={sticks}
          value={value}
          onChange={onChange}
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
