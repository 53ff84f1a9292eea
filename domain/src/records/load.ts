import * as z from "zod";
import * as value from "../values";

export const loadStatuses = [
  "open",
  "delivering",
  "closed",
  "cancelled",
] as const;
export type LoadStatus = (typeof loadStatuses)[number];

/** A load starts open and empty. Its status and total follow from what is sent later. */
export const loadInputSchema = z.object({
  id: value.id,
  shiftId: value.id,
  routeId: value.id.nullish(),
  createdAt: value.instant,
});
export type LoadInput = z.infer<typeof loadInputSchema>;

export const loadSchema = z.object({
  id: z.string(),
  shiftId: z.string(),
  routeId: z.string().nullable(),
  status: z.enum(loadStatuses),
  totalLbs: z.int(),
  seals: z.array(z.string()),
  createdAt: z.string(),
  /** When it was closed or cancelled. */
  closedAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
});
export type Load = z.infer<typeof loadSchema>;

const event = z.object({ id: value.id, loadId: value.id, at: value.instant });

export const loadEventSchema = event.extend({
  status: z.enum(loadStatuses),
  reason: value.note.nullish(),
});
export type LoadEvent = z.infer<typeof loadEventSchema>;

export const sealsEventSchema = event.extend({
  seals: z.array(value.barcode).max(20, "A load takes at most 20 seals"),
});
export type SealsEvent = z.infer<typeof sealsEventSchema>;
