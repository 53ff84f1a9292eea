import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { parseDecimal, type Typed } from "@milkshed/domain/typed-numbers";
import {
  fromCelsius,
  type StickUnit,
  type TemperatureUnit,
  temperatureUnits,
  toCelsius,
} from "@milkshed/domain/units";
import * as z from "zod";

/** A ticket as it stands in the form's boxes. */
export const ticketTextSchema = z.object({
  reading: z.string(),
  reading32nds: z.string(),
  partial: z.boolean(),
  endReading: z.string(),
  endReading32nds: z.string(),
  temperature: z.string(),
  temperatureUnit: z.enum(temperatureUnits),
  /** The exact value behind a temperature that the form wrote out rounded. Typing clears it. */
  exactTempC: z.number().nullable(),
  sample: z.string(),
  note: z.string(),
});
export type TicketText = z.infer<typeof ticketTextSchema>;

export type TemperatureText = Pick<
  TicketText,
  "temperature" | "temperatureUnit" | "exactTempC"
>;

/** The part of a ticket that is typed. */
type TypedValues = Pick<
  TicketEntry,
  "reading" | "endReading" | "tempC" | "sampleBarcode" | "note"
>;

/** Those values with the pounds that they give. */
export type Measured = TypedValues & { lbs: number };

const noReadings = {
  reading: "",
  reading32nds: "",
  endReading: "",
  endReading32nds: "",
};

export function blankText(temperatureUnit: TemperatureUnit): TicketText {
  return {
    ...noReadings,
    partial: false,
    temperature: "",
    temperatureUnit,
    exactTempC: null,
    sample: "",
    note: "",
  };
}

export function isBlank({ temperatureUnit, ...boxes }: TicketText): boolean {
  return Object.values(boxes).every(
    (box) => typeof box !== "string" || box.trim() === "",
  );
}

function readingBoxes(
  reading: number | null | undefined,
  unit: StickUnit,
): [string, string] {
  if (typeof reading !== "number") return ["", ""];
  return unit === "inches32" && Number.isInteger(reading * 32)
    ? [String(Math.floor(reading)), String((reading * 32) % 32)]
    : [String(reading), ""];
}

function temperatureText(
  tempC: number,
  unit: TemperatureUnit,
): TemperatureText {
  return {
    temperature: String(Number(fromCelsius(tempC, unit).toFixed(1))),
    temperatureUnit: unit,
    exactTempC: tempC,
  };
}

/** The boxes for a stored ticket. Read back untouched, they give exactly its values. */
export function textOf(
  entry: TypedValues,
  stickUnit: StickUnit,
  temperatureUnit: TemperatureUnit,
): TicketText {
  const [reading, reading32nds] = readingBoxes(entry.reading, stickUnit);
  const [endReading, endReading32nds] = readingBoxes(
    entry.endReading,
    stickUnit,
  );
  return {
    reading,
    reading32nds,
    partial: endReading !== "",
    endReading,
    endReading32nds,
    ...temperatureText(entry.tempC, temperatureUnit),
    sample: entry.sampleBarcode ?? "",
    note: entry.note ?? "",
  };
}

/** The boxes after a change of tank. A reading means nothing on another kind of stick. */
export function textForStick(
  text: TicketText,
  from: StickUnit | undefined,
  to: StickUnit | undefined,
): TicketText {
  return from === to ? text : { ...text, ...noReadings };
}

export function typedCelsius(text: TemperatureText): Typed {
  if (text.exactTempC !== null) return { value: text.exactTempC };
  const typed = parseDecimal(text.temperature);
  return typed.value === undefined
    ? typed
    : { value: toCelsius(typed.value, text.temperatureUnit) };
}

export function otherUnit(unit: TemperatureUnit): TemperatureUnit {
  return unit === "C" ? "F" : "C";
}

/** The same temperature, written in the other unit. */
export function inOtherUnit(text: TemperatureText): TemperatureText {
  const temperatureUnit = otherUnit(text.temperatureUnit);
  const tempC = typedCelsius(text).value;
  return tempC === undefined
    ? { ...text, temperatureUnit }
    : temperatureText(tempC, temperatureUnit);
}
