import type { StickUnit } from "./units";

/** A number as a person typed it, or what to tell them. */
export type Typed =
  { value: number; error?: undefined } | { value?: undefined; error: string };

const required: Typed = { error: "Required" };
const grouped = /^[1-9]\d{0,2}([,\s]\d{3})+$/;

/** A weight or an odometer reading: "38000", "38,000" or "38 000". */
export function parseWhole(typed: string): Typed {
  const text = typed.trim();
  if (text === "") return required;
  if (!/^\d{1,15}$/.test(text) && !grouped.test(text)) {
    return { error: "Enter a whole number" };
  }
  return { value: Number(text.replace(/\D/g, "")) };
}

/** A temperature or a coordinate. Many number pads offer a comma for the point. */
export function parseDecimal(typed: string): Typed {
  const text = typed.trim().replace("−", "-");
  if (text === "") return required;
  if (!/^-?(\d{1,15}[.,]?\d*|[.,]\d+)$/.test(text))
    return { error: "Enter a number" };
  // Adding zero turns -0 into 0.
  return { value: Number(text.replace(",", ".")) + 0 };
}

/** A stick reading. A stick in inches has a second box for the 32nds. */
export function parseReading(
  unit: StickUnit,
  typed: string,
  typed32nds = "",
): Typed {
  if (unit === "inches32" && typed32nds.trim() !== "") {
    const inches = parseWhole(typed);
    if (inches.value === undefined) return inches;
    const parts = parseWhole(typed32nds).value;
    if (parts === undefined || parts > 31)
      return { error: "The 32nds run from 0 to 31" };
    return { value: inches.value + parts / 32 };
  }
  if (!grouped.test(typed.trim())) return parseDecimal(typed);
  if (unit === "millimetres") return parseWhole(typed);
  return { error: "Use a point for decimals, and nothing between thousands" };
}
