import { randomUUID } from "node:crypto";
import {
  abandonShift,
  getLoad,
  listLoads,
} from "@milkshed/domain/endpoints/loads";
import { getSnapshot, officeEndpoint } from "@milkshed/domain/endpoints/sync";
import { DAY, plusDays } from "@milkshed/domain/time";
import { afterAll, describe, expect, test } from "vitest";
import { now, setUpDairy, today } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const {
  hauler,
  dispatcher,
  plant,
  truck,
  addFarm,
  addPlant,
  addRoute,
  startLoad,
} = await setUpDairy(server);

const read = ({ load }) => dispatcher.call(getLoad, { params: load });
const office = (kind, body) => dispatcher.call(officeEndpoint(kind), { body });

async function loadOf(lbs, options?) {
  const trip = await startLoad(options);
  await trip.pickUp(await addFarm(), lbs);
  return trip;
}

describe("a load", () => {
  test.each([
    [39_200, []],
    [39_199, ["variance"]],
    [40_800, []],
    [40_801, ["variance"]],
  ])(
    "of 40,000 lbs that scales at %i has the flags %j",
    async (scaleLbs, flags) => {
      const trip = await loadOf(40_000);
      await trip.deliver(scaleLbs);
      await trip.close();
      expect((await read(trip)).flags).toEqual(flags);
    },
  );

  test("split across plants is not judged until it closes, and meanwhile blocks tickets, a new load and the shift's end", async () => {
    const trip = await loadOf(40_000);
    await trip.deliver(26_000);
    expect(await read(trip)).toMatchObject({ status: "delivering", flags: [] });

    await expect(trip.endShift()).rejects.toMatchObject({
      message: "Deliver or cancel open load",
    });
    await expect(
      hauler.sync("load", {
        id: randomUUID(),
        shiftId: trip.shift.id,
        createdAt: now(),
      }),
    ).rejects.toMatchObject({ code: "load_already_open" });
    await expect(trip.pickUp(await addFarm(), 100)).rejects.toMatchObject({
      code: "load_delivering",
    });

    await trip.deliver(13_900, {
      plantId: (await addPlant("Second Plant")).id,
    });
    await trip.close();
    expect(await read(trip)).toMatchObject({
      status: "closed",
      flags: ["held"],
      plantNames: [plant.name, "Second Plant"],
    });
  });

  test("does not close without a delivery", async () => {
    await expect((await loadOf(5000)).close()).rejects.toMatchObject({
      code: "no_delivery",
    });
  });

  test("with milk is cancelled only with a reason, and keeps its tickets, flagged", async () => {
    const trip = await loadOf(5000);
    await expect(
      office("loadEvent", {
        id: randomUUID(),
        loadId: trip.load.id,
        status: "cancelled",
        at: now(),
      }),
    ).rejects.toMatchObject({ code: "reason_required" });
    await trip.cancel("The plant turned it away");
    expect(await read(trip)).toMatchObject({
      status: "cancelled",
      totalLbs: 5000,
      cancelReason: "The plant turned it away",
      tickets: [{ flags: ["load_cancelled"] }],
    });
  });
});

describe("a shift", () => {
  test("does not end below its starting odometer", async () => {
    const trip = await startLoad();
    await trip.cancel();
    await expect(trip.endShift(999)).rejects.toMatchObject({
      code: "odometer_below_start",
    });
    await trip.endShift(1234);
    expect((await hauler.call(getSnapshot, {})).odometers[truck.id]).toBe(1234);
  });

  test("whose phone died is finished from paper, and is no longer abandoned once the phone speaks", async () => {
    const trip = await loadOf(5000);
    await dispatcher.call(abandonShift, { params: trip.shift });
    const paper = trip.ticketFor(await addFarm(), 7000, {
      lat: null,
      lng: null,
      reason: "Phone died",
    });
    expect(await office("ticket", paper)).toMatchObject({
      lbs: 7000,
      flags: ["keyed"],
    });
    expect((await read(trip)).flags).toContain("abandoned");

    await office("delivery", {
      id: randomUUID(),
      loadId: trip.load.id,
      plantId: plant.id,
      scaleLbs: 11_980,
      unloadedAt: now(),
    });
    await office("loadEvent", {
      id: randomUUID(),
      loadId: trip.load.id,
      status: "closed",
      at: now(),
    });
    await trip.close();
    expect(await read(trip)).toMatchObject({
      status: "closed",
      totalLbs: 12_000,
      shift: { abandonedAt: null, endedAt: null },
    });
  });

  test("carries on from a replacement phone, which sees nothing of other haulers", async () => {
    const by = await server.addUser("hauler");
    const trip = await loadOf(5000, { by });
    expect(await by.call(getSnapshot, {})).toMatchObject({
      shifts: [{ id: trip.shift.id, endedAt: null }],
      loads: [{ id: trip.load.id, status: "open" }],
      tickets: [{ lbs: 5000 }],
      tankHistories: [{ recentLbs: [5000] }],
      held: [],
    });
  });
});

describe("the board", () => {
  const listed = async (query) =>
    (await dispatcher.call(listLoads, { query })).loads.map(({ id }) => id);

  test("filters by route, plant and status", async () => {
    const { id: plantId } = await addPlant("Filter Plant");
    const { id: routeId } = await addRoute("Filter route", [], { plantId });
    const bound = await loadOf(5000, { routeId });
    const delivered = await loadOf(5000);
    await delivered.deliver(5000, { plantId });
    await delivered.close();

    expect(await listed({ routeId })).toEqual([bound.load.id]);
    expect(await listed({ plantId })).toEqual([
      bound.load.id,
      delivered.load.id,
    ]);
    expect(await listed({ plantId, status: "closed" })).toEqual([
      delivered.load.id,
    ]);
  });

  test("keeps a load on today until it is finished, and shows it on the day that it opened", async () => {
    const trip = await startLoad();
    await trip.cancel();
    const createdAt = new Date(Date.now() - 5 * DAY).toISOString();
    const { id } = await hauler.sync("load", {
      id: randomUUID(),
      shiftId: trip.shift.id,
      createdAt,
    });
    expect(await listed({})).toContain(id);
    expect(await listed({ date: plusDays(today(), -5) })).toEqual([id]);
    expect(await listed({ date: plusDays(today(), -6) })).toEqual([]);
  });
});
