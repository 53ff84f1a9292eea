import * as z from "zod";
import { loadStatuses } from "../records/load";
import { changeSchema } from "../records/revision";
import { reviewStates, ticketSchema } from "../records/ticket";
import { ticketFlags } from "../ticket-flags";
import { stickUnits } from "../units";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { rowKinds } from "./exports";
import { byId, done } from "./shapes";

const MAX_APPROVED_AT_ONCE = 20_000;

/** A count stops here, so that a long backlog does not slow every page. */
export const MOST_COUNTED = 10_000;

export const listedTicketSchema = ticketSchema.extend({
  producerName: z.string(),
  producerNo: z.string(),
  /** Null when the ticket has no position. */
  metresFromFarm: z.number().nullable(),
});
export type ListedTicket = z.infer<typeof listedTicketSchema>;

const filterSchema = z.object({
  /** Part of a producer's name or number, or the start of a sample's code or a ticket's number. */
  q: value.text(120).optional(),
  from: value.day.optional(),
  to: value.day.optional(),
});
export type TicketFilter = z.infer<typeof filterSchema>;

export const listTickets = endpoint({
  method: "GET",
  path: "/tickets",
  access: "office",
  summary:
    "A page of tickets, newest first. Those to review come flagged first, then oldest first",
  query: filterSchema.extend({
    state: z.enum(reviewStates).optional(),
    after: z.string().max(200).optional(),
  }),
  reply: z.object({
    tickets: z.array(listedTicketSchema),
    next: z.string().nullable(),
  }),
});

export const countTickets = endpoint({
  method: "GET",
  path: "/tickets/counts",
  access: "office",
  summary:
    "How many tickets wait for review, up to 10,000, and how many items are held in all",
  query: filterSchema,
  reply: z.object({ toReview: z.int(), flagged: z.int(), held: z.int() }),
});

const pickupSchema = z.object({
  id: z.string(),
  pickedAt: z.string(),
  lbs: z.int(),
});

export const ticketDetailSchema = listedTicketSchema.extend({
  receivedAt: z.string(),
  haulerName: z.string(),
  truckCode: z.string(),
  tank: z.object({
    name: z.string(),
    stickUnit: z.enum(stickUnits),
    maxLbs: z.int().nullable(),
    /** What it usually held before this pickup. */
    usualLbs: z.int().nullable(),
  }),
  /** The pounds in the tank at the first reading. */
  tankLbs: z.int(),
  chart: z.object({ version: z.int(), createdAt: z.string() }),
  /** The tank's last ten pickups, oldest first, ending with this one. */
  pickups: z.array(pickupSchema),
  /** The tank's other pickups within six hours of this one. */
  repeats: z.array(pickupSchema),
  load: z.object({
    status: z.enum(loadStatuses),
    totalLbs: z.int(),
    cancelReason: z.string().nullable(),
    plantNames: z.array(z.string()),
    tickets: z.array(listedTicketSchema),
  }),
  history: z.array(changeSchema),
  /** The names of the producers and tanks in the history, by id. */
  names: z.record(z.string(), z.string()),
  /** The ticket's rows in the export ledger. */
  payments: z.array(
    z.object({
      batch: z.int(),
      kind: z.enum(rowKinds),
      lbs: z.int(),
      authorName: z.string(),
      at: z.string(),
    }),
  ),
});
export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const getTicket = endpoint({
  method: "GET",
  path: "/tickets/:id",
  access: "office",
  summary: "A ticket with its tank's last pickups, its load and its history",
  params: byId,
  reply: ticketDetailSchema,
});

const approved = z.object({ approved: z.int() });
const idList = z
  .array(value.id)
  .max(MAX_APPROVED_AT_ONCE, "Approve at most 20,000 tickets at once");

export const approveTickets = endpoint({
  method: "POST",
  path: "/tickets/approve",
  access: "office",
  summary:
    "Approve all of these tickets, or none if one has changed or been rejected",
  body: z.object({
    ids: idList,
    /** The version seen of each ticket: in the order of `ids`, or by id. */
    versions: z.union([idList, z.record(value.id, value.id)]).optional(),
    /** The flags seen on each ticket, by id. A ticket can gain one and keep its version. */
    flags: z.record(value.id, z.array(z.enum(ticketFlags))).optional(),
    /** Says that the caller has seen the rejection and takes it back. */
    evenIfRejected: z.boolean().optional(),
  }),
  reply: approved,
});

/** Pins a set of tickets at their versions. Tickets that arrive later are outside it. */
const pinSchema = z.object({
  lastArrival: z.int().min(0),
  digest: z.string().max(64),
});

export const previewUnflagged = endpoint({
  method: "GET",
  path: "/tickets/unflagged",
  access: "office",
  summary: "The unflagged tickets that wait for review, summed and pinned",
  query: filterSchema,
  reply: z.object({ count: z.int(), lbs: z.int(), pin: pinSchema }),
});

export const approveUnflagged = endpoint({
  method: "POST",
  path: "/tickets/approve-unflagged",
  access: "office",
  summary: "Approve all of the pinned tickets, or none if one has changed",
  body: filterSchema.extend({ pin: pinSchema }),
  reply: approved,
});

export const rejectTicket = endpoint({
  method: "POST",
  path: "/tickets/:id/reject",
  access: "office",
  summary: "Return a ticket to its hauler with a reason",
  params: byId,
  body: z.object({ reason: value.reason, version: value.id.optional() }),
  reply: done,
});
