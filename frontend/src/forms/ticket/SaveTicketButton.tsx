import type { ReactElement } from "react";
import {
  ActionButton,
  type ActionButtonProps,
} from "@/components/ActionButton";
import { type TicketFormProps, useBlockingField } from "./useTicketForm";

/** Off while an entry is wrong. With boxes merely empty it stays on, and a tap points them out. */
export function SaveTicketButton({
  form,
  facts,
  disabled,
  ...button
}: TicketFormProps & ActionButtonProps): ReactElement {
  const blocked = useBlockingField({ form, facts }) !== undefined;
  return <ActionButton {...button} disabled={disabled || blocked} />;
}
