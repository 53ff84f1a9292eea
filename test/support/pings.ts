import { randomUUID } from "node:crypto";
import { farmSpot } from "./dairy";

/** The body of a ping taken at the farm, `age` milliseconds ago. */
export const pingFor = (shiftId: string, age = 0, more = {}) => ({
  id: randomUUID(),
  shiftId,
  ...farmSpot,
  at: new Date(Date.now() - age).toISOString(),
  ...more,
});
