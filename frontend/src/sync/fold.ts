import {
  isUnderway,
  scaleTotal,
  statusAfterDelivery,
  ticketTotal,
} from "@milkshed/domain/loads";
import type {
  Operation,
  OperationKind,
  OperationReply,
} from "@milkshed/domain/operations";
import type { Delivery } from "@milkshed/domain/records/delivery";
import type { Load, LoadEvent } from "@milkshed/domain/records/load";
import type { Truck } from "@milkshed/domain/records/masters";
import type { SyncState } from "@milkshed/domain/records/revision";
import type { Shift, ShiftEvent } from "@milkshed/domain/records/shift";
import type { Haul } from "@milkshed/domain/records/snapshot";
import type { StopEvent } from "@milkshed/domain/records/stop";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { markAfter } from "@milkshed/domain/stops";
import {
  newDelivery,
  newLoad,
  newShift,
  newTicket,
  revisedDelivery,
  revisedTicket,
} from "./newRecords";

/** An operation, how far it has got, and the server's reply once there is one. */
export type Step = {
  [Kind in OperationKind]: Operation<Kind> & {
    syncState: SyncState;
    reply?: OperationReply<Kind>;
  };
}[OperationKind];

export interface FoldFacts {
  haulerId: string;
  trucks: readonly Truck[];
}

export const emptyHaul: Haul = {
  shifts: [],
  loads: [],
  tickets: [],
  deliveries: [],
  stopMarks: [],
};

export function byId<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | undefined,
): Row | undefined {
  return rows.find((row) => row.id === id);
}

function swap<Row>(
  rows: readonly Row[],
  before: Row | undefined,
  after: Row,
): Row[] {
  return before
    ? rows.map((row) => (row === before ? after : row))
    : [...rows, after];
}

function put<Row extends { id: string }>(
  rows: readonly Row[],
  row: Row,
): Row[] {
  return swap(rows, byId(rows, row.id), row);
}

function patch<Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
  changes: (row: Row) => Partial<Row>,
): Row[] {
  return rows.map((row) => (row.id === id ? { ...row, ...changes(row) } : row));
}

function putTicket(haul: Haul, ticket: Ticket): Partial<Haul> {
  const before = haul.tickets.filter(({ id }) => id === ticket.id);
  const added = ticketTotal([ticket]) - ticketTotal(before);
  return {
    tickets: put(haul.tickets, ticket),
    loads: patch(haul.loads, ticket.loadId, ({ totalLbs }) => ({
      totalLbs: totalLbs + added,
    })),
  };
}

function putDelivery(haul: Haul, delivery: Delivery): Partial<Haul> {
  const deliveries = put(haul.deliveries, delivery);
  const scaleLbs = scaleTotal(
    deliveries.filter(({ loadId }) => loadId === delivery.loadId),
  );
  return {
    deliveries,
    loads: patch(haul.loads, delivery.loadId, ({ status }) => ({
      status: statusAfterDelivery(status, scaleLbs),
    })),
  };
}

function afterShiftEvent(shift: Shift, event: ShiftEvent): Partial<Shift> {
  if (event.type === "location") return { locationAllowed: event.allowed };
  return shift.endedAt ? {} : { endedAt: event.at, endOdo: event.endOdo };
}

function afterLoadEvent(
  load: Load,
  { status, at, reason }: LoadEvent,
): Partial<Load> {
  if (!isUnderway(load.status)) return {};
  return {
    status,
    closedAt: isUnderway(status) ? null : at,
    cancelReason: (status === "cancelled" && reason) || null,
  };
}

function afterStopEvent({ stopMarks }: Haul, event: StopEvent): Partial<Haul> {
  const before = stopMarks.find(
    ({ routeId, producerId }) =>
      routeId === event.routeId && producerId === event.producerId,
  );
  return { stopMarks: swap(stopMarks, before, markAfter(before, event)) };
}

function changesOf(
  haul: Haul,
  step: Step,
  { haulerId, trucks }: FoldFacts,
): Partial<Haul> {
  const { kind, body, reply, syncState } = step;
  const { shifts, loads, tickets, deliveries } = haul;
  switch (kind) {
    case "shift":
      return {
        shifts: put(
          shifts,
          reply ?? byId(shifts, body.id) ?? newShift(body, haulerId, trucks),
        ),
      };
    case "shiftEvent":
      return {
        shifts: patch(shifts, body.shiftId, (shift) =>
          afterShiftEvent(shift, body),
        ),
      };
    case "stopEvent":
      return afterStopEvent(haul, body);
    case "load":
      return {
        loads: put(loads, reply ?? byId(loads, body.id) ?? newLoad(body)),
      };
    case "loadEvent":
      return {
        loads: patch(loads, body.loadId, (load) => afterLoadEvent(load, body)),
      };
    case "seals":
      return {
        loads: patch(loads, body.loadId, () => ({ seals: body.seals })),
      };
    case "ticket": {
      const ticket =
        reply ??
        byId(tickets, body.id) ??
        newTicket(body, byId(loads, body.loadId));
      return putTicket(haul, { ...ticket, syncState });
    }
    case "ticketRevision": {
      const ticket = byId(tickets, body.ticketId);
      if (!ticket) return {};
      return putTicket(haul, {
        ...revisedTicket(ticket, body, haulerId),
        syncState,
      });
    }
    case "delivery": {
      const delivery = reply ?? byId(deliveries, body.id) ?? newDelivery(body);
      return putDelivery(haul, { ...delivery, syncState });
    }
    case "deliveryRevision": {
      const delivery = byId(deliveries, body.deliveryId);
      if (!delivery) return {};
      return putDelivery(haul, {
        ...revisedDelivery(delivery, body, haulerId),
        syncState,
      });
    }
  }
}

/**
 * The server's rows with operations applied over them, in order. An operation that the rows already
 * show changes nothing, since one can arrive although its reply does not.
 */
export function fold<Rows extends Haul>(
  rows: Rows,
  steps: readonly Step[],
  facts: FoldFacts,
): Rows {
  return steps.reduce(
    (haul, step) => ({ ...haul, ...changesOf(haul, step, facts) }),
    rows,
  );
}
