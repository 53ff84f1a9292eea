import * as z from "zod";
import { distanceUnits, stickUnits, temperatureUnits } from "../units";
import * as value from "../values";

export const dairySchema = z.object({
  name: value.name,
  timeZone: value.requiredText(64),
  temperatureUnit: z.enum(temperatureUnits),
  distanceUnit: z.enum(distanceUnits),
});
export type Dairy = z.infer<typeof dairySchema>;

const master = z.object({ id: value.id, active: z.boolean() });

export const producerSchema = master.extend({
  producerNo: value.requiredText(40),
  name: value.name,
  lat: value.latitude,
  lng: value.longitude,
});
export type Producer = z.infer<typeof producerSchema>;

export const chartRowSchema = z.object({
  reading: value.reading,
  lbs: value.pounds,
});
export type ChartRow = z.infer<typeof chartRowSchema>;

/** One calibration of a tank. It never changes: a new calibration is a new chart. */
export const chartSchema = z.object({
  id: z.string(),
  tankId: z.string(),
  version: z.int(),
  rows: z.array(chartRowSchema),
  createdAt: z.string(),
});
export type Chart = z.infer<typeof chartSchema>;

/** A tank without its chart's rows. An imported tank has no chart until one is uploaded. */
export const tankSchema = master.extend({
  producerId: value.id,
  name: value.name,
  barcode: value.barcode,
  stickUnit: z.enum(stickUnits),
  maxLbs: value.weight.nullable(),
  chartId: value.id.nullable(),
});
export type Tank = z.infer<typeof tankSchema>;

export const chartedTankSchema = tankSchema.extend({
  chart: z.array(chartRowSchema),
});
export type ChartedTank = z.infer<typeof chartedTankSchema>;

export const plantSchema = master.extend({
  name: value.name,
  barcode: value.barcode,
  lat: value.latitude,
  lng: value.longitude,
});
export type Plant = z.infer<typeof plantSchema>;

export const truckSchema = master.extend({
  code: value.requiredText(40),
  barcode: value.barcode,
  capacityLbs: value.weight,
});
export type Truck = z.infer<typeof truckSchema>;

export const MAX_STOPS = 200;

export const routeStatuses = ["planned", "active", "done"] as const;
export type RouteStatus = (typeof routeStatuses)[number];

/** What the office decides about a route. Its status follows from the work done on it. */
export const routePlanSchema = master.extend({
  name: value.name,
  date: value.day,
  haulerId: value.id,
  plantId: value.id.nullable(),
  stops: z.array(value.id).max(MAX_STOPS),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

export const routeSchema = routePlanSchema.extend({
  status: z.enum(routeStatuses),
});
export type Route = z.infer<typeof routeSchema>;
