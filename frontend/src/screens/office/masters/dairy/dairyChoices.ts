import type { Choice } from "@/components/ChoiceList";

export const unitLabels = {
  C: "Celsius",
  F: "Fahrenheit",
  mi: "Miles",
  km: "Kilometres",
};

const usZones: Record<string, string> = {
  "America/New_York": "Eastern Time",
  "America/Chicago": "Central Time",
  "America/Denver": "Mountain Time",
  "America/Phoenix": "Arizona Time",
  "America/Los_Angeles": "Pacific Time",
};

export function zoneLabel(zone: string): string {
  return usZones[zone] ?? zone.replaceAll("_", " ").replaceAll("/", " / ");
}

/** The US zones, then all that the browser knows. The dairy's own is there even if the browser calls it something else. */
export function zoneChoices(current: string): Choice[] {
  const zones = new Set([
    ...Object.keys(usZones),
    ...Intl.supportedValuesOf("timeZone"),
    current,
  ]);
  return [...zones].map((value) => ({ value, label: zoneLabel(value) }));
}
