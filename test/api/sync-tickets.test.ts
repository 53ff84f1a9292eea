import { randomUUID } from "node:crypto";
import { listHeld } from "@milkshed/domain/endpoints/held";
import { getLoad } from "@milkshed/domain/endpoints/loads";
import {
  updateProducer,
  updateTank,
  updateTruck,
} from "@milkshed/domain/endpoints/masters";
import { checkSample } from "@milkshed/domain/endpoints/sync";
import { DAY, HOUR } from "@milkshed/domain/time";
import { afterAll, describe, expect, test } from "vitest";
import { now, setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const { admin, hauler, dispatcher, truck, addFarm, addTruck, startLoad } =
  await setUpDairy(server);

const read = ({ load }) => dispatcher.call(getLoad, { params: load });
const ago = (milliseconds) => new Date(Date.now() - milliseconds).toISOString();

describe("a ticket", () => {
  test("gets its pounds from the chart, whatever pounds were sent", async () => {
    const chart = [
      { reading: 32, lbs: 1000 },
      { reading: 33, lbs: 1105 },
    ];
    const trip = await startLoad();
    const ticket = await trip.pickUp(
      await addFarm(undefined, { tank: { chart } }),
      0,
      { reading: 32.3, lbs: 9999 },
    );
    expect(ticket).toMatchObject({
      lbs: 1032,
      flags: ["pounds_differ"],
      reviewState: "new",
      syncState: "synced",
    });
    expect((await read(trip)).totalLbs).toBe(1032);
  });

  test("sent ten times at once is stored once", async () => {
    const trip = await startLoad();
    const body = trip.ticketFor(await addFarm(), 5000);
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => hauler.sync("ticket", body)),
    );
    expect(replies).toEqual(Array(10).fill(replies[0]));
    expect(await read(trip)).toMatchObject({
      totalLbs: 5000,
      tickets: [{ id: body.id, flags: [] }],
    });
  });

  test("sent again with other or invalid values gets the stored record", async () => {
    const trip = await startLoad();
    const body = trip.ticketFor(await addFarm(), 5000);
    const stored = await hauler.sync("ticket", body);
    expect(await hauler.sync("ticket", { ...body, reading: 70 })).toEqual(
      stored,
    );
    expect(
      await hauler.sync("ticket", { id: body.id, reading: "nonsense" }),
    ).toEqual(stored);
  });

  test("is not allowed from another hauler, by its id or onto its load", async () => {
    const stranger = await server.addUser("hauler");
    const trip = await startLoad();
    const farm = await addFarm();
    const body = trip.ticketFor(farm, 5000);
    await hauler.sync("ticket", body);
    await expect(stranger.sync("ticket", body)).rejects.toMatchObject({
      status: 403,
      message: "Not allowed",
    });
    await expect(
      stranger.sync("ticket", trip.ticketFor(farm, 100)),
    ).rejects.toMatchObject({ status: 403 });
    await expect(
      stranger.call(getLoad, { params: trip.load }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("that arrives before its load waits, and is not held", async () => {
    const trip = await startLoad();
    await trip.cancel();
    const body = trip.ticketFor(await addFarm(), 5000, {
      loadId: randomUUID(),
    });
    await expect(hauler.sync("ticket", body)).rejects.toMatchObject({
      status: 409,
      code: "parent_missing",
    });
    await hauler.sync("load", {
      id: body.loadId,
      shiftId: trip.shift.id,
      createdAt: now(),
    });
    expect(await hauler.sync("ticket", body)).toMatchObject({ lbs: 5000 });
  });

  test.each([
    [{ reading: 601 }, "reading_out_of_range"],
    [{ reading: -1e300 }, "reading_out_of_range"],
    [{ endReading: 60 }, "end_reading_too_high"],
    [{ tempC: 10.1, note: "Hot" }, "temperature_out_of_range"],
    [{ tempC: 7.1, note: " " }, "warm_milk_needs_note"],
    [{ sampleBarcode: null }, "sample_required"],
    [{ sampleBarcode: truck.barcode.toLowerCase() }, "sample_is_label"],
    [{ tankId: randomUUID() }, "unknown_master"],
    [{ chartId: randomUUID() }, "unknown_master"],
    [{ producerId: randomUUID() }, "wrong_farm"],
  ])(
    "with %o is refused, held, and refused the same way again",
    async (fault, code) => {
      const trip = await startLoad();
      const body = trip.ticketFor(await addFarm(), 5000);
      await expect(
        hauler.sync("ticket", { ...body, ...fault }),
      ).rejects.toMatchObject({ status: 422, code, held: true });
      await expect(hauler.sync("ticket", body)).rejects.toMatchObject({
        status: 422,
        code,
        held: true,
      });
      expect(await read(trip)).toMatchObject({
        totalLbs: 0,
        tickets: [],
        flags: ["held"],
        held: [{ id: body.id, code }],
      });
    },
  );

  test("keeps text that PostgreSQL could not store, less the unstorable characters", async () => {
    const trip = await startLoad();
    const ticket = await trip.pickUp(await addFarm(), 5000, {
      note: "a\0b\ud800 🐄",
      pickedAt: "2027-01-07T05:00:00+23:59",
    });
    expect(ticket).toMatchObject({
      note: "ab 🐄",
      pickedAt: "2027-01-06T05:01:00.000Z",
    });
  });

  test("for part of a tank is the chart at the first reading less the chart at the second", async () => {
    const trip = await startLoad();
    expect(
      await trip.pickUp(await addFarm(), 9000, { endReading: 25.5 }),
    ).toMatchObject({ lbs: 6450 });
  });
});

describe("a truck", () => {
  test("can be filled exactly, and takes not one pound more", async () => {
    const trip = await startLoad();
    await trip.pickUp(await addFarm(), 49_000);
    await expect(trip.pickUp(await addFarm(), 1001)).rejects.toMatchObject({
      code: "over_capacity",
      message: expect.stringContaining("1,000 lbs"),
    });
    await trip.pickUp(await addFarm(), 1000);
    expect((await read(trip)).totalLbs).toBe(50_000);
  });

  test("is not overfilled by tickets that race", async () => {
    const trip = await startLoad();
    const farms = await Promise.all(Array.from({ length: 6 }, () => addFarm()));
    await Promise.allSettled(farms.map((farm) => trip.pickUp(farm, 20_000)));
    const load = await read(trip);
    expect([load.totalLbs, load.tickets.length, load.held.length]).toEqual([
      40_000, 2, 4,
    ]);
  });

  test("whose capacity was lowered while the phone was offline flags the ticket", async () => {
    const { id: truckId } = await addTruck();
    await admin.call(updateTruck, {
      params: { id: truckId },
      body: { capacityLbs: 30_000 },
    });
    const start = (capacityLbs) =>
      hauler.sync("shift", {
        id: randomUUID(),
        truckId,
        capacityLbs,
        startOdo: 1,
        startedAt: now(),
      });
    expect(await start(90_000)).toMatchObject({ capacityLbs: 30_000 });

    const load = await hauler.sync("load", {
      id: randomUUID(),
      shiftId: (await start(50_000)).id,
      createdAt: now(),
    });
    const ticket = await (
      await startLoad()
    ).pickUp(await addFarm(), 45_000, { loadId: load.id });
    expect(ticket.flags).toEqual(["master_changed"]);
  });
});

describe("a sample vial", () => {
  test("used by two phones holds the second ticket and flags the first", async () => {
    const other = await server.addUser("hauler");
    const [first, second] = [await startLoad(), await startLoad({ by: other })];
    const farms = [await addFarm(), await addFarm()];
    await Promise.allSettled([
      first.pickUp(farms[0], 5000, { sampleBarcode: "S-1001" }),
      second.pickUp(farms[1], 5000, { sampleBarcode: " s-1001 " }),
    ]);
    const loads = [await read(first), await read(second)];
    expect(loads.flatMap((load) => load.tickets)).toMatchObject([
      { flags: ["sample_clash"] },
    ]);
    expect(loads.flatMap((load) => load.held)).toMatchObject([
      { message: "Sample already used" },
    ]);
    expect((await dispatcher.call(listHeld, {})).items.at(-1)).toMatchObject({
      summary: "Ticket",
      code: "sample_used",
    });
  });

  test("with leading zeros is another code, and can be checked before saving", async () => {
    const trip = await startLoad();
    const ticket = await trip.pickUp(await addFarm(), 5000, {
      sampleBarcode: "00123",
    });
    const used = async (query) =>
      (await hauler.call(checkSample, { query })).used;
    expect(await used({ barcode: "00123" })).toBe(true);
    expect(await used({ barcode: "00123", exceptTicketId: ticket.id })).toBe(
      false,
    );
    expect(await used({ barcode: "123" })).toBe(false);
  });
});

describe("the office is shown a ticket", () => {
  test.each([
    [{ lat: null, lng: null }, "no_position"],
    [{ lat: 44.67 }, "far_from_farm"],
    [{ tempC: 10, note: "Compressor down" }, "warm_milk"],
    [{ pickedAt: ago(-HOUR) }, "odd_time"],
    [{ pickedAt: ago(3 * DAY) }, "odd_time"],
  ])("with %o", async (oddity, flag) => {
    const trip = await startLoad();
    expect((await trip.pickUp(await addFarm(), 5000, oddity)).flags).toEqual([
      flag,
    ]);
  });

  test("far outside the tank's usual weight", async () => {
    const trip = await startLoad();
    const farm = await addFarm();
    for (const hours of [40, 30, 20])
      await trip.pickUp(farm, 5000, { pickedAt: ago(hours * HOUR) });
    expect(
      (await trip.pickUp(farm, 5500, { pickedAt: ago(10 * HOUR) })).flags,
    ).toEqual([]);
    expect((await trip.pickUp(farm, 9000)).flags).toEqual(["unusual_weight"]);
  });

  test("and its twin when one tank is picked up twice within six hours, on any loads", async () => {
    const trips = [await startLoad(), await startLoad()];
    const farm = await addFarm();
    await Promise.all([
      trips[0].pickUp(farm, 5000, { pickedAt: ago(5 * HOUR) }),
      trips[1].pickUp(farm, 5000),
    ]);
    for (const trip of trips)
      expect((await read(trip)).tickets).toMatchObject([
        { flags: ["repeat_pickup"] },
      ]);
  });

  test("whose chart was replaced meanwhile, with the pounds that the hauler saw", async () => {
    const trip = await startLoad();
    const farm = await addFarm();
    const chart = [
      { reading: 0, lbs: 0 },
      { reading: 100, lbs: 12_000 },
    ];
    await dispatcher.call(updateTank, { params: farm.tank, body: { chart } });
    expect(
      await trip.pickUp(farm, 5000, { chartId: farm.tank.chartId, lbs: 5000 }),
    ).toMatchObject({ lbs: 5000, flags: ["chart_changed"] });
  });

  test("whose farm was deactivated meanwhile", async () => {
    const trip = await startLoad();
    const farm = await addFarm();
    await dispatcher.call(updateProducer, {
      params: farm,
      body: { active: false },
    });
    expect((await trip.pickUp(farm, 5000)).flags).toEqual(["master_changed"]);
  });
});
