import * as z from "zod";
import { ticketFlags } from "../ticket-flags";
import * as value from "../values";
import { revisableSchema, revisionSchema } from "./revision";

export const reviewStates = [
  "new",
  "approved",
  "rejected",
  "exported",
] as const;
export type ReviewState = (typeof reviewStates)[number];

/** What a person enters on a ticket, and may later correct. */
export const ticketEntrySchema = z.object({
  producerId: value.id,
  tankId: value.id,
  /** The chart that the author used. Without it, the tank's current chart. */
  chartId: value.id.optional(),
  reading: z.number(),
  /** The reading after a partial pickup. */
  endReading: z.number().nullish(),
  /** The pounds that the author saw. The server works them out again. */
  lbs: value.pounds.optional(),
  tempC: z.number(),
  /** Null only where the office lets a ticket stand without a sample. */
  sampleBarcode: value.barcode.nullable(),
  pickedAt: value.instant,
  note: value.note.nullish(),
});
export type TicketEntry = z.infer<typeof ticketEntrySchema>;

export const ticketInputSchema = ticketEntrySchema.extend({
  id: value.id,
  loadId: value.id,
  /** The route whose stop this is. Without it, the load's route. */
  routeId: value.id.nullish(),
  lat: value.latitude.nullish(),
  lng: value.longitude.nullish(),
  /** Why the office keyed the ticket in. */
  reason: value.note.nullish(),
});
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const ticketRevisionSchema = revisionSchema.extend({
  ticketId: value.id,
  /** The whole corrected entry, or null to void the ticket. */
  entry: ticketEntrySchema.nullable(),
});
export type TicketRevision = z.infer<typeof ticketRevisionSchema>;

export const ticketSchema = revisableSchema.extend({
  routeId: z.string().nullable(),
  producerId: z.string(),
  tankId: z.string(),
  chartId: z.string(),
  reading: z.number(),
  endReading: z.number().nullable(),
  lbs: z.int(),
  tempC: z.number(),
  sampleBarcode: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  pickedAt: z.string(),
  note: z.string().nullable(),
  flags: z.array(z.enum(ticketFlags)),
  reviewState: z.enum(reviewStates),
  rejectReason: z.string().nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;
