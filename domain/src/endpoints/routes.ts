import * as z from "zod";
import { MAX_STOPS, routePlanSchema, routeSchema } from "../records/masters";
import { stopMarkSchema } from "../records/stop";
import { stopStatuses } from "../stops";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { byId, done, pageOffset } from "./shapes";

const repeatSchema = z.object({
  everyDays: z.literal([1, 2]),
  until: value.day,
});

const routeFields = routePlanSchema
  .pick({ name: true, date: true, haulerId: true })
  .extend({
    plantId: value.id.nullish(),
    stops: z
      .array(value.id)
      .max(MAX_STOPS, `A route takes at most ${MAX_STOPS} stops`)
      .refine(
        (stops) => new Set(stops).size === stops.length,
        "A farm can be on a route only once",
      ),
  });

const newRouteSchema = routeFields.extend({
  id: value.id.optional(),
  repeat: repeatSchema.optional(),
});
export type NewRoute = z.infer<typeof newRouteSchema>;

const routeChangeSchema = routeFields.partial().extend({
  active: z.boolean().optional(),
  /** The version that the author saw. With it, a change made meanwhile is not overwritten. */
  version: z.int().optional(),
  /** Makes the same change to the route's later repeats. */
  laterToo: z.boolean().optional(),
});
export type RouteChange = z.infer<typeof routeChangeSchema>;

const stopProgressSchema = z.object({
  producerId: z.string(),
  producerName: z.string(),
  producerNo: z.string(),
  status: z.enum(stopStatuses),
  planned: z.boolean(),
  /** The pounds picked up so far, and when the last was. */
  lbs: z.int(),
  pickedAt: z.string().nullable(),
  /** The usual pounds of a pending stop. Null for any other stop, or with no history. */
  expectedLbs: z.int().nullable(),
  skip: stopMarkSchema.nullable(),
  /** A ticket for this stop is in the Held list, and does not count in `status` or `lbs`. */
  hasHeldTicket: z.boolean(),
});
export type StopProgress = z.infer<typeof stopProgressSchema>;

export const overflowSchema = z.object({
  producerName: z.string(),
  overLbs: z.int(),
});

export const routeProgressSchema = routeSchema.extend({
  version: z.int(),
  haulerName: z.string(),
  plantName: z.string().nullable(),
  /** The date of its last active repeat, if any comes later. */
  repeatsUntil: z.string().nullable(),
  progress: z.array(stopProgressSchema),
  /** The first pending stop whose usual milk will not fit the hauler's truck. */
  overflow: overflowSchema.nullable(),
});
export type RouteProgress = z.infer<typeof routeProgressSchema>;

const routeQuery = z.object({
  date: value.day.optional(),
  q: value.text(200).optional(),
  after: pageOffset,
});
export type RouteQuery = z.infer<typeof routeQuery>;

export const listRoutes = endpoint({
  method: "GET",
  path: "/routes",
  access: "office",
  summary:
    "A page of a day's routes (today's by default) with their progress, searched by route or hauler",
  query: routeQuery,
  reply: z.object({
    routes: z.array(routeProgressSchema),
    total: z.int(),
    next: z.string().nullable(),
  }),
});

export const listRouteNames = endpoint({
  method: "GET",
  path: "/routes/names",
  access: "office",
  summary: "The names of all of a day's active routes",
  query: z.object({ date: value.day }),
  reply: z.object({
    routes: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        haulerId: z.string(),
        haulerName: z.string(),
      }),
    ),
  }),
});

export const getExpectedPounds = endpoint({
  method: "POST",
  path: "/routes/expected",
  access: "office",
  summary:
    "The usual pounds of some farms, by id. One with no pickups yet is left out",
  body: z.object({ producerIds: z.array(value.id).max(MAX_STOPS) }),
  reply: z.object({ expectedLbs: z.record(z.string(), z.int()) }),
});

export const getRoute = endpoint({
  method: "GET",
  path: "/routes/:id",
  access: "office",
  summary: "A route with its progress",
  params: byId,
  reply: routeProgressSchema,
});

export const createRoute = endpoint({
  method: "POST",
  path: "/routes",
  access: "office",
  summary: "Plan a route, and optionally its repeats",
  body: newRouteSchema,
  reply: routeProgressSchema,
});

export const updateRoute = endpoint({
  method: "PATCH",
  path: "/routes/:id",
  access: "office",
  summary: "Change, reassign, deactivate or reactivate a route",
  params: byId,
  body: routeChangeSchema,
  reply: routeProgressSchema,
});

export const repeatRoute = endpoint({
  method: "POST",
  path: "/routes/:id/repeats",
  access: "office",
  summary:
    "Copy a route to later days, leaving alone any day that already has its repeat",
  params: byId,
  body: repeatSchema,
  reply: z.object({ added: z.int() }),
});

export const moveStop = endpoint({
  method: "POST",
  path: "/routes/:id/moves",
  access: "office",
  summary: "Move a pending stop to the end of another route",
  params: byId,
  body: z.object({ producerId: value.id, toRouteId: value.id }),
  reply: done,
});
