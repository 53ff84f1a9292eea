import type { ReactElement } from "react";
import { type FieldPathByValue, useController } from "react-hook-form";
import { Field, type FieldProps } from "@/components/Field";
import type { TicketText } from "./ticketText";
import type { TicketForm } from "./useTicketForm";

interface TicketBoxProps extends Omit<FieldProps, "value" | "ref"> {
  form: TicketForm;
  name: FieldPathByValue<TicketText, string>;
}

/** One box of the ticket. Unlike a FormField it leaves the error to its group, which knows when to show it. */
export function TicketBox({
  form,
  name,
  onChangeText,
  ...rest
}: TicketBoxProps): ReactElement {
  const {
    field: { ref, value, onChange },
  } = useController({ control: form.control, name });
  return (
    <Field
      autoComplete="off"
      {...rest}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChangeText?.(text);
        onChange(text);
      }}
    />
  );
}
