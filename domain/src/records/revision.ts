import * as z from "zod";
import * as value from "../values";

export const syncStates = ["pending", "synced", "error"] as const;
export type SyncState = (typeof syncStates)[number];

/** What a revision of a ticket and of a delivery share. */
export const revisionSchema = z.object({
  id: value.id,
  /** The version that the author saw and means to change. */
  baseVersion: value.id,
  at: value.instant,
  reason: value.note.nullish(),
});
export type Revision = z.infer<typeof revisionSchema>;

/** What a stored ticket and a stored delivery share. */
export const revisableSchema = z.object({
  id: z.string(),
  loadId: z.string(),
  /** The id of the operation that made this version. */
  version: z.string(),
  voided: z.boolean(),
  editedBy: z.string().nullable(),
  editReason: z.string().nullable(),
  syncState: z.enum(syncStates),
});
export type Revisable = z.infer<typeof revisableSchema>;

export const changeActions = [
  "keyed",
  "edited",
  "voided",
  "released",
  "dismissed",
  "approved",
  "rejected",
  "closed",
  "cancelled",
] as const;
export type ChangeAction = (typeof changeActions)[number];

const fields = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.null()]),
);
export type ChangedFields = z.infer<typeof fields>;

/** One line in the history of a ticket, delivery or load. */
export const changeSchema = z.object({
  subjectId: z.string(),
  action: z.enum(changeActions),
  authorName: z.string(),
  at: z.string(),
  reason: z.string().nullable(),
  before: fields.nullable(),
  after: fields.nullable(),
});
export type Change = z.infer<typeof changeSchema>;
