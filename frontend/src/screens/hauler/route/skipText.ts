import type { SkipReason } from "@milkshed/domain/stops";
import { parseDecimal, type Typed } from "@milkshed/domain/typed-numbers";
import { type TemperatureUnit, toCelsius } from "@milkshed/domain/units";
import * as value from "@milkshed/domain/values";
import { within } from "@/forms/within";

export interface SkipText {
  producerId: string | null;
  reason: SkipReason | null;
  temperature: string;
  note: string;
}

export interface Skip {
  producerId: string;
  reason: SkipReason;
  tempC: number | null;
  note: string | null;
}

function readCelsius(typed: string, unit: TemperatureUnit): Typed {
  const degrees = parseDecimal(typed);
  if (degrees.value === undefined) return degrees;
  const tempC = within(value.celsius, {
    value: toCelsius(degrees.value, unit),
  });
  return tempC.error ? { error: "Check this temperature" } : tempC;
}

/** Refused milk needs its temperature, and "Other" a note. */
export function readSkip(
  text: SkipText,
  unit: TemperatureUnit,
): { skip: Skip | null; errors: Partial<Record<keyof SkipText, string>> } {
  const { producerId, reason } = text;
  const note = text.note.trim() || null;
  const tempC =
    reason === "milk_refused" ? readCelsius(text.temperature, unit) : null;
  const errors = {
    producerId: producerId ? undefined : "Choose the stop",
    reason: reason ? undefined : "Choose a reason",
    temperature: tempC?.error,
    note:
      reason === "other" && !note ? "Say why you are skipping it" : undefined,
  };
  const complete = producerId && reason && !errors.temperature && !errors.note;
  return {
    skip: complete
      ? { producerId, reason, tempC: tempC?.value ?? null, note }
      : null,
    errors,
  };
}
