import type { FieldErrors, FieldValues, ResolverResult } from "react-hook-form";

/** A reading of a form's text as a resolver returns it: the result, or else a message for each field at fault. */
export function resolved<Text extends FieldValues, Result>(
  result: Result | null,
  messages: NoInfer<Partial<Record<keyof Text, string>>>,
): ResolverResult<Text, Result> {
  if (result !== null) return { values: result, errors: {} };
  const faults = Object.entries(messages)
    .filter(([, message]) => message)
    .map(([name, message]) => [name, { type: "validate", message }]);
  return {
    values: {},
    errors: Object.fromEntries(faults) as FieldErrors<Text>,
  };
}
