import * as z from "zod";
import { type OperationKind, operationKinds, operations } from "../operations";
import {
  chartedTankSchema,
  chartSchema,
  plantSchema,
  producerSchema,
  routeSchema,
  truckSchema,
} from "../records/masters";
import { MAX_PINGS_PER_BATCH, pingSchema } from "../records/ping";
import { snapshotSchema } from "../records/snapshot";
import * as value from "../values";
import { type Access, endpoint } from "./endpoint";
import { byId, feedPage, feedQuery } from "./shapes";

export type OperationEndpoint<Kind extends OperationKind> = {
  method: "POST";
  path: string;
  access: Access;
  summary: string;
  body: (typeof operations)[Kind]["body"];
  reply: (typeof operations)[Kind]["reply"];
};

/** Where a phone sends an operation. A refusal here is kept in the Held list. */
export function syncEndpoint<Kind extends OperationKind>(
  kind: Kind,
): OperationEndpoint<Kind> {
  const { path, summary, body, reply } = operations[kind];
  return {
    method: "POST",
    path: `/sync${path}`,
    access: "hauler",
    summary,
    body,
    reply,
  };
}

export const officeKinds = [
  "shift",
  "load",
  "loadEvent",
  "ticket",
  "ticketRevision",
  "delivery",
  "deliveryRevision",
] as const;

/** Where the office sends the same operation: a paper ticket, or an edit with its reason. */
export function officeEndpoint<Kind extends (typeof officeKinds)[number]>(
  kind: Kind,
): OperationEndpoint<Kind> {
  const { path, summary } = operations[kind];
  return {
    ...syncEndpoint(kind),
    path,
    access: "office",
    summary: `${summary}, from the office`,
  };
}

export const sendPings = endpoint({
  method: "POST",
  path: "/sync/pings",
  access: "hauler",
  summary:
    "Store a batch of positions. One in neither list waits for its shift: send it again",
  // Anything may stand in for a ping here, so that a bad one does not sink its batch.
  body: z.array(z.union([z.unknown(), pingSchema])).max(MAX_PINGS_PER_BATCH),
  reply: z.object({ taken: z.array(z.string()), refused: z.array(z.string()) }),
});

export const heldKinds = [...operationKinds, "message", "pings"] as const;
export type HeldKind = (typeof heldKinds)[number];

export const handOver = endpoint({
  method: "POST",
  path: "/sync/handovers",
  access: "hauler",
  summary:
    "Put an operation in the Held list, such as one that the phone's last user left",
  body: z.object({
    /** The operation's id. For a batch of pings, its first ping's. */
    id: value.id,
    authorId: value.id,
    kind: z.enum(heldKinds),
    body: z.unknown(),
  }),
  reply: byId,
});

export const getSnapshot = endpoint({
  method: "GET",
  path: "/sync/snapshot",
  access: "hauler",
  summary: "The hauler's recent shifts, loads, routes and returned tickets",
  reply: snapshotSchema,
});

export const checkSample = endpoint({
  method: "GET",
  path: "/samples",
  access: "signedIn",
  summary: "Whether a sample barcode is on any ticket but the one named",
  query: z.object({
    barcode: value.barcode,
    exceptTicketId: value.id.optional(),
  }),
  reply: z.object({ used: z.boolean() }),
});

const mastersSchema = z.object({
  producers: z.array(producerSchema),
  tanks: z.array(chartedTankSchema),
  plants: z.array(plantSchema),
  trucks: z.array(truckSchema),
  routes: z.array(routeSchema),
});
export type Masters = z.infer<typeof mastersSchema>;

export const pullMasters = endpoint({
  method: "GET",
  path: "/masters",
  access: "signedIn",
  summary: "A page of the masters that changed since the cursor",
  query: feedQuery,
  reply: mastersSchema.extend({
    ...feedPage.shape,
    /** How many records the later pages hold. */
    remaining: z.int(),
  }),
});

export const pullTodaysMasters = endpoint({
  method: "GET",
  path: "/masters/today",
  access: "hauler",
  summary:
    "What a new phone needs first: trucks, plants, and today's farms with their tanks",
  reply: mastersSchema,
});

export const getChart = endpoint({
  method: "GET",
  path: "/charts/:id",
  access: "signedIn",
  summary: "One version of a tank's chart",
  params: byId,
  reply: chartSchema,
});
