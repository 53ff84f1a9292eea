import { refusals } from "@milkshed/domain/refusals";
import { clockOf, dayOf, momentAt } from "@milkshed/domain/time";
import * as value from "@milkshed/domain/values";
import * as z from "zod";

/** What the office types that a phone records by itself, and why it is typing at all. */
export interface PaperworkText {
  day: string;
  clock: string;
  reason: string;
}

export interface Paperwork {
  pickedAt: string;
  reason: string;
}

interface Setting {
  /** The ticket's own time, which stands to the second while its date and time are left alone. */
  pickedAt: string | undefined;
  timeZone: string;
  now: () => number;
}

export function paperworkSchema({
  pickedAt: own,
  timeZone,
  now,
}: Setting): z.ZodType<Paperwork, PaperworkText> {
  return z
    .object({
      day: z.string().min(1, "Required").pipe(value.day),
      clock: z.string().min(1, "Required"),
      reason: value.note.min(1, refusals.reason_required[1]),
    })
    .transform(({ day, clock, reason }, context) => {
      if (
        own &&
        day === dayOf(own, timeZone) &&
        clock === clockOf(own, timeZone)
      )
        return { pickedAt: own, reason };
      const pickedAt = momentAt(day, clock, timeZone);
      if (Date.parse(pickedAt) > now())
        context.addIssue({
          code: "custom",
          path: ["clock"],
          message: "This is in the future",
        });
      return { pickedAt, reason };
    });
}
