export const stickUnits = ["number", "inches32", "millimetres"] as const;
export type StickUnit = (typeof stickUnits)[number];

export const temperatureUnits = ["C", "F"] as const;
export type TemperatureUnit = (typeof temperatureUnits)[number];

export const distanceUnits = ["mi", "km"] as const;
export type DistanceUnit = (typeof distanceUnits)[number];

export function toCelsius(degrees: number, unit: TemperatureUnit): number {
  // Nine places drop only floating-point noise, so that 44.6 °F is exactly 7 °C.
  return unit === "C" ? degrees : Number((((degrees - 32) * 5) / 9).toFixed(9));
}

export function fromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === "C" ? tempC : Number(((tempC * 9) / 5 + 32).toFixed(6));
}
