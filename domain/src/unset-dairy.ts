import type { Dairy } from "./records/masters";

/** The defaults until an admin sets the dairy up. It is apart from its schema so that Sign-in loads no zod. */
export const unsetDairy: Dairy = {
  name: "Our dairy",
  timeZone: "America/Chicago",
  temperatureUnit: "C",
  distanceUnit: "mi",
};
