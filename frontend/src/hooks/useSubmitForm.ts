import { useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { TextInputProps } from "react-native";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { ServerError } from "@/services/server";

type ReturnKey = Pick<
  TextInputProps,
  "returnKeyType" | "submitBehavior" | "onSubmitEditing"
>;

export interface SubmitForm<Values extends FieldValues, Checked = Values> {
  form: UseFormReturn<Values, unknown, Checked>;
  submit: () => Promise<void>;
  busy: boolean;
  /** Why the last try failed, unless a field shows it. */
  failure: string | null;
  /** Makes a field's return key move to the next field, or submit when there is none. */
  getReturnKeyProps: (next?: Path<Values>) => ReturnKey;
}

/** A form that validates with `resolver`, calls `send`, and shows a server error on the field that it names. */
export function useSubmitForm<
  Values extends FieldValues,
  Checked extends FieldValues,
>(
  resolver: Resolver<Values, unknown, Checked>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  send: (values: Checked) => Promise<void>,
): SubmitForm<Values, Checked> {
  const form = useForm<Values, unknown, Checked>({
    resolver,
    defaultValues,
  });
  const [failure, setFailure] = useState<string | null>(null);
  const { running, run } = useSingleFlight(setFailure);

  async function sendChecked(values: Checked): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      if (!(
        error instanceof ServerError &&
        error.field &&
        error.field in values
      ))
        throw error;
      form.setError(
        error.field as Path<Values>,
        { message: error.message },
        { shouldFocus: true },
      );
    }
  }

  function submit(): Promise<void> {
    setFailure(null);
    return run(form.handleSubmit(sendChecked));
  }

  function getReturnKeyProps(next?: Path<Values>): ReturnKey {
    if (!next) return { returnKeyType: "go", onSubmitEditing: submit };
    return {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(next),
    };
  }

  return { form, submit, busy: running, failure, getReturnKeyProps };
}
