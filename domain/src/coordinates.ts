import type { Point } from "./geo";
import { parseDecimal, type Typed } from "./typed-numbers";

const compass = { lat: /^[NS]|[NS]$/i, lng: /^[EW]|[EW]$/i };
const examples = { lat: "44.668", lng: "-90.171" };

/** Decimal degrees, with a sign or with a compass letter: "-90.17" or "90.17° W". */
export function parseCoordinate(typed: string, axis: "lat" | "lng"): Typed {
  const text = typed.trim();
  if (text === "") return parseDecimal(text);
  const letter = compass[axis].exec(text)?.[0];
  const { value } = parseDecimal(
    text
      .replace(compass[axis], "")
      .trim()
      .replace(/^\+|°$/g, ""),
  );
  if (value === undefined || (letter && value < 0))
    return { error: `Enter decimal degrees, such as ${examples[axis]}` };
  return { value: letter && /[SW]/i.test(letter) ? -value : value };
}

/** The halves of "44.668, -90.171", as maps copy a position. Null for anything else. */
export function splitPosition(
  text: string,
): { lat: string; lng: string } | null {
  const [, lat, lng] =
    /^\(?([^,]*\.[^,]*), ?([^,)]*\.[^,)]*)\)?$/.exec(text.trim()) ?? [];
  return lat && lng ? { lat, lng } : null;
}

export function formatPosition({ lat, lng }: Point): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
