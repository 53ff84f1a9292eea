import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";
import { Field, type FieldProps } from "@/components/Field";

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  "value" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>["rules"];
}

/** A Field that keeps its text in a react-hook-form and shows that form's error. `setFocus` reaches it. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  error,
  onChangeText,
  onBlur,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field
      {...rest}
      ref={ref}
      value={String(field.value ?? "")}
      error={error ?? fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
