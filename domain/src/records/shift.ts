import * as z from "zod";
import * as value from "../values";

export const shiftInputSchema = z.object({
  id: value.id,
  /** The author, unless the office enters the shift for a hauler. */
  haulerId: value.id.optional(),
  truckId: value.id,
  /** The truck's capacity as the phone knew it, in case the office has since lowered it. */
  capacityLbs: value.weight.optional(),
  startOdo: value.odometer,
  endOdo: value.odometer.nullish(),
  startedAt: value.instant,
  endedAt: value.instant.nullish(),
});
export type ShiftInput = z.infer<typeof shiftInputSchema>;

export const shiftSchema = z.object({
  id: z.string(),
  haulerId: z.string(),
  truckId: z.string(),
  capacityLbs: z.int(),
  startOdo: z.int(),
  endOdo: z.int().nullable(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  locationAllowed: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;

const event = z.object({ id: value.id, shiftId: value.id, at: value.instant });

export const shiftEventSchema = z.discriminatedUnion("type", [
  event.extend({ type: z.literal("end"), endOdo: value.odometer }),
  event.extend({ type: z.literal("location"), allowed: z.boolean() }),
]);
export type ShiftEvent = z.infer<typeof shiftEventSchema>;
