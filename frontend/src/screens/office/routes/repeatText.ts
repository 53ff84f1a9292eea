import type { Repeat } from "@milkshed/domain/route-repeats";
import { plusDays } from "@milkshed/domain/time";
import { day } from "@milkshed/domain/values";
import * as z from "zod";

export const repeatOptions = [
  { value: "1", label: "Every day" },
  { value: "2", label: "Every other day" },
];

/** A repeat as a form holds it. An empty `every` is no repeat. */
export const repeatTextSchema = z.object({ every: z.string(), until: day });

const SUGGESTED_DAYS = 30;

export function suggestedUntil(date: string): string {
  return plusDays(date, SUGGESTED_DAYS);
}

export function readRepeat({
  every,
  until,
}: z.infer<typeof repeatTextSchema>): Repeat {
  return { everyDays: every === "2" ? 2 : 1, until };
}
