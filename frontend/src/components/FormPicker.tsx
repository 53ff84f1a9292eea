import type { ComponentType, ReactElement } from "react";
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from "react-hook-form";
import { DateField } from "./DateField";
import { PickerField } from "./PickerField";
import { TimeField } from "./TimeField";

type Bound<Props> = <Values extends FieldValues, Checked>(
  props: Omit<Props, "value" | "onChange" | "error"> & {
    control: Control<Values, unknown, Checked>;
    name: Path<Values>;
  },
) => ReactElement;

/** Binds a field that is picked, not typed, to react-hook-form. */
function bind<Props extends object>(
  Picker: ComponentType<Props>,
): Bound<Props> {
  return function BoundPicker({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const state = {
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Picker {...({ ...props, ...state } as Props)} />;
  };
}

export const FormPicker = bind(PickerField);
export const FormDatePicker = bind(DateField);
export const FormTimePicker = bind(TimeField);
