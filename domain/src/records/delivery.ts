import * as z from "zod";
import * as value from "../values";
import { revisableSchema, revisionSchema } from "./revision";

/** What a person enters for a delivery, and may later correct. */
export const deliveryEntrySchema = z.object({
  plantId: value.id,
  /** The net weight. */
  scaleLbs: value.weight,
  grossLbs: value.weight.nullish(),
  tareLbs: value.weight.nullish(),
  unloadedAt: value.instant,
});
export type DeliveryEntry = z.infer<typeof deliveryEntrySchema>;

export const deliveryInputSchema = deliveryEntrySchema.extend({
  id: value.id,
  loadId: value.id,
  /** Why the office keyed the delivery in. */
  reason: value.note.nullish(),
});
export type DeliveryInput = z.infer<typeof deliveryInputSchema>;

export const deliveryRevisionSchema = revisionSchema.extend({
  deliveryId: value.id,
  /** The whole corrected entry, or null to void the delivery. */
  entry: deliveryEntrySchema.nullable(),
});
export type DeliveryRevision = z.infer<typeof deliveryRevisionSchema>;

export const deliverySchema = revisableSchema.extend({
  plantId: z.string(),
  scaleLbs: z.int(),
  grossLbs: z.int().nullable(),
  tareLbs: z.int().nullable(),
  unloadedAt: z.string(),
});
export type Delivery = z.infer<typeof deliverySchema>;
