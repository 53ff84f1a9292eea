import * as z from "zod";

/** The building blocks of every input schema. Their bounds keep each value storable. */

export const id = z.guid("This is not a valid id").toLowerCase();

const inOurEra = (value: string): boolean => value > "1960" && value < "3000";

export const instant = z.iso
  .datetime({ offset: true, error: "This is not a valid time" })
  .refine(inOurEra, "This is not a possible time");

/** A calendar date in the dairy's time zone, as yyyy-MM-dd. */
export const day = z.iso
  .date("This is not a valid date")
  .refine(inOurEra, "This is not a possible date");

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/gu;

export function text(maxLength: number): z.ZodString {
  return z
    .string("Required")
    .max(maxLength, `Use at most ${maxLength} characters`)
    .overwrite((value) => value.replace(unstorable, "").trim());
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1, "Required");
}

export const MAX_BARCODE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_POUNDS = 1_000_000;
export const MAX_READING = 100_000;

export const name = requiredText(120);
export const barcode = requiredText(MAX_BARCODE_LENGTH);
export const note = text(MAX_NOTE_LENGTH);
export const reason = requiredText(MAX_NOTE_LENGTH);

function between(number: z.ZodNumber, low: number, high: number): z.ZodNumber {
  const message = `Enter a number from ${low} to ${high.toLocaleString("en-US")}`;
  return number.min(low, message).max(high, message);
}

const decimal = z.number("Enter a number");
const whole = z.int("Enter a whole number");

export const latitude = between(decimal, -90, 90);
export const longitude = between(decimal, -180, 180);
export const reading = between(decimal, 0, MAX_READING);
export const celsius = between(decimal, -100, 200);
export const pounds = between(whole, 0, MAX_POUNDS);
export const weight = between(whole, 1, MAX_POUNDS);
export const odometer = between(whole, 0, 9_999_999);
