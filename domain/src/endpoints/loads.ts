import * as z from "zod";
import { loadFlags } from "../load-flags";
import { deliverySchema } from "../records/delivery";
import { loadSchema, loadStatuses } from "../records/load";
import { changeSchema } from "../records/revision";
import { shiftSchema } from "../records/shift";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { heldItemSchema } from "./held";
import { listedTicketSchema } from "./review";
import { overflowSchema, routeProgressSchema } from "./routes";
import { byId, done, pageOffset } from "./shapes";

const boardLoadSchema = loadSchema.extend({
  haulerId: z.string(),
  haulerName: z.string(),
  truckCode: z.string(),
  capacityLbs: z.int(),
  scaleLbs: z.int(),
  ticketCount: z.int(),
  routeName: z.string().nullable(),
  stopsDone: z.int(),
  stopCount: z.int(),
  /** Where it was delivered or, before that, its route's usual plant. */
  plantNames: z.array(z.string()),
  overflow: overflowSchema.nullable(),
  flags: z.array(z.enum(loadFlags)),
});
export type BoardLoad = z.infer<typeof boardLoadSchema>;

const officeShiftSchema = shiftSchema.extend({
  abandonedAt: z.string().nullable(),
});

const loadDetailSchema = boardLoadSchema.extend({
  shift: officeShiftSchema,
  route: routeProgressSchema.nullable(),
  tickets: z.array(listedTicketSchema),
  deliveries: z.array(deliverySchema.extend({ plantName: z.string() })),
  /** Outside the total until the office settles them. */
  held: z.array(heldItemSchema),
  /** Of the load, its tickets and its deliveries. */
  history: z.array(changeSchema),
  /** Of the producers, tanks and plants that the history mentions, by id. */
  names: z.record(z.string(), z.string()),
});
export type LoadDetail = z.infer<typeof loadDetailSchema>;

const boardQuery = z.object({
  date: value.day.optional(),
  status: z.enum(loadStatuses).optional(),
  routeId: value.id.optional(),
  plantId: value.id.optional(),
  after: pageOffset,
});
export type BoardQuery = z.infer<typeof boardQuery>;

export const listLoads = endpoint({
  method: "GET",
  path: "/loads",
  access: "office",
  summary:
    "A page of the loads that were on the road on a day (today by default), those still underway first",
  query: boardQuery,
  reply: z.object({
    loads: z.array(boardLoadSchema),
    /** Of every load that the other filters leave, by status. */
    totals: z.array(
      z.object({
        status: z.enum(loadStatuses),
        count: z.int(),
        lbs: z.number(),
      }),
    ),
    next: z.string().nullable(),
  }),
});

export const getLoad = endpoint({
  method: "GET",
  path: "/loads/:id",
  access: "signedIn",
  summary:
    "A load with its tickets, deliveries and flags. A hauler may read only their own",
  params: byId,
  reply: loadDetailSchema,
});

export const listOpenShifts = endpoint({
  method: "GET",
  path: "/shifts",
  access: "office",
  summary: "The shifts that have not ended, newest first",
  query: z.object({ haulerId: value.id.optional() }),
  reply: z.object({ shifts: z.array(officeShiftSchema) }),
});

export const abandonShift = endpoint({
  method: "POST",
  path: "/shifts/:id/abandon",
  access: "office",
  summary:
    "Take a shift off the map. Nothing closes, and the hauler's next operation undoes it",
  params: byId,
  reply: done,
});
