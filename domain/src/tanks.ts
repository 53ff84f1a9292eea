import type { StickUnit } from "./units";

export const stickUnitLabels: Record<StickUnit, string> = {
  inches32: "Inches and 32nds",
  millimetres: "Millimetres",
  number: "Plain number",
};

/** "Tank 2", for a farm that has one tank. */
export function nextTankName(tanks: readonly { name: string }[]): string {
  const names = new Set(tanks.map(({ name }) => name));
  let number = tanks.length + 1;
  while (names.has(`Tank ${number}`)) number++;
  return `Tank ${number}`;
}
