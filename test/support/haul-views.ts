import { routeStatusOf } from "@milkshed/domain/stops";
import { ticketTotal } from "@milkshed/domain/loads";
import type { Delivery } from "@milkshed/domain/records/delivery";
import type { Shift } from "@milkshed/domain/records/shift";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import type { HaulView, LoadView, RouteView, StopView } from "@/sync/views";

/** Makers of what the hauler's screens read, for tests of the rules behind them. The dairy is in Chicago's zone. */

export const DAWN = "2027-01-07T05:00:00-06:00";

let serial = 0;

const revisable = () => ({
  id: `record-${++serial}`,
  loadId: "load",
  version: "first",
  voided: false,
  editedBy: null,
  editReason: null,
  syncState: "synced" as const,
});

export const aShift = (more: Partial<Shift> = {}): Shift => ({
  id: "shift",
  haulerId: "hauler",
  truckId: "truck",
  capacityLbs: 50_000,
  startOdo: 1000,
  endOdo: null,
  startedAt: DAWN,
  endedAt: null,
  locationAllowed: true,
  ...more,
});

export const aTicket = (
  producerId: string,
  lbs: number,
  more: Partial<Ticket> = {},
): Ticket => ({
  ...revisable(),
  routeId: null,
  producerId,
  tankId: `${producerId}-tank`,
  chartId: "chart",
  reading: 10,
  endReading: null,
  lbs,
  tempC: 3.5,
  sampleBarcode: `S-${serial}`,
  lat: null,
  lng: null,
  pickedAt: DAWN,
  note: null,
  flags: [],
  reviewState: "new",
  rejectReason: null,
  ...more,
});

export const aDelivery = (
  scaleLbs: number,
  more: Partial<Delivery> = {},
): Delivery => ({
  ...revisable(),
  plantId: "plant",
  scaleLbs,
  grossLbs: null,
  tareLbs: null,
  unloadedAt: DAWN,
  ...more,
});

export const aLoad = (
  tickets: Ticket[],
  more: Partial<LoadView> = {},
): LoadView => ({
  id: "load",
  shiftId: "shift",
  routeId: null,
  status: "open",
  totalLbs: ticketTotal(tickets),
  seals: [],
  createdAt: DAWN,
  closedAt: null,
  cancelReason: null,
  truckId: "truck",
  capacityLbs: 50_000,
  tickets,
  deliveries: [],
  ...more,
});

export const pendingStop = (
  producerId: string,
  expectedLbs: number | null = null,
): StopView => ({
  producerId,
  status: "pending",
  planned: true,
  pickups: [],
  skip: null,
  expectedLbs,
  tankCount: 1,
});

export const pickedUpStop = (
  producerId: string,
  pickedAt = DAWN,
): StopView => ({
  ...pendingStop(producerId),
  status: "picked_up",
  pickups: [aTicket(producerId, 1000, { pickedAt })],
});

export const skippedStop = (producerId: string, at = DAWN): StopView => ({
  ...pendingStop(producerId),
  status: "skipped",
  skip: {
    routeId: "route",
    producerId,
    added: false,
    skipReason: "no_milk",
    tempC: null,
    note: null,
    at,
  },
});

export const aRoute = (
  name: string,
  stops: StopView[],
  date = "2027-01-07",
): RouteView => ({
  id: name,
  name,
  date,
  stops,
  status: routeStatusOf(stops),
  active: true,
  haulerId: "hauler",
  plantId: "plant",
});

export const aHaul = (more: Partial<HaulView> = {}) => ({
  user: {
    id: "hauler",
    authId: "auth",
    name: "Harper Hauler",
    email: "harper@example.com",
    role: "hauler" as const,
    active: true,
    licenceNo: "WI-55501",
  },
  dairy: unsetDairy,
  shift: aShift(),
  load: null,
  loads: [],
  routes: [],
  producers: {},
  trucks: [
    {
      id: "truck",
      active: true,
      code: "12",
      barcode: "T-12",
      capacityLbs: 50_000,
    },
  ],
  plants: [
    {
      id: "plant",
      active: true,
      name: "Lakeside Plant",
      barcode: "P-1",
      lat: 44,
      lng: -90,
    },
  ],
  ...more,
});
