import * as z from "zod";
import type { Typed } from "./typed-numbers";

/** A schema that reads a number out of text, and holds it to the bounds that the server applies. */
export function numberFrom(
  parse: (text: string) => Typed,
  bounds: z.ZodNumber,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const typed = parse(text);
      if (typed.error !== undefined) context.addIssue(typed.error);
      return typed.value ?? z.NEVER;
    })
    .pipe(bounds);
}
