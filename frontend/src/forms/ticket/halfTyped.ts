export interface Range {
  low: number;
  high: number;
}

/** Whether more keys could bring a number that is still too low into range, as "1" can become "15". */
export function canGrowInto(typed: string, { low, high }: Range): boolean {
  const parts = /^(\d*)(?:[.,](\d*))?$/.exec(typed.trim());
  if (!parts) return false;
  const [, whole, decimals] = parts;
  const value = Number(`0${whole}.${decimals ?? ""}`);
  if (value >= low) return false;
  if (decimals !== undefined) return value + 10 ** -decimals.length > low;

  let scale = 1;
  while ((value + 1) * scale <= low) scale *= 10;
  return value * scale <= high;
}

/** A point or a minus sign with no digit after it yet. */
export function isNumberStart(typed: string): boolean {
  return /^[-−]?[.,]?$/.test(typed.trim());
}
