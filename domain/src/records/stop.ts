import * as z from "zod";
import { skipReasons } from "../stops";
import * as value from "../values";

const event = z.object({
  id: value.id,
  shiftId: value.id,
  routeId: value.id,
  producerId: value.id,
  at: value.instant,
});

export const stopEventSchema = z.discriminatedUnion("type", [
  event.extend({ type: z.literal("add") }),
  event.extend({ type: z.literal("unskip") }),
  event.extend({
    type: z.literal("skip"),
    reason: z.enum(skipReasons),
    tempC: value.celsius.nullish(),
    note: value.note.nullish(),
  }),
]);
export type StopEvent = z.infer<typeof stopEventSchema>;

/** What the stop events have made of one stop so far. */
export const stopMarkSchema = z.object({
  routeId: z.string(),
  producerId: z.string(),
  added: z.boolean(),
  skipReason: z.enum(skipReasons).nullable(),
  tempC: z.number().nullable(),
  note: z.string().nullable(),
  at: z.string(),
});
export type StopMark = z.infer<typeof stopMarkSchema>;

/** As much of a standing ticket as a route's progress needs. */
export const pickupSchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  producerId: z.string(),
  tankId: z.string(),
  lbs: z.int(),
  pickedAt: z.string(),
});
export type Pickup = z.infer<typeof pickupSchema>;
