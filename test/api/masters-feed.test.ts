import { addProducer } from "@milkshed/backend/masters/producers";
import { writeMasters } from "@milkshed/backend/masters/writing";
import {
  pullMasters,
  pullTodaysMasters,
} from "@milkshed/domain/endpoints/sync";
import { farmTemplate } from "@milkshed/domain/files/farm-columns";
import { plusDays } from "@milkshed/domain/time";
import { afterAll, beforeAll, expect, it } from "vitest";
import {
  farmSpot,
  now,
  setUpDairy,
  type TestDairy,
  today,
} from "../support/dairy";
import { startServer, type TestServer } from "../support/server";

let server: TestServer;
let dairy: TestDairy;

beforeAll(async () => {
  server = await startServer();
  dairy = await setUpDairy(server);
});
afterAll(() => server.stop());

const pull = (since?: string, who = dairy.hauler) =>
  who.call(pullMasters, { query: { since } });

async function pullAll(since?: string, who = dairy.hauler) {
  const pages = [await pull(since, who)];
  while (pages.at(-1).more) pages.push(await pull(pages.at(-1).cursor, who));
  const all = (kind) => pages.flatMap((page) => page[kind]);
  return {
    pages,
    cursor: pages.at(-1).cursor,
    producers: all("producers"),
    tanks: all("tanks"),
    routes: all("routes"),
  };
}

it("sends what changed, a deactivation included, and no chart again after a pickup", async () => {
  const farm = await dairy.addFarm();
  const { cursor, tanks } = await pullAll();
  expect(tanks).toContainEqual(farm.tank);

  await (await dairy.startLoad()).pickUp(farm, 1000);
  await dairy.admin.request("PATCH", `/producers/${farm.id}`, {
    active: false,
  });
  expect(await pull(cursor)).toMatchObject({
    producers: [{ id: farm.id, active: false }],
    tanks: [],
    trucks: [],
    more: false,
  });
});

it("misses no master whose transaction commits after a pull", async () => {
  const { cursor } = await pullAll();
  let commit;
  const slow = writeMasters(server.db, now, async (write) => {
    await addProducer(write, { producerNo: "SLOW", name: "Slow", ...farmSpot });
    await new Promise((resolve) => (commit = resolve));
  });
  await expect.poll(() => commit).toBeDefined();
  const later = dairy.addFarm("Later");
  const waiters =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect
    .poll(async () => (await server.db.$client.query(waiters)).rowCount, {
      timeout: 10_000,
    })
    .toBe(1);

  const meanwhile = await pull(cursor);
  commit();
  await Promise.all([slow, later]);
  const after = await pull(meanwhile.cursor);
  expect(
    [...meanwhile.producers, ...after.producers].map(({ name }) => name).sort(),
  ).toEqual(["Later", "Slow"]);
});

it("pages through one large import with each record once, and catches a change made on the way", async () => {
  const { cursor } = await pullAll();
  const lines = Array.from(
    { length: 600 },
    (_line, index) => `P${index},Bulk ${index},44,-90,BULK-${index}`,
  );
  await dairy.admin.request(
    "POST",
    "/producers/import",
    Buffer.from(farmTemplate + lines.join("\n")),
  );

  const first = await pull(cursor);
  expect(first).toMatchObject({ more: true, remaining: 700 });
  await dairy.admin.request("PATCH", `/producers/${first.producers[0].id}`, {
    name: "Changed",
  });
  const rest = await pullAll(first.cursor);
  expect(
    new Set([...first.tanks, ...rest.tanks].map(({ id }) => id)).size,
  ).toBe(600);
  expect(first.producers.length + rest.producers.length).toBe(601);
  expect(rest.producers).toContainEqual({
    ...first.producers[0],
    name: "Changed",
  });
});

it("ends a page early when its charts are long", async () => {
  const farm = await dairy.addFarm();
  const { cursor } = await pullAll();
  const chart = Array.from({ length: 9000 }, (_row, reading) => ({
    reading,
    lbs: reading,
  }));
  for (let count = 0; count < 4; count++) await dairy.addTank(farm, { chart });
  expect(
    (await pullAll(cursor)).pages.map(({ tanks }) => tanks.length),
  ).toEqual([3, 1]);
});

it("starts over from a garbled cursor, or one from before a restore", async () => {
  const { remaining } = await pull();
  expect(await pull("not a cursor")).toMatchObject({
    remaining,
    trucks: [dairy.truck],
  });

  const { cursor } = await pullAll();
  // What restoring a dump does to a table.
  await server.db.$client.query(`
    create table restored (like counters including all);
    insert into restored select * from counters;
    drop table counters;
    alter table restored rename to counters`);
  expect(await pull(cursor)).toMatchObject({
    remaining,
    trucks: [dairy.truck],
  });
});

it("gives a hauler only the routes that are or were theirs, with their status", async () => {
  const other = await server.addUser("hauler");
  const { cursor } = await pullAll();
  const farms = [await dairy.addFarm(), await dairy.addFarm()];
  const route = await dairy.addRoute("Ridge", farms, {
    date: plusDays(today(), 3),
  });
  expect((await pull(cursor, other)).routes).toEqual([]);
  const planned = await pull(cursor);
  expect(planned.routes).toMatchObject([{ id: route.id, status: "planned" }]);

  await dairy.admin.request("PATCH", `/routes/${route.id}`, {
    haulerId: other.user.id,
  });
  await (
    await dairy.startLoad({ by: other, routeId: route.id })
  ).pickUp(farms[0], 1000);
  expect((await pull(planned.cursor)).routes).toMatchObject([
    { haulerId: other.user.id, status: "active" },
  ]);
});

it("gives a new phone today's farms with their charts first", async () => {
  const farm = await dairy.addFarm();
  const hauler = await server.addUser("hauler");
  const haulerId = hauler.user.id;
  await dairy.addRoute("Valley", [farm], { haulerId });
  await dairy.addRoute("Next day", [await dairy.addFarm()], {
    haulerId,
    date: plusDays(today(), 1),
  });
  expect(await hauler.call(pullTodaysMasters, {})).toMatchObject({
    routes: [{ name: "Valley" }],
    producers: [{ id: farm.id }],
    tanks: [farm.tank],
    trucks: [dairy.truck],
    plants: [dairy.plant],
  });
});

it("includes the farm of an open shift's ticket in today's masters", async () => {
  const hauler = await server.addUser("hauler");
  const farm = await dairy.addFarm();
  const trip = await dairy.startLoad({ by: hauler });
  await trip.pickUp(farm, 5000);
  const { producers } = await hauler.call(pullTodaysMasters, {});
  expect(producers).toMatchObject([{ id: farm.id }]);
});
