import { randomUUID } from "node:crypto";
import { dayOf } from "@milkshed/domain/time";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import type { TestServer } from "./server";

/** 100 lbs to each mark, so that a test can ask for any weight. */
export const evenChart = [
  { reading: 0, lbs: 0 },
  { reading: 600, lbs: 60_000 },
];

export const farmSpot = { lat: 44.66, lng: -90.17 };

export const now = () => new Date().toISOString();
export const today = () => dayOf(Date.now(), unsetDairy.timeZone);

/** A dairy's staff, one truck and one plant, with makers for the rest. All goes through the API. */
export async function setUpDairy(server: TestServer) {
  const [admin, dispatcher, hauler] = await Promise.all([
    server.addUser("admin", "Avery Admin"),
    server.addUser("dispatcher", "Drew Dispatch"),
    server.addUser("hauler", "Harper Hauler", { licenceNo: "WI-55501" }),
  ]);
  let serial = 0;

  async function create(path: string, body: object) {
    const answer = await admin.request("POST", path, body);
    if (answer.status >= 300)
      throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  const addTruck = (more = {}) =>
    create("/trucks", {
      code: `${++serial}`,
      barcode: `TRUCK-${serial}`,
      capacityLbs: 50_000,
      ...more,
    });
  const addPlant = (name: string, more = {}) =>
    create("/plants", {
      name,
      barcode: `PLANT-${++serial}`,
      lat: 44.4,
      lng: -89.8,
      ...more,
    });
  const addTank = (producer, more = {}) =>
    create("/tanks", {
      producerId: producer.id,
      barcode: `TANK-${++serial}`,
      chart: evenChart,
      ...more,
    });

  const truck = await addTruck({ code: "T12" });
  const plant = await addPlant("Lakeside Plant");

  /** A producer with one tank, as `farm.tank`. */
  async function addFarm(
    name = `Farm ${++serial}`,
    { tank = {}, ...more } = {},
  ) {
    const producerNo = String(++serial).padStart(5, "0");
    const producer = await create("/producers", {
      name,
      producerNo,
      ...farmSpot,
      ...more,
    });
    return { ...producer, tank: await addTank(producer, tank) };
  }

  const addRoute = (name: string, farms, more = {}) =>
    create("/routes", {
      name,
      date: today(),
      haulerId: hauler.user.id,
      plantId: plant.id,
      stops: farms.map((farm) => farm.id),
      ...more,
    });

  /** Starts a shift and opens a load on it, as a phone would. */
  async function startLoad({
    by = hauler,
    truckId = truck.id,
    routeId = null,
  } = {}) {
    const shift = await by.sync("shift", {
      id: randomUUID(),
      truckId,
      startOdo: 1000,
      startedAt: now(),
    });
    const load = await by.sync("load", {
      id: randomUUID(),
      shiftId: shift.id,
      routeId,
      createdAt: now(),
    });

    /** The body of a ticket for these pounds, on a tank with the even chart. */
    const ticketFor = (farm, lbs: number, more = {}) => ({
      id: randomUUID(),
      loadId: load.id,
      producerId: farm.id,
      tankId: farm.tank.id,
      reading: lbs / 100,
      tempC: 3.5,
      sampleBarcode: `V-${++serial}`,
      lat: farm.lat,
      lng: farm.lng,
      pickedAt: now(),
      ...more,
    });
    const setStatus = (status, reason?) =>
      by.sync("loadEvent", {
        id: randomUUID(),
        loadId: load.id,
        status,
        reason,
        at: now(),
      });

    return {
      shift,
      load,
      ticketFor,
      pickUp: (farm, lbs: number, more = {}) =>
        by.sync("ticket", ticketFor(farm, lbs, more)),
      deliver: (scaleLbs: number, more = {}) =>
        by.sync("delivery", {
          id: randomUUID(),
          loadId: load.id,
          plantId: plant.id,
          scaleLbs,
          unloadedAt: now(),
          ...more,
        }),
      close: () => setStatus("closed"),
      cancel: (reason?: string) => setStatus("cancelled", reason),
      endShift: (endOdo = 1100) =>
        by.sync("shiftEvent", {
          id: randomUUID(),
          shiftId: shift.id,
          type: "end",
          endOdo,
          at: now(),
        }),
    };
  }

  return {
    admin,
    dispatcher,
    hauler,
    truck,
    plant,
    addTruck,
    addPlant,
    addTank,
    addFarm,
    addRoute,
    startLoad,
  };
}

export type TestDairy = Awaited<ReturnType<typeof setUpDairy>>;

/** The body of a revision that changes some of a ticket's fields, or with null voids it. */
export function revisionOf(ticket, changes: object | null, reason = "Misread") {
  const { lbs, ...entry } = ticket;
  return {
    id: randomUUID(),
    ticketId: ticket.id,
    baseVersion: ticket.version ?? ticket.id,
    entry: changes && { ...entry, ...changes },
    reason,
    at: now(),
  };
}
