import type {
  Delivery,
  DeliveryEntry,
  DeliveryInput,
  DeliveryRevision,
} from "@milkshed/domain/records/delivery";
import type { Load, LoadInput } from "@milkshed/domain/records/load";
import type { Truck } from "@milkshed/domain/records/masters";
import type { Revisable, Revision } from "@milkshed/domain/records/revision";
import type { Shift, ShiftInput } from "@milkshed/domain/records/shift";
import type {
  Ticket,
  TicketEntry,
  TicketInput,
  TicketRevision,
} from "@milkshed/domain/records/ticket";

/** Each record as the server will make it from an operation, short of the flags that only it can judge. */

export function newShift(
  input: ShiftInput,
  haulerId: string,
  trucks: readonly Truck[],
): Shift {
  const truck = trucks.find(({ id }) => id === input.truckId);
  return {
    ...input,
    haulerId,
    capacityLbs: input.capacityLbs ?? truck?.capacityLbs ?? 0,
    endOdo: input.endOdo ?? null,
    endedAt: input.endedAt ?? null,
    locationAllowed: true,
  };
}

export function newLoad(input: LoadInput): Load {
  return {
    ...input,
    routeId: input.routeId ?? null,
    status: "open",
    totalLbs: 0,
    seals: [],
    closedAt: null,
    cancelReason: null,
  };
}

function firstVersion({ id, loadId }: TicketInput | DeliveryInput): Revisable {
  return {
    id,
    loadId,
    version: id,
    voided: false,
    editedBy: null,
    editReason: null,
    syncState: "synced",
  };
}

function nextVersion(
  revision: Revision & { entry: unknown },
  authorId: string,
) {
  return {
    version: revision.id,
    voided: revision.entry === null,
    editedBy: authorId,
    editReason: revision.reason || null,
  };
}

function ticketFields(entry: TicketEntry, before?: Ticket) {
  return {
    producerId: entry.producerId,
    tankId: entry.tankId,
    chartId: entry.chartId ?? before?.chartId ?? "",
    reading: entry.reading,
    endReading: entry.endReading ?? null,
    lbs: entry.lbs ?? before?.lbs ?? 0,
    tempC: entry.tempC,
    sampleBarcode: entry.sampleBarcode,
    pickedAt: entry.pickedAt,
    note: entry.note || null,
  };
}

export function newTicket(input: TicketInput, load: Load | undefined): Ticket {
  return {
    ...firstVersion(input),
    ...ticketFields(input),
    routeId:
      (input.routeId === undefined ? load?.routeId : input.routeId) ?? null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    flags: [],
    reviewState: "new",
    rejectReason: null,
  };
}

export function revisedTicket(
  ticket: Ticket,
  revision: TicketRevision,
  authorId: string,
): Ticket {
  if (revision.baseVersion !== ticket.version) return ticket;
  return {
    ...ticket,
    ...(revision.entry && ticketFields(revision.entry, ticket)),
    ...nextVersion(revision, authorId),
    reviewState: "new",
    rejectReason: null,
  };
}

function deliveryFields(entry: DeliveryEntry) {
  return {
    plantId: entry.plantId,
    scaleLbs: entry.scaleLbs,
    grossLbs: entry.grossLbs ?? null,
    tareLbs: entry.tareLbs ?? null,
    unloadedAt: entry.unloadedAt,
  };
}

export function newDelivery(input: DeliveryInput): Delivery {
  return { ...firstVersion(input), ...deliveryFields(input) };
}

export function revisedDelivery(
  delivery: Delivery,
  revision: DeliveryRevision,
  authorId: string,
): Delivery {
  if (revision.baseVersion !== delivery.version) return delivery;
  return {
    ...delivery,
    ...(revision.entry && deliveryFields(revision.entry)),
    ...nextVersion(revision, authorId),
  };
}
