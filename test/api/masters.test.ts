import { randomUUID } from "node:crypto";
import { farmTemplate } from "@milkshed/domain/files/farm-columns";
import {
  importProducers,
  previewChart,
  previewImport,
} from "@milkshed/domain/endpoints/master-files";
import * as masters from "@milkshed/domain/endpoints/masters";
import { getChart } from "@milkshed/domain/endpoints/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { evenChart, setUpDairy, type TestDairy } from "../support/dairy";
import { startServer, type TestServer } from "../support/server";

let server: TestServer;
let dairy: TestDairy;

beforeAll(async () => {
  server = await startServer();
  dairy = await setUpDairy(server);
});
afterAll(() => server.stop());

const chartUpTo = (lbs: number) => [
  { reading: 0, lbs: 0 },
  { reading: 50, lbs },
];
const changeTank = ({ id }, body) =>
  dairy.dispatcher.call(masters.updateTank, { params: { id }, body });
const search = async (query) =>
  (await dairy.dispatcher.call(masters.listProducers, { query })).producers;

describe("tanks", () => {
  it("need only a producer, a barcode and a chart", async () => {
    const farm = await dairy.addFarm();
    expect(farm.tank).toMatchObject({
      name: "Tank 1",
      stickUnit: "number",
      maxLbs: 60_000,
      chart: evenChart,
      active: true,
    });
    expect(await dairy.addTank(farm)).toMatchObject({ name: "Tank 2" });
  });

  it("keep each chart as a version, and make none for the same rows again", async () => {
    const { tank } = await dairy.addFarm();
    const second = await changeTank(tank, { chart: chartUpTo(9000) });
    expect(await changeTank(tank, { chart: chartUpTo(9000) })).toEqual(second);
    const chart = (id) => dairy.hauler.call(getChart, { params: { id } });
    expect(await chart(tank.chartId)).toMatchObject({
      version: 1,
      rows: evenChart,
    });
    expect(await chart(second.chartId)).toMatchObject({
      version: 2,
      rows: chartUpTo(9000),
    });
  });

  it("take their capacity from the chart unless it was set by hand", async () => {
    const { tank } = await dairy.addFarm();
    expect((await changeTank(tank, { chart: chartUpTo(9000) })).maxLbs).toBe(
      9000,
    );
    await changeTank(tank, { maxLbs: 9000 });
    expect((await changeTank(tank, { chart: chartUpTo(9500) })).maxLbs).toBe(
      9000,
    );
    expect((await changeTank(tank, { maxLbs: null })).maxLbs).toBe(9500);
  });

  it("refuse a chart that is not one, and change nothing", async () => {
    const { tank } = await dairy.addFarm();
    await expect(
      changeTank(tank, { name: "Big", chart: chartUpTo(9000).reverse() }),
    ).rejects.toMatchObject({
      status: 422,
      message: expect.stringMatching(/out of order on row 2/),
    });
    expect(await changeTank(tank, {})).toEqual(tank);
  });

  it("never move to another producer", async () => {
    const [{ tank }, other] = [await dairy.addFarm(), await dairy.addFarm()];
    await expect(
      changeTank(tank, { producerId: other.id }),
    ).rejects.toMatchObject({ code: "tank_cannot_move" });
    await expect(dairy.addTank({ id: randomUUID() })).rejects.toThrow(
      '"field":"producerId"',
    );
  });
});

