import * as z from "zod";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { byId } from "./shapes";

/** The `kind` of a row in a batch's ticket file. */
export const rowKinds = ["ticket", "late", "reversal", "replacement"] as const;
export type RowKind = (typeof rowKinds)[number];

/** The same for its delivery file. A repeat was counted by an earlier batch, and carries no pounds. */
export const deliveryRowKinds = [
  "delivery",
  "repeat",
  "reversal",
  "replacement",
] as const;

const periodSchema = z
  .object({ from: value.day, to: value.day })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "The last date is before the first",
  });

/** The control totals of a ticket file. */
const totalsSchema = z.object({
  rowCount: z.int(),
  /** The sum of the `lbs` column, reversals included. */
  totalLbs: z.int(),
  /** Tickets paid for the first time, the late ones among them. */
  ticketCount: z.int(),
  lateCount: z.int(),
  /** Tickets paid before, that are now reversed, replaced or both. */
  correctionCount: z.int(),
});
export type ExportTotals = z.infer<typeof totalsSchema>;

export const batchSchema = totalsSchema.extend({
  id: z.string(),
  number: z.int(),
  from: z.string(),
  to: z.string(),
  timeZone: z.string(),
  createdAt: z.string(),
  authorName: z.string(),
  producerCount: z.int(),
  deliveryRowCount: z.int(),
  deliveryLbs: z.int(),
});
export type Batch = z.infer<typeof batchSchema>;

export const exportPreviewSchema = totalsSchema.extend({
  /** What the export would leave out. */
  leftOut: z.object({
    unreviewed: z.int(),
    rejected: z.int(),
    held: z.int(),
    /** Approved tickets from earlier dates that no batch has covered. */
    earlier: z.int(),
  }),
});
export type ExportPreview = z.infer<typeof exportPreviewSchema>;

export const previewExport = endpoint({
  method: "GET",
  path: "/exports/preview",
  access: "office",
  summary: "What an export of these dates would hold, and would leave out",
  query: periodSchema,
  reply: exportPreviewSchema,
});

export const runExport = endpoint({
  method: "POST",
  path: "/exports",
  access: "admin",
  summary:
    "Export the approved tickets of these dates, with approved corrections and late tickets",
  /** Sent again with the same `id`, it returns the batch that it made. */
  body: periodSchema.safeExtend({ id: value.id.optional() }),
  reply: batchSchema,
});

export const listBatches = endpoint({
  method: "GET",
  path: "/exports",
  access: "office",
  summary: "A page of batches, newest first",
  query: z.object({
    after: z
      .string()
      .regex(/^\d{1,9}$/)
      .optional(),
  }),
  reply: z.object({
    batches: z.array(batchSchema),
    next: z.string().nullable(),
  }),
});

export const getBatch = endpoint({
  method: "GET",
  path: "/exports/:id",
  access: "office",
  summary: "A batch with its control totals",
  params: byId,
  reply: batchSchema,
});

export const getTicketFile = endpoint({
  method: "GET",
  path: "/exports/:id/file",
  access: "office",
  summary: "A batch's tickets, the same bytes each time",
  params: byId,
  reply: "csv",
});

export const getDeliveryFile = endpoint({
  ...getTicketFile,
  path: "/exports/:id/deliveries",
  summary: "The deliveries of a batch's loads, the same bytes each time",
});

export type BatchFile = "tickets" | "deliveries";

export function batchFileName(
  { number, from, to }: Pick<Batch, "number" | "from" | "to">,
  file: BatchFile,
): string {
  return `milkshed-batch-${number}-${file}-${from}-to-${to}.csv`;
}
