import type { Typed } from "@milkshed/domain/typed-numbers";
import type * as z from "zod";

/** Holds a typed number to the bounds that the server will apply. */
export function within(bounds: z.ZodNumber, typed: Typed): Typed {
  if (typed.value === undefined) return typed;
  const error = bounds.safeParse(typed.value).error?.issues[0]?.message;
  return error ? { error } : typed;
}
