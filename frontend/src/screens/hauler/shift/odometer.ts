import { checkEndOdometer } from "@milkshed/domain/shifts";
import { parseWhole, type Typed } from "@milkshed/domain/typed-numbers";
import * as value from "@milkshed/domain/values";
import { within } from "@/forms/within";

export const odometerField = {
  big: true,
  keyboardType: "number-pad",
  returnKeyType: "done",
  maxLength: 12,
} as const;

/** A typed reading. One that ends a shift is held to the reading that started it. */
export function readOdometer(typed: string, startOdo = 0): Typed {
  const reading = within(value.odometer, parseWhole(typed));
  const problem =
    reading.value !== undefined && checkEndOdometer(startOdo, reading.value);
  return problem ? { error: problem.message } : reading;
}
