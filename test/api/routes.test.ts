import { randomUUID } from "node:crypto";
import { getLoad } from "@milkshed/domain/endpoints/loads";
import {
  getRoute,
  listRoutes,
  moveStop,
  repeatRoute,
  updateRoute,
} from "@milkshed/domain/endpoints/routes";
import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import { DAY, plusDays } from "@milkshed/domain/time";
import { afterAll, expect, test } from "vitest";
import { now, setUpDairy, today } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const { hauler, dispatcher, addFarm, addRoute, startLoad } =
  await setUpDairy(server);

const read = (route) => dispatcher.call(getRoute, { params: route });
const change = (route, body) =>
  dispatcher.call(updateRoute, { params: route, body });
const named = async (q, days) =>
  (
    await dispatcher.call(listRoutes, {
      query: { q, date: plusDays(today(), days) },
    })
  ).routes;

async function runRoute(name, farmCount) {
  const farms = await Promise.all(
    Array.from({ length: farmCount }, () => addFarm()),
  );
  const route = await addRoute(name, farms);
  const trip = await startLoad({ routeId: route.id });
  const mark = (farm, event) =>
    hauler.sync("stopEvent", {
      id: randomUUID(),
      shiftId: trip.shift.id,
      routeId: route.id,
      producerId: farm.id,
      at: now(),
      ...event,
    });
  return { farms, route, trip, mark };
}

test("a route is active from its first skip or pickup, and done when no stop is pending", async () => {
  const { farms, route, trip, mark } = await runRoute("Lifecycle", 2);
  const status = async () => (await read(route)).status;
  expect(route.status).toBe("planned");
  await mark(farms[0], { type: "skip", reason: "milk_refused", tempC: 14 });
  expect(await status()).toBe("active");
  await trip.pickUp(farms[1], 5000);
  expect(await status()).toBe("done");
  expect((await dispatcher.call(getLoad, { params: trip.load })).flags).toEqual(
    ["milk_refused"],
  );

  await mark(farms[0], { type: "unskip" });
  await mark(await addFarm("Extra Farm"), { type: "add" });
  expect(await read(route)).toMatchObject({
    status: "active",
    progress: [
      { status: "pending" },
      { status: "picked_up", lbs: 5000 },
      { producerName: "Extra Farm", planned: false },
    ],
  });
});

test("a hauler cannot mark a stop on a route that was never theirs", async () => {
  const { farms, mark } = await runRoute("Mine", 1);
  const theirs = await addRoute("Theirs", farms, {
    haulerId: (await server.addUser("hauler")).user.id,
  });
  await expect(
    mark(farms[0], { type: "skip", reason: "no_milk", routeId: theirs.id }),
  ).rejects.toMatchObject({ status: 403 });
});

test("a ticket for a stop that was removed or reassigned meanwhile is kept and flagged", async () => {
  const { farms, route, trip } = await runRoute("Changed", 2);
  await change(route, { stops: [farms[1].id] });
  expect((await trip.pickUp(farms[0], 5000)).flags).toEqual(["route_changed"]);
  expect((await trip.pickUp(await addFarm(), 5000)).flags).toEqual([]);

  const relief = await server.addUser("hauler");
  await change(route, { haulerId: relief.user.id });
  expect((await trip.pickUp(farms[1], 5000)).flags).toEqual(["route_changed"]);
  expect(
    (await hauler.call(getSnapshot, {})).routes.map(({ id }) => id),
  ).not.toContain(route.id);
  expect((await relief.call(getSnapshot, {})).otherPickups).toContainEqual(
    expect.objectContaining({ producerId: farms[1].id }),
  );
});

test("the office is told which stop will not fit", async () => {
  const { farms, trip } = await runRoute("Heavy", 3);
  const pickedAt = new Date(Date.now() - DAY).toISOString();
  for (const farm of farms)
    await (await startLoad()).pickUp(farm, 16_000, { pickedAt });
  const by = await server.addUser("hauler");
  await change({ id: trip.load.routeId }, { haulerId: by.user.id });

  const heavy = await startLoad({ by, routeId: trip.load.routeId });
  const board = () => dispatcher.call(getLoad, { params: heavy.load });
  expect((await board()).overflow).toBeNull();
  await heavy.pickUp(farms[0], 19_000);
  expect(await board()).toMatchObject({
    flags: ["wont_fit"],
    overflow: { producerName: farms[2].name, overLbs: 1000 },
  });
});

test("a route repeats every other day, once however often it is asked, and a change can follow to the repeats", async () => {
  const [first, second] = [await addFarm(), await addFarm()];
  const repeat = { everyDays: 2, until: plusDays(today(), 5) };
  const route = await addRoute("Évery other", [first], { repeat });
  expect(route.repeatsUntil).toBe(plusDays(today(), 4));
  expect(
    await dispatcher.call(repeatRoute, { params: route, body: repeat }),
  ).toEqual({ added: 0 });
  const counts = await Promise.all(
    [0, 1, 2, 3, 4, 5, 6].map(
      async (days) => (await named("every OTHER", days)).length,
    ),
  );
  expect(counts).toEqual([1, 0, 1, 0, 1, 0, 0]);

  const relief = await server.addUser("hauler");
  await change((await named("every", 4))[0], { haulerId: relief.user.id });
  await change((await named("every", 2))[0], {
    stops: [second.id, first.id],
    haulerId: hauler.user.id,
    laterToo: true,
  });
  expect((await read(route)).stops).toEqual([first.id]);
  expect(await named("every", 4)).toMatchObject([
    { stops: [second.id, first.id], haulerId: relief.user.id },
  ]);
});

test("only a pending stop moves to another route", async () => {
  const { farms, route, trip } = await runRoute("From", 2);
  const other = await addRoute("To", []);
  const move = (farm) =>
    dispatcher.call(moveStop, {
      params: route,
      body: { producerId: farm.id, toRouteId: other.id },
    });
  await trip.pickUp(farms[0], 5000);
  await expect(move(farms[0])).rejects.toMatchObject({
    code: "stop_not_pending",
  });
  await move(farms[1]);
  expect([(await read(route)).stops, (await read(other)).stops]).toEqual([
    [farms[0].id],
    [farms[1].id],
  ]);
});

test("a plan that cannot be run, or that overwrites an unseen change, is refused", async () => {
  const farm = await addFarm();
  const route = await addRoute("Checked", [farm]);
  await expect(
    change(route, { haulerId: dispatcher.user.id }),
  ).rejects.toMatchObject({ field: "haulerId" });
  await expect(change(route, { stops: [randomUUID()] })).rejects.toMatchObject({
    field: "stops",
  });
  await expect(
    change(route, { stops: [farm.id, farm.id] }),
  ).rejects.toMatchObject({ status: 422 });
  await expect(
    dispatcher.call(repeatRoute, {
      params: route,
      body: { everyDays: 1, until: "2999-01-01" },
    }),
  ).rejects.toMatchObject({ field: "until" });

  await change(route, { name: "Renamed", version: route.version });
  await expect(
    change(route, { name: "Mine", version: route.version }),
  ).rejects.toMatchObject({ code: "stale_version" });
});
