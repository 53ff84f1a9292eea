import * as z from "zod";
import * as value from "../values";

export const MAX_PINGS_PER_BATCH = 500;

export const pingSchema = z.object({
  id: value.id,
  shiftId: value.id,
  lat: value.latitude,
  lng: value.longitude,
  /** Metres a second. */
  speed: z.number().nullish(),
  at: value.instant,
});
export type Ping = z.infer<typeof pingSchema>;
