import { zodResolver } from "@hookform/resolvers/zod";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type * as z from "zod";
import { type SubmitForm, useSubmitForm } from "@/hooks/useSubmitForm";

/** A `useSubmitForm` that validates with a zod `schema`. */
export function useServerForm<
  Values extends FieldValues,
  Checked extends FieldValues,
>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  send: (values: Checked) => Promise<void>,
): SubmitForm<Values, Checked> {
  return useSubmitForm(zodResolver(schema), defaultValues, send);
}
