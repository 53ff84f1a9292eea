import * as z from "zod";
import { chartFault } from "../chart-checks";
import * as value from "../values";
import {
  chartRowSchema,
  dairySchema,
  plantSchema,
  producerSchema,
  tankSchema,
  truckSchema,
} from "./masters";

/** What the office sends to add or change a master. */

const defaulted = { id: true, active: true } as const;

const chartRows = z.array(chartRowSchema).superRefine((rows, context) => {
  const fault = chartFault(rows);
  if (fault) context.addIssue(fault);
});

export const newProducerSchema = producerSchema.partial(defaulted);
export const producerChangeSchema = producerSchema.omit({ id: true }).partial();
export type NewProducer = z.infer<typeof newProducerSchema>;
export type ProducerChange = z.infer<typeof producerChangeSchema>;

export const newTankSchema = tankSchema
  .omit({ chartId: true })
  .partial({ ...defaulted, name: true, stickUnit: true })
  .extend({
    maxLbs: value.weight
      .nullish()
      .describe("Null follows the last row of the tank's chart"),
    chart: chartRows
      .optional()
      .describe("Saved as the tank's next chart version"),
  });
export const tankChangeSchema = newTankSchema.omit({ id: true }).partial();
export type NewTank = z.infer<typeof newTankSchema>;
export type TankChange = z.infer<typeof tankChangeSchema>;

export const newPlantSchema = plantSchema.partial(defaulted);
export const plantChangeSchema = plantSchema.omit({ id: true }).partial();
export type NewPlant = z.infer<typeof newPlantSchema>;
export type PlantChange = z.infer<typeof plantChangeSchema>;

export const newTruckSchema = truckSchema.partial(defaulted);
export const truckChangeSchema = truckSchema.omit({ id: true }).partial();
export type NewTruck = z.infer<typeof newTruckSchema>;
export type TruckChange = z.infer<typeof truckChangeSchema>;

// An offset such as "+05:00" is left out, because PostgreSQL reads its sign the other way round.
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const dairyInputSchema = dairySchema.extend({
  timeZone: dairySchema.shape.timeZone.refine(
    isTimeZone,
    "Choose a time zone such as America/Chicago",
  ),
});
