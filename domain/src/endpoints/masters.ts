import * as z from "zod";
import * as input from "../records/master-inputs";
import {
  chartedTankSchema,
  chartSchema,
  dairySchema,
  plantSchema,
  producerSchema,
  tankSchema,
  truckSchema,
} from "../records/masters";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { byId } from "./shapes";

/** A producer with its tanks. */
const farmSchema = producerSchema.extend({ tanks: z.array(tankSchema) });
export type Farm = z.infer<typeof farmSchema>;

const farmTankSchema = tankSchema.extend({ producer: producerSchema });
export type FarmTank = z.infer<typeof farmTankSchema>;

const tankDetailSchema = farmTankSchema.extend({
  /** False while the capacity follows the chart's last row. */
  maxLbsByHand: z.boolean(),
  /** Newest first. */
  charts: z.array(
    chartSchema.pick({ id: true, version: true, createdAt: true }),
  ),
});
export type TankDetail = z.infer<typeof tankDetailSchema>;

export const MAX_MASTERS_PAGE = 500;

const listQuery = z.object({
  q: value.text(200).optional(),
  status: z.enum(["active", "inactive"]).optional(),
  after: z
    .string()
    .regex(/^\d{1,9}$/, "Pass the last page's `next`")
    .optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_MASTERS_PAGE)
    .default(100),
});
export type ProducerQuery = z.output<typeof listQuery>;

const tankQuery = listQuery.extend({
  status: z.enum(["active", "inactive", "uncharted"]).optional(),
});
export type TankQuery = z.output<typeof tankQuery>;

export const listProducers = endpoint({
  method: "GET",
  path: "/producers",
  access: "office",
  summary: "A page of producers by number, searched by number or name",
  query: listQuery,
  reply: z.object({
    producers: z.array(farmSchema),
    next: z.string().nullable(),
  }),
});

export const getProducer = endpoint({
  method: "GET",
  path: "/producers/:id",
  access: "office",
  summary: "A producer with its tanks",
  params: byId,
  reply: farmSchema,
});

export const createProducer = endpoint({
  method: "POST",
  path: "/producers",
  access: "office",
  summary: "Add a producer",
  body: input.newProducerSchema,
  reply: producerSchema,
});

export const updateProducer = endpoint({
  method: "PATCH",
  path: "/producers/:id",
  access: "office",
  summary: "Change, deactivate or reactivate a producer",
  params: byId,
  body: input.producerChangeSchema,
  reply: producerSchema,
});

export const listTanks = endpoint({
  method: "GET",
  path: "/tanks",
  access: "office",
  summary:
    "A page of tanks by producer number, searched by producer or barcode",
  query: tankQuery,
  reply: z.object({
    tanks: z.array(farmTankSchema),
    next: z.string().nullable(),
  }),
});

export const getTank = endpoint({
  method: "GET",
  path: "/tanks/:id",
  access: "office",
  summary: "A tank with its producer and its chart versions",
  params: byId,
  reply: tankDetailSchema,
});

export const createTank = endpoint({
  method: "POST",
  path: "/tanks",
  access: "office",
  summary: "Add a tank",
  body: input.newTankSchema,
  reply: chartedTankSchema,
});

export const updateTank = endpoint({
  method: "PATCH",
  path: "/tanks/:id",
  access: "office",
  summary: "Change, deactivate or reactivate a tank, or give it a new chart",
  params: byId,
  body: input.tankChangeSchema,
  reply: chartedTankSchema,
});

export const listPlants = endpoint({
  method: "GET",
  path: "/plants",
  access: "office",
  summary: "Every plant, by name",
  reply: z.object({ plants: z.array(plantSchema) }),
});

export const createPlant = endpoint({
  method: "POST",
  path: "/plants",
  access: "office",
  summary: "Add a plant",
  body: input.newPlantSchema,
  reply: plantSchema,
});

export const updatePlant = endpoint({
  method: "PATCH",
  path: "/plants/:id",
  access: "office",
  summary: "Change, deactivate or reactivate a plant",
  params: byId,
  body: input.plantChangeSchema,
  reply: plantSchema,
});

export const listTrucks = endpoint({
  method: "GET",
  path: "/trucks",
  access: "office",
  summary: "Every truck, by code",
  reply: z.object({ trucks: z.array(truckSchema) }),
});

export const createTruck = endpoint({
  method: "POST",
  path: "/trucks",
  access: "admin",
  summary: "Add a truck",
  body: input.newTruckSchema,
  reply: truckSchema,
});

export const updateTruck = endpoint({
  method: "PATCH",
  path: "/trucks/:id",
  access: "admin",
  summary: "Change, deactivate or reactivate a truck",
  params: byId,
  body: input.truckChangeSchema,
  reply: truckSchema,
});

export const getDairy = endpoint({
  method: "GET",
  path: "/dairy",
  access: "signedIn",
  summary: "The dairy's name, time zone and units",
  reply: dairySchema,
});

export const putDairy = endpoint({
  method: "PUT",
  path: "/dairy",
  access: "admin",
  summary: "Set the dairy's name, time zone and units",
  body: input.dairyInputSchema,
  reply: dairySchema,
});

const mastersSummarySchema = z.object({
  dairySet: z.boolean(),
  routePlanned: z.boolean(),
  producers: z.int(),
  tanks: z.int(),
  unchartedTanks: z.int(),
  plants: z.int(),
  trucks: z.int(),
  users: z.int(),
  haulers: z.int(),
});
export type MastersSummary = z.infer<typeof mastersSummarySchema>;

export const getMastersSummary = endpoint({
  method: "GET",
  path: "/masters/summary",
  access: "office",
  summary: "How many active masters there are, and how far the dairy is set up",
  reply: mastersSummarySchema,
});
