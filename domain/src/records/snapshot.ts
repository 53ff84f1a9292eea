import * as z from "zod";
import { operationKinds } from "../operations";
import { deliverySchema } from "./delivery";
import { loadSchema } from "./load";
import { dairySchema, routePlanSchema } from "./masters";
import { shiftSchema } from "./shift";
import { pickupSchema, stopMarkSchema } from "./stop";
import { ticketSchema } from "./ticket";
import { userSchema } from "./user";

/** The records that a hauler's operations make and change, each list oldest first. */
export const haulSchema = z.object({
  shifts: z.array(shiftSchema),
  loads: z.array(loadSchema),
  tickets: z.array(ticketSchema),
  deliveries: z.array(deliverySchema),
  stopMarks: z.array(stopMarkSchema),
});
export type Haul = z.infer<typeof haulSchema>;

export const tankHistorySchema = z.object({
  tankId: z.string(),
  /** The pounds of its last ten whole pickups, newest first. */
  recentLbs: z.array(z.int()),
  lastPickup: z.object({ id: z.string(), pickedAt: z.string() }).nullable(),
});
export type TankHistory = z.infer<typeof tankHistorySchema>;

/** All that a phone needs to carry on with its hauler's day, besides the masters. */
export const snapshotSchema = haulSchema.extend({
  user: userSchema,
  dairy: dairySchema,
  /** The hauler's routes from yesterday to a week ahead. */
  routes: z.array(routePlanSchema),
  /** Pickups on those routes that are not among `tickets`, such as another hauler's. */
  otherPickups: z.array(pickupSchema),
  /** For the tanks on those routes and tickets. */
  tankHistories: z.array(tankHistorySchema),
  /** The last odometer reading of each truck, by its id. */
  odometers: z.record(z.string(), z.int()),
  /** The hauler's operations that the office still holds, oldest first. */
  held: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(operationKinds),
      body: z.unknown(),
      code: z.string(),
      message: z.string(),
    }),
  ),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
