import { codeKey } from "@milkshed/domain/barcodes";
import type { Masters } from "@milkshed/domain/endpoints/sync";
import {
  checkHaulerMayChange,
  checkLoadEvent,
  checkTakesTickets,
  checkWeights,
  isUnderway,
  roomFor,
  scaleTotal,
} from "@milkshed/domain/loads";
import type { Operation } from "@milkshed/domain/operations";
import type { Revisable, Revision } from "@milkshed/domain/records/revision";
import type { Haul } from "@milkshed/domain/records/snapshot";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { Refusal, type RefusalCode, refuseOn } from "@milkshed/domain/refusals";
import { checkEndOdometer } from "@milkshed/domain/shifts";
import { checkTicket, type TicketFacts } from "@milkshed/domain/ticket-checks";
import { byId } from "@/sync/fold";

type Rows = Haul & Masters;

function find<Row extends { id: string }>(
  rows: Row[],
  id: string,
  otherwise: RefusalCode = "parent_held",
): Row {
  const row = byId(rows, id);
  if (!row) throw new Refusal(otherwise);
  return row;
}

function sampleOn(
  rows: Rows,
  sample: string,
  ticketId: string,
): TicketFacts["sampleOn"] {
  const same = (code: string | null): boolean =>
    code !== null && codeKey(code) === codeKey(sample);
  if (
    rows.tickets.some(
      ({ id, voided, sampleBarcode }) =>
        id !== ticketId && !voided && same(sampleBarcode),
    )
  )
    return "ticket";
  const kinds = ["tank", "truck", "plant"] as const;
  return (
    kinds.find((kind) =>
      rows[`${kind}s`].some(({ barcode }) => same(barcode)),
    ) ?? null
  );
}

function weighed<Entry extends TicketEntry>(
  rows: Rows,
  entry: Entry,
  ticketId: string,
  loadId: string,
): Entry {
  if (!entry.sampleBarcode) throw new Refusal("sample_required");
  const tank = find(rows.tanks, entry.tankId, "unknown_master");
  if (tank.producerId !== entry.producerId) throw new Refusal("wrong_farm");
  const load = find(rows.loads, loadId);
  const { capacityLbs } = find(rows.shifts, load.shiftId);
  const check = checkTicket(entry, {
    ...tank,
    roomLbs: roomFor(
      { ...load, capacityLbs },
      byId(rows.tickets, ticketId)?.lbs,
    ),
    sampleOn: sampleOn(rows, entry.sampleBarcode, ticketId),
  });
  refuseOn(check.problems[0]);
  return { ...entry, chartId: tank.chartId, lbs: check.weighed?.lbs };
}

function checkRevision(
  record: Revisable,
  revision: Revision & { entry: unknown },
): void {
  if (revision.baseVersion !== record.version)
    throw new Refusal("changed_meanwhile");
  if (record.voided) throw new Refusal("already_voided");
  if (!revision.entry && !revision.reason) throw new Refusal("reason_required");
}

function hasLoadUnderway({ loads }: Rows, shiftId: string): boolean {
  return loads.some(
    (load) => load.shiftId === shiftId && isUnderway(load.status),
  );
}

/** Throws the operation's refusal, or returns it with its pounds worked out afresh. */
export function judge(rows: Rows, operation: Operation): Operation {
  const { kind, body } = operation;
  switch (kind) {
    case "shift":
      find(rows.trucks, body.truckId, "unknown_master");
      break;
    case "shiftEvent": {
      const shift = find(rows.shifts, body.shiftId);
      if (body.type !== "end") break;
      if (hasLoadUnderway(rows, shift.id)) throw new Refusal("load_still_open");
      refuseOn(checkEndOdometer(shift.startOdo, body.endOdo));
      break;
    }
    case "stopEvent":
      find(rows.shifts, body.shiftId);
      break;
    case "load":
      if (hasLoadUnderway(rows, find(rows.shifts, body.shiftId).id))
        throw new Refusal("load_already_open");
      break;
    case "loadEvent": {
      const scaleLbs = scaleTotal(
        rows.deliveries.filter(({ loadId }) => loadId === body.loadId),
      );
      refuseOn(
        checkLoadEvent({ ...find(rows.loads, body.loadId), scaleLbs }, body),
      );
      break;
    }
    case "seals":
      refuseOn(checkHaulerMayChange(find(rows.loads, body.loadId).status));
      break;
    case "ticket":
      refuseOn(checkTakesTickets(find(rows.loads, body.loadId).status));
      return { kind, body: weighed(rows, body, body.id, body.loadId) };
    case "ticketRevision": {
      const ticket = find(rows.tickets, body.ticketId);
      const { status } = find(rows.loads, ticket.loadId);
      checkRevision(ticket, body);
      if (ticket.syncState !== "error") refuseOn(checkHaulerMayChange(status));
      return {
        kind,
        body: {
          ...body,
          entry:
            body.entry && weighed(rows, body.entry, ticket.id, ticket.loadId),
        },
      };
    }
    case "delivery":
      refuseOn(
        checkHaulerMayChange(find(rows.loads, body.loadId).status) ??
          checkWeights(body),
      );
      break;
    case "deliveryRevision": {
      const delivery = find(rows.deliveries, body.deliveryId);
      const { status } = find(rows.loads, delivery.loadId);
      checkRevision(delivery, body);
      if (delivery.syncState !== "error")
        refuseOn(checkHaulerMayChange(status));
      refuseOn(body.entry && checkWeights(body.entry));
    }
  }
  return operation;
}
