export type LabelKind = "tank" | "truck" | "plant";

/** Two labels are the same code when their keys match. Leading zeros count. */
export function codeKey(barcode: string): string {
  return barcode.trim().toUpperCase();
}
