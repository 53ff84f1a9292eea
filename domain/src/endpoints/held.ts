import * as z from "zod";
import { deliveryEntrySchema } from "../records/delivery";
import { ticketEntrySchema } from "../records/ticket";
import { stickUnits } from "../units";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { byId, done } from "./shapes";
import { heldKinds } from "./sync";

/** A refused operation. To fix a held ticket or delivery, revise `subjectId` with `id` as the base version. */
export const heldItemSchema = z.object({
  id: z.string(),
  kind: z.enum(heldKinds),
  subjectId: z.string(),
  /** What the hauler did, in words. */
  summary: z.string(),
  code: z.string(),
  message: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  /** The hauler's own reason for a revision or a cancellation. */
  reason: z.string().nullable(),
  receivedAt: z.string(),
  loadId: z.string().nullable(),
  /** The held item whose release also runs this one. */
  waitingOn: z.string().nullable(),
  ticket: ticketEntrySchema
    .extend({
      producerName: z.string().nullable(),
      producerNo: z.string().nullable(),
      tankName: z.string().nullable(),
      stickUnit: z.enum(stickUnits),
    })
    .nullable(),
  delivery: deliveryEntrySchema
    .extend({ plantName: z.string().nullable() })
    .nullable(),
});
export type HeldItem = z.infer<typeof heldItemSchema>;

export const listHeld = endpoint({
  method: "GET",
  path: "/held",
  access: "office",
  summary: "The oldest 1,000 refused operations that wait for the office",
  reply: z.object({ items: z.array(heldItemSchema) }),
});

export const releaseHeld = endpoint({
  method: "POST",
  path: "/held/:id/release",
  access: "office",
  summary:
    "Accept a held operation despite a full truck, a closed load or a newer version, then run those that wait on it",
  params: byId,
  body: z.object({
    reason: value.reason,
    withoutSample: z.boolean().optional(),
  }),
  reply: done,
});

export const dismissHeld = endpoint({
  method: "POST",
  path: "/held/:id/dismiss",
  access: "office",
  summary: "Settle a held operation without applying it. It stays on record",
  params: byId,
  body: z.object({ reason: value.reason }),
  reply: done,
});
