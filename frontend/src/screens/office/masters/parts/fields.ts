import { parseCoordinate } from "@milkshed/domain/coordinates";
import { parseWhole } from "@milkshed/domain/typed-numbers";
import { numberFrom } from "@milkshed/domain/typed-schema";
import * as value from "@milkshed/domain/values";
import * as z from "zod";
import type { FieldProps } from "@/components/Field";

/** The masters' fields as they are typed. Their bounds are the server's. */

export const typedWeight = numberFrom(parseWhole, value.weight);

export const typedPosition = {
  lat: numberFrom((text) => parseCoordinate(text, "lat"), value.latitude),
  lng: numberFrom((text) => parseCoordinate(text, "lng"), value.longitude),
};

export function orBlank<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(schema.nullable());
}

export const barcodeField = {
  label: "Barcode",
  hint: "Scan or type the label it has, or make up a code and print one",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies FieldProps;
