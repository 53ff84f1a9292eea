import type * as z from "zod";
import {
  deliveryInputSchema,
  deliveryRevisionSchema,
  deliverySchema,
} from "./records/delivery";
import {
  loadEventSchema,
  loadInputSchema,
  loadSchema,
  sealsEventSchema,
} from "./records/load";
import {
  shiftEventSchema,
  shiftInputSchema,
  shiftSchema,
} from "./records/shift";
import { stopEventSchema } from "./records/stop";
import {
  ticketInputSchema,
  ticketRevisionSchema,
  ticketSchema,
} from "./records/ticket";

/**
 * Every action on a haul. Each is immutable and has its own id, so it can be sent any number of times.
 * One that makes a record is answered with that record, and an event with itself.
 */
export const operations = {
  shift: {
    path: "/shifts",
    summary: "Start a shift",
    body: shiftInputSchema,
    reply: shiftSchema,
  },
  shiftEvent: {
    path: "/shift-events",
    summary: "End a shift, or report its location permission",
    body: shiftEventSchema,
    reply: shiftEventSchema,
  },
  stopEvent: {
    path: "/stop-events",
    summary: "Add a stop, skip it or undo the skip",
    body: stopEventSchema,
    reply: stopEventSchema,
  },
  load: {
    path: "/loads",
    summary: "Open a load",
    body: loadInputSchema,
    reply: loadSchema,
  },
  loadEvent: {
    path: "/load-events",
    summary: "Close or cancel a load",
    body: loadEventSchema,
    reply: loadEventSchema,
  },
  seals: {
    path: "/load-seals",
    summary: "Set a load's seal numbers",
    body: sealsEventSchema,
    reply: sealsEventSchema,
  },
  ticket: {
    path: "/tickets",
    summary: "Add a pickup ticket",
    body: ticketInputSchema,
    reply: ticketSchema,
  },
  ticketRevision: {
    path: "/ticket-revisions",
    summary: "Correct or void a ticket",
    body: ticketRevisionSchema,
    reply: ticketRevisionSchema,
  },
  delivery: {
    path: "/deliveries",
    summary: "Add a delivery",
    body: deliveryInputSchema,
    reply: deliverySchema,
  },
  deliveryRevision: {
    path: "/delivery-revisions",
    summary: "Correct or void a delivery",
    body: deliveryRevisionSchema,
    reply: deliveryRevisionSchema,
  },
} as const;

export type OperationKind = keyof typeof operations;
export const operationKinds = Object.keys(operations) as [
  OperationKind,
  ...OperationKind[],
];

export type OperationBody<Kind extends OperationKind> = z.infer<
  (typeof operations)[Kind]["body"]
>;
export type OperationReply<Kind extends OperationKind = OperationKind> =
  z.infer<(typeof operations)[Kind]["reply"]>;

export type Operation<Kind extends OperationKind = OperationKind> = {
  [K in Kind]: { kind: K; body: OperationBody<K> };
}[Kind];

/** The id of the operation that must reach the server before this one can. */
export function parentOf({ kind, body }: Operation): string | null {
  switch (kind) {
    case "shift":
      return null;
    case "shiftEvent":
    case "stopEvent":
    case "load":
      return body.shiftId;
    case "ticketRevision":
    case "deliveryRevision":
      return body.baseVersion;
    default:
      return body.loadId;
  }
}

/** The id of the record that the operation makes or changes. */
export function subjectOf({ kind, body }: Operation): string {
  switch (kind) {
    case "shiftEvent":
      return body.shiftId;
    case "stopEvent":
      return body.routeId;
    case "loadEvent":
    case "seals":
      return body.loadId;
    case "ticketRevision":
      return body.ticketId;
    case "deliveryRevision":
      return body.deliveryId;
    default:
      return body.id;
  }
}

export function isOperationKind(kind: string): kind is OperationKind {
  return kind in operations;
}

/** The operation that a stored or handed-over body is, if it is a well-formed one. */
export function readOperation({
  kind,
  body,
}: {
  kind: string;
  body: unknown;
}): Operation | null {
  if (!isOperationKind(kind)) return null;
  const parsed = operations[kind].body.safeParse(body);
  return parsed.success ? ({ kind, body: parsed.data } as Operation) : null;
}
