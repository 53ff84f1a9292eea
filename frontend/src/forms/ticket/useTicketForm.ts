import { useState } from "react";
import {
  type Resolver,
  useForm,
  type UseFormReturn,
  useFormState,
  useWatch,
} from "react-hook-form";
import { resolved } from "../resolved";
import {
  findBlockingField,
  type FormFacts,
  type Issue,
  type IssueField,
  readTicket,
} from "./readTicket";
import type { Measured, TicketText } from "./ticketText";

export type TicketForm = UseFormReturn<TicketText, FormFacts, Measured>;

export interface TicketFormProps {
  form: TicketForm;
  facts: FormFacts;
}

function createResolver(
  facts: FormFacts,
): Resolver<TicketText, FormFacts, Measured> {
  return (text) => {
    const { measured, issues } = readTicket(text, facts);
    return resolved(measured, {
      reading: (issues.reading ?? issues.lbs)?.message,
      endReading: issues.endReading?.message,
      temperature: issues.temperature?.message,
      note: issues.note?.message,
      sample: issues.sample?.message,
    });
  };
}

/** The form behind the ticket's fields. Its owner does not render again as they are typed in. */
export function useTicketForm(
  defaultValues: TicketText,
  facts: FormFacts,
): TicketForm {
  return useForm({ defaultValues, resolver: createResolver(facts) });
}

/** The field that disables Save, if any. It re-renders on every keystroke, so call it only in a leaf component. */
export function useBlockingField({
  form,
  facts,
}: TicketFormProps): IssueField | undefined {
  const values = useWatch({ control: form.control });
  return findBlockingField(
    readTicket({ ...form.getValues(), ...values }, facts),
  );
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
