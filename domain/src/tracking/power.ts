const LOW_BATTERY = 0.2;

/** Whether to suggest vehicle power. `level` runs from 0 to 1. */
export function needsPower(power: {
  level: number;
  plugged: boolean;
}): boolean {
  return power.level < LOW_BATTERY && !power.plugged;
}
