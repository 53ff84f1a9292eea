import { useState } from "react";
import {
  type FieldErrors,
  type Resolver,
  useForm,
  type UseFormReturn,
  useFormState,
  useWatch,
} from "react-hook-form";
import {
  blocksSave,
  type FormFacts,
  type Issue,
  readTicket,
} from "./readTicket";
import type { Measured, TicketText } from "./ticketText";

export type TicketForm = UseFormReturn<TicketText, FormFacts, Measured>;

export interface TicketFormProps {
  form: TicketForm;
  facts: FormFacts;
}

function resolverFor(
  facts: FormFacts,
): Resolver<TicketText, FormFacts, Measured> {
  return (text) => {
    const { measured, issues } = readTicket(text, facts);
    if (measured) return { values: measured, errors: {} };
    const errors: FieldErrors<TicketText> = {};
    const byBox = { ...issues, reading: issues.reading ?? issues.lbs };
    for (const name of [
      "reading",
      "endReading",
      "temperature",
      "note",
      "sample",
    ] as const) {
      const found = byBox[name];
      if (found) errors[name] = { type: found.kind, message: found.message };
    }
    return { values: {}, errors };
  };
}

/** The form behind the ticket's fields. Its owner does not render again as they are typed in. */
export function useTicketForm(
  defaultValues: TicketText,
  facts: FormFacts,
): TicketForm {
  return useForm({ defaultValues, resolver: resolverFor(facts) });
}

/** Whether an entry is plainly wrong. It follows every keystroke, so call it in the Save button alone. */
export function useSaveBlocked({ form, facts }: TicketFormProps): boolean {
  const typed = useWatch({ control: form.control });
  return blocksSave(readTicket({ ...form.getValues(), ...typed }, facts));
}

export interface ShownIssue {
  message?: string;
  onChangeText: () => void;
  onBlur: () => void;
}

/** Holds back the message of a blank or half-typed box until the person leaves it or tries to save. */
export function useShownIssue(
  form: TicketForm,
  issue: Issue | undefined,
): ShownIssue {
  const { submitCount } = useFormState({ control: form.control });
  // While the box is being typed in, this is the number of tries at Save before the last key.
  const [typing, setTyping] = useState<number | "untouched" | "left">(
    "untouched",
  );
  const waiting =
    typing === submitCount ||
    (typing === "untouched" && submitCount === 0 && issue?.kind === "blank");
  return {
    message: issue?.kind === "wrong" || !waiting ? issue?.message : undefined,
    onChangeText: () => setTyping(submitCount),
    onBlur: () => setTyping((was) => (was === "untouched" ? was : "left")),
  };
}
