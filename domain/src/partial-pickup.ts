import { poundsAt } from "./chart";
import type { TicketFacts } from "./ticket-checks";
import type { StickUnit } from "./units";

/** How finely each kind of stick can be read. */
const marksPerUnit: Record<StickUnit, number> = {
  number: 10,
  inches32: 32,
  millimetres: 1,
};

/**
 * The lowest mark that a tank can be pumped down to without overfilling the truck.
 * Null when the whole tank fits, or not even one mark of it does.
 */
export function lowestEndReading(
  reading: number,
  { chart, stickUnit, roomLbs }: Omit<TicketFacts, "sampleOn">,
): number | null {
  const tankLbs = poundsAt(chart, reading);
  if (tankLbs === null || tankLbs <= roomLbs) return null;

  const marks = marksPerUnit[stickUnit];
  let low = 0;
  let high = Math.ceil(reading * marks);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const leftLbs = poundsAt(chart, middle / marks);
    if (leftLbs !== null && tankLbs - leftLbs <= roomLbs) high = middle;
    else low = middle + 1;
  }
  return low / marks < reading ? low / marks : null;
}