describe("masters", () => {
  it("share no barcode between tanks, trucks and plants, even when saved at once", async () => {
    const farm = await dairy.addFarm();
    const results = await Promise.allSettled([
      dairy.addTank(farm, { barcode: "one-label" }),
      dairy.addTruck({ barcode: "ONE-LABEL" }),
      dairy.addPlant("Creamery", { barcode: " One-Label " }),
    ]);
    expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
      Array(2).fill({
        reason: { message: expect.stringContaining("has this barcode") },
      }),
    );
  });

  it("name the field that is taken", async () => {
    const { id, producerNo } = await dairy.addFarm();
    await expect(dairy.addFarm("Twin", { producerNo })).rejects.toThrow(
      '"field":"producerNo"',
    );
    await expect(dairy.addFarm("Twin", { id })).rejects.toThrow('"field":"id"');
  });

  it("take a ticket made to a truck's earlier capacity", async () => {
    const truck = await dairy.addTruck({ capacityLbs: 40_000 });
    const haul = await dairy.startLoad({ truckId: truck.id });
    await dairy.admin.call(masters.updateTruck, {
      params: truck,
      body: { capacityLbs: 30_000 },
    });
    const { rows } = await server.db.$client.query(
      "select past_capacities from trucks where id = $1",
      [truck.id],
    );
    expect(rows).toEqual([{ past_capacities: [40_000] }]);
    expect(
      await haul.pickUp(await dairy.addFarm(), 35_000, { capacityLbs: 40_000 }),
    ).toMatchObject({ lbs: 35_000 });
  });

  it("leave trucks and the dairy to admins, and the rest to the office", async () => {
    const { dispatcher, hauler, admin, truck } = dairy;
    const body = {
      name: "Tri-County",
      timeZone: "America/Denver",
      temperatureUnit: "F",
      distanceUnit: "km",
    };
    expect(
      (await dispatcher.request("PATCH", `/trucks/${truck.id}`, {})).status,
    ).toBe(403);
    expect((await dispatcher.request("PUT", "/dairy", body)).status).toBe(403);
    expect((await hauler.request("GET", "/producers")).status).toBe(403);
    expect(
      (
        await admin.request("PUT", "/dairy", {
          ...body,
          timeZone: "Mars/Olympus",
        })
      ).status,
    ).toBe(422);
    await admin.request("PUT", "/dairy", body);
    expect(await hauler.call(masters.getDairy, {})).toEqual(body);
  });

  it("are found by any words of a name or number, a page at a time", async () => {
    await dairy.addFarm("Müller Brothers", { producerNo: "07770" });
    const farm = await dairy.addFarm("O'Brien & Müller", { producerNo: "777" });
    expect(await search({ q: "muller obrien" })).toMatchObject([
      { id: farm.id, tanks: [{ id: farm.tank.id }] },
    ]);
    expect(await search({ q: "777" })).toMatchObject([
      { producerNo: "777" },
      { producerNo: "07770" },
    ]);
    expect(await search({ q: "%" })).toEqual([]);

    const { next } = await dairy.dispatcher.call(masters.listProducers, {
      query: { q: "muller", limit: 1 },
    });
    expect(await search({ q: "muller", after: next })).toMatchObject([
      { id: farm.id },
    ]);
    await dairy.dispatcher.call(masters.updateProducer, {
      params: farm,
      body: { active: false },
    });
    expect(await search({ q: "muller", status: "active" })).toHaveLength(1);
  });
});

describe("files", () => {
  const file = (...lines: string[]) =>
    Buffer.from(farmTemplate + lines.join("\r\n"));
  const runImport = (body, fingerprint?) =>
    dairy.dispatcher.call(importProducers, { query: { fingerprint }, body });

  it("preview a chart, or name the line at fault", async () => {
    const preview = (text) =>
      dairy.dispatcher.call(previewChart, { body: Buffer.from(text) });
    expect((await preview("0,0\n50,9000")).chart).toEqual(chartUpTo(9000));
    await expect(preview("0,0\n50,9OOO")).rejects.toMatchObject({
      status: 422,
      message: "“9OOO” on line 2 is not a number.",
    });
  });

  it("import all or nothing, and nothing the second time", async () => {
    const good = [
      "00801,Imported One,44,-90,IM-1",
      "00802,Imported Two,44,-90,IM-2,,inches,8000",
    ];
    await expect(
      runImport(file(...good, "00803,Imported Three,north,-90")),
    ).rejects.toMatchObject({
      status: 422,
      message: expect.stringMatching(/^Line 4/),
    });
    expect(await search({ q: "imported" })).toEqual([]);

    expect(await runImport(file(...good))).toEqual({ added: 4, changed: 0 });
    expect(await search({ q: "imported" })).toMatchObject([
      {
        producerNo: "00801",
        tanks: [{ barcode: "IM-1", chartId: null, maxLbs: null }],
      },
      { producerNo: "00802", tanks: [{ stickUnit: "inches32", maxLbs: 8000 }] },
    ]);
    expect(await runImport(file(...good))).toEqual({ added: 0, changed: 0 });
  });

  it("keep a tank's chart, and the capacity that follows it, through an import", async () => {
    const { producerNo, tank } = await dairy.addFarm();
    await runImport(
      file(`${producerNo},Renamed Acres,,,${tank.barcode},North`),
    );
    expect(await search({ q: "renamed" })).toMatchObject([
      { tanks: [{ name: "North", chartId: tank.chartId }] },
    ]);
    expect((await changeTank(tank, { chart: chartUpTo(9000) })).maxLbs).toBe(
      9000,
    );
  });

  it("do only what the preview showed", async () => {
    const body = file("00811,Previewed,44,-90");
    const { fingerprint } = await dairy.dispatcher.call(previewImport, {
      body,
    });
    await dairy.addFarm("Typed meanwhile", { producerNo: "00811" });
    await expect(runImport(body, fingerprint)).rejects.toMatchObject({
      status: 409,
    });
    expect(await search({ q: "00811" })).toMatchObject([
      { name: "Typed meanwhile" },
    ]);
  });
});
