import {
  type DistanceUnit,
  fromCelsius,
  type StickUnit,
  type TemperatureUnit,
} from "./units";

const numbers = new Intl.NumberFormat("en-US", { maximumFractionDigits: 6 });

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

export function formatNumber(amount: number): string {
  return numbers.format(amount);
}

/** "1 ticket", "2 tickets". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

export function formatLbs(lbs: number): string {
  return plural(lbs, "lb");
}

/** A reading as the stick shows it, without its unit: "41 17/32". */
export function formatMark(reading: number, unit: StickUnit): string {
  const parts = (reading % 1) * 32;
  if (unit !== "inches32" || parts === 0 || !Number.isInteger(parts)) {
    return formatNumber(reading);
  }
  return `${Math.floor(reading)} ${parts}/32`;
}

export function formatReading(reading: number, unit: StickUnit): string {
  const suffix = { number: "", inches32: " in", millimetres: " mm" }[unit];
  return formatMark(reading, unit) + suffix;
}

export function formatTemperature(
  tempC: number,
  unit: TemperatureUnit,
): string {
  return `${fromCelsius(tempC, unit).toFixed(1)} °${unit}`;
}

export function formatDistance(metres: number, unit: DistanceUnit): string {
  const far = metres / (unit === "mi" ? METRES_PER_MILE : 1000);
  if (far >= 100) return `${formatNumber(Math.round(far))} ${unit}`;
  if (far >= (unit === "mi" ? 0.1 : 0.995)) return `${far.toFixed(1)} ${unit}`;
  const near = unit === "mi" ? metres / METRES_PER_FOOT : metres;
  return `${Math.round(near / 10) * 10} ${unit === "mi" ? "ft" : "m"}`;
}

/** "Truck 12", whether the office entered the code as "12" or as "Truck 12". */
export function formatTruck(code: string): string {
  return /^truck\b/i.test(code) ? code : `Truck ${code}`;
}

/** Joins the non-empty `parts`, as in "6 stops · 2 tanks". */
export function joinWithDots(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
