import { randomUUID } from "node:crypto";
import { poundsAt } from "@milkshed/domain/chart";
import type { Operation } from "@milkshed/domain/operations";
import { SECOND } from "@milkshed/domain/time";
import { farmSpot } from "./dairy";
import type { Phone } from "./phone";

/** What a hauler's screens would save, each built from what the phone shows. Each returns its operation's id. */
export function workOn(
  phone: Phone,
  record = (operations: Operation[]) => phone.hauler.record(operations),
) {
  const at = () => new Date(phone.now()).toISOString();
  const make = (kind, body): Operation => ({
    kind,
    body: { id: randomUUID(), ...body },
  });
  const ticket = (id: string) =>
    phone
      .haul()
      .loads.flatMap(({ tickets }) => tickets)
      .find((one) => one.id === id);
  let fixes = 0;

  async function save(...operations: Operation[]) {
    await record(operations);
    return operations.at(-1).body.id;
  }

  async function weigh(chartId: string, reading: number) {
    return {
      chartId,
      reading,
      lbs: poundsAt(await phone.hauler.masters.chart(chartId), reading),
    };
  }

  /** A ticket, after a new load if none is open. A mark on the even chart is 100 lbs. */
  async function pickup(farm, reading: number, more = {}) {
    const { shift, load } = phone.haul();
    const { chartId } = await phone.hauler.masters.tank(farm.tank.id);
    const opening = load
      ? []
      : [make("load", { shiftId: shift.id, createdAt: at() })];
    const body = {
      loadId: load?.id ?? opening[0].body.id,
      producerId: farm.id,
      tankId: farm.tank.id,
      ...(await weigh(chartId, reading)),
      ...farmSpot,
      tempC: 3.5,
      sampleBarcode: `V-${randomUUID()}`,
      pickedAt: at(),
      ...more,
    };
    return [...opening, make("ticket", body)];
  }

  function nextFix() {
    phone.clockOffset += 30 * SECOND;
    const turn = ++fixes / 25;
    return {
      lat: farmSpot.lat + Math.sin(turn) / 10,
      lng: farmSpot.lng + Math.cos(turn) / 10,
      speed: 14,
      accuracy: 5,
      at: phone.now(),
    };
  }

  const onShift = (kind, body) =>
    save(make(kind, { shiftId: phone.haul().shift.id, at: at(), ...body }));
  const onLoad = (kind, body) =>
    save(make(kind, { loadId: phone.haul().load.id, at: at(), ...body }));
  const revise = (kind, { version }, body) =>
    save(
      make(kind, {
        baseVersion: version,
        reason: "Misread",
        at: at(),
        ...body,
      }),
    );

  return {
    ticket,
    pickup,
    pickUp: async (farm, reading: number, more = {}) =>
      save(...(await pickup(farm, reading, more))),
    startShift: ({ id, capacityLbs }) =>
      save(
        make("shift", {
          truckId: id,
          capacityLbs,
          startOdo: 1000,
          startedAt: at(),
        }),
      ),
    endShift: () => onShift("shiftEvent", { type: "end", endOdo: 1100 }),
    markStop: (route, farm, type: "add" | "skip" | "unskip") =>
      onShift("stopEvent", {
        routeId: route.id,
        producerId: farm.id,
        type,
        reason: "no_milk",
      }),
    seal: (...seals: string[]) => onLoad("seals", { seals }),
    deliver: (plant, scaleLbs: number) =>
      onLoad("delivery", { plantId: plant.id, scaleLbs, unloadedAt: at() }),
    close: () => onLoad("loadEvent", { status: "closed" }),
    cancel: () =>
      onLoad("loadEvent", { status: "cancelled", reason: "Broke down" }),
    voidTicket: (ticketId: string) =>
      revise("ticketRevision", ticket(ticketId), { ticketId, entry: null }),
    reviseDelivery: (delivery, changes: object | null) =>
      revise("deliveryRevision", delivery, {
        deliveryId: delivery.id,
        entry: changes && { ...delivery, ...changes },
      }),

    async correct(ticketId: string, changes, before = ticket(ticketId)) {
      const entry = { ...before, ...changes };
      Object.assign(entry, await weigh(entry.chartId, entry.reading));
      return revise("ticketRevision", before, { ticketId, entry });
    },

    /** Drives for this many pings, moving the phone's clock on by the time that they take. */
    async drive(pings: number) {
      // The tracker doubts a first fix that is already old.
      await phone.hauler.tracker.take([nextFix()]);
      await phone.hauler.tracker.take(
        Array.from({ length: pings - 1 }, nextFix),
      );
    },
  };
}

export type Work = ReturnType<typeof workOn>;
