import * as z from "zod";
import { chartRowSchema } from "../records/masters";
import { stickUnits } from "../units";
import { endpoint } from "./endpoint";

const chartPreviewSchema = z.object({
  chart: z.array(chartRowSchema),
  /** The unit that the file's readings show, if they show one. */
  stickUnit: z.enum(stickUnits).nullable(),
  /** Whatever was converted, rounded or left out. */
  notes: z.array(z.string()),
});
export type ChartPreview = z.infer<typeof chartPreviewSchema>;

export const previewChart = endpoint({
  method: "POST",
  path: "/charts/preview",
  access: "office",
  summary: "Read a tank chart from a CSV file. Nothing is saved",
  body: "csv",
  reply: chartPreviewSchema,
});

const importChangeSchema = z.object({
  line: z.int(),
  producerNo: z.string(),
  producerName: z.string(),
  /** Null when the change is to the producer itself. */
  tankName: z.string().nullable(),
  added: z.boolean(),
  details: z.array(z.string()),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

const importPreviewSchema = z.object({
  changes: z.array(importChangeSchema),
  /** While there is one, nothing can be imported. */
  problems: z.array(z.object({ line: z.int(), message: z.string() })),
  notes: z.array(z.string()),
  fingerprint: z.string(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const previewImport = endpoint({
  method: "POST",
  path: "/producers/import/preview",
  access: "office",
  summary:
    "What a CSV file of producers and tanks would add and change. Nothing is saved",
  body: "csv",
  reply: importPreviewSchema,
});

export const importProducers = endpoint({
  method: "POST",
  path: "/producers/import",
  access: "office",
  summary: "Import a CSV file of producers and tanks, all or nothing",
  query: z.object({
    fingerprint: z
      .string()
      .max(100)
      .optional()
      .describe(
        "A preview's. The import is refused if it would now do anything else",
      ),
  }),
  body: "csv",
  reply: z.object({ added: z.int(), changed: z.int() }),
});
