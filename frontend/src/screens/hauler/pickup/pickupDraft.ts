import { HOUR } from "@milkshed/domain/time";
import * as z from "zod";
import { ticketTextSchema } from "@/forms/ticket/ticketText";

export const pickupDraftSchema = z.object({
  /** The id that the ticket, or its correction, will be saved under. */
  id: z.string(),
  /** The shift of a new ticket, or the version that a correction changes. */
  scope: z.string(),
  typedAt: z.number(),
  tankId: z.string(),
  text: ticketTextSchema,
});
export type PickupDraft = z.infer<typeof pickupDraftSchema>;

const VISIT_LENGTH = 2 * HOUR;

/** There is one draft for each farm, and one for each ticket being corrected. */
export function draftKey(
  producerId: string | undefined,
  ticketId: string | undefined,
): string {
  return ticketId ? `ticket:${ticketId}` : `pickup:${producerId}`;
}

export function isFromThisVisit(
  { typedAt }: PickupDraft,
  now: number,
): boolean {
  return Math.abs(now - typedAt) <= VISIT_LENGTH;
}
