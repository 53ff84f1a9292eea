import { updateProducer, updateTank } from "@milkshed/domain/endpoints/masters";
import { updateRoute } from "@milkshed/domain/endpoints/routes";
import { formatDay } from "@milkshed/domain/time";
import { expect, test } from "vitest";
import { evenChart, today } from "../support/dairy";
import { clearLink, deadLink, noSignal } from "../support/phone";
import { refusing, startSyncTests, to } from "./harness";

const { server, dairy, farms, newPhone, onShift } = await startSyncTests();

const change = (endpoint, { id }, body: object) =>
  dairy.admin.call(endpoint, { params: { id }, body } as never);
const noticesOn = (phone) => phone.haul().notices.map(({ text }) => text);

async function onRoute(options = {}) {
  const day = await onShift(options);
  const route = await dairy.addRoute("North", farms.slice(0, 2), {
    haulerId: day.hauler.user.id,
  });
  await day.phone.sync();
  expect(noticesOn(day.phone)).toEqual([
    `You have a new route for ${formatDay(today())}: North.`,
  ]);
  await day.phone.hauler.dismissNotice(day.phone.haul().notices[0].id);
  return { ...day, route };
}

test("a new phone can work today's route before the rest of the masters have come", async () => {
  const hauler = await server.addUser("hauler");
  await dairy.addRoute("North", [farms[0]], { haulerId: hauler.user.id });
  const phone = newPhone();
  phone.link = refusing(to("/masters"));
  await phone.signIn(hauler.login);
  const { masters } = phone.hauler;

  expect(phone.haul()).toMatchObject({
    ready: true,
    notices: [],
    routes: [{ stops: [{ tankCount: 1 }] }],
  });
  expect(await masters.chart(farms[0].tank.chartId)).toEqual(evenChart);
  expect(await masters.producer(farms[1].id)).toBeNull();

  phone.link = clearLink;
  await phone.sync();
  expect(await masters.tankByBarcode(farms[1].tank.barcode)).toMatchObject({
    producerId: farms[1].id,
  });
});

test("a route's changes reach a connected phone by themselves, in words", async () => {
  const { phone, route } = await onRoute({ socket: true });
  const plant = await dairy.addPlant("Hilltop Cheese");
  const farm = await dairy.addFarm("Dogwood Farm");
  await change(updateRoute, route, {
    stops: [farms[1].id, farms[0].id, farm.id],
    plantId: plant.id,
  });

  await expect
    .poll(() => noticesOn(phone), { timeout: 20_000 })
    .toEqual([
      "The office added Dogwood Farm to North.",
      "The office changed the order of stops on North.",
      "North now goes to Hilltop Cheese.",
    ]);
});

test.each([
  [
    "removes the stop",
    { stops: [farms[1].id] },
    /removed Alder Farm from North.*ticket is kept/,
  ],
  [
    "reassigns the route",
    { haulerId: dairy.hauler.user.id },
    /took you off North.*tickets on it are kept/,
  ],
])(
  "when the office %s during an offline pickup, the ticket is kept and both sides are told",
  async (_, body, words) => {
    const { phone, work, route, onServer } = await onRoute();
    phone.link = deadLink;
    await work.pickUp(farms[0], 15, { routeId: route.id });
    expect(phone.haul().routes).toMatchObject([
      { status: "active", stops: [{ status: "picked_up" }, {}] },
    ]);
    await change(updateRoute, route, body);

    phone.link = clearLink;
    await phone.sync();
    await phone.restart();
    expect(noticesOn(phone)).toEqual([expect.stringMatching(words)]);
    expect((await onServer()).tickets[0].flags).toContain("route_changed");
  },
);

test("a replaced chart stays for as long as a ticket uses it, and a replacement phone fetches it", async () => {
  const [used, unused] = [await dairy.addFarm(), await dairy.addFarm()];
  const { hauler, phone, work } = await onShift();
  phone.link = deadLink;
  const id = await work.pickUp(used, 15);
  const chart = [evenChart[0], { reading: 600, lbs: 30_000 }];
  for (const { tank } of [used, unused])
    await change(updateTank, tank, { chart });

  phone.link = clearLink;
  await phone.sync();
  expect(work.ticket(id)).toMatchObject({
    lbs: 1500,
    flags: ["chart_changed"],
  });

  const replacement = newPhone();
  await replacement.signIn(hauler.login);
  for (const { masters } of [phone.hauler, replacement.hauler]) {
    expect(await masters.chart(used.tank.chartId)).toEqual(evenChart);
    expect(await masters.chart(unused.tank.chartId)).toBeNull();
    expect(
      await masters.chart((await masters.tank(used.tank.id)).chartId),
    ).toEqual(chart);
  }
});

test("producers are found by name or number, whatever the case and accents", async () => {
  await dairy.addFarm('O\'Brien & Müller, "Nord"', { producerNo: "00417" });
  await dairy.addFarm("Mullen Acres", { producerNo: "41700" });
  await change(updateProducer, await dairy.addFarm("Mullins Dairy"), {
    active: false,
  });
  const { phone } = await onShift();
  const found = async (text) =>
    (await phone.hauler.masters.searchProducers(text)).map(
      ({ producerNo }) => producerNo,
    );

  expect(await found("nord MULLER obrien")).toEqual(["00417"]);
  expect(await found("mull")).toEqual(["41700", "00417"]);
  expect(await found("417")).toEqual(["00417", "41700"]);
  expect(await found("%")).toEqual([]);
});

test("masters come in pages behind a progress figure, hold up no ticket, and carry on where they were cut off", async () => {
  const { phone, work, queued } = await onShift();
  const chart = Array.from({ length: 3000 }, (_, mark) => ({
    reading: mark,
    lbs: 10 * mark,
  }));
  const farm = await dairy.addFarm();
  for (let tanks = 0; tanks < 12; tanks++) await dairy.addTank(farm, { chart });

  let cutOff;
  const stalled = new Promise(
    (_, reject) => (cutOff = () => reject(noSignal())),
  );
  const isLaterPage = (call) =>
    to("/masters")(call) && phone.queue().mastersProgress !== null;
  phone.link = (call, send) => (isLaterPage(call) ? stalled : send(call));
  const syncing = phone.sync();
  await expect
    .poll(() => phone.queue().mastersProgress ?? 0, { timeout: 20_000 })
    .toBeGreaterThan(0.5);
  await work.pickUp(farms[0], 15);
  await expect.poll(queued, { timeout: 20_000 }).toEqual([]);
  cutOff();
  await syncing;

  let tanksSent = 0;
  phone.link = async (call, send) => {
    const reply = (await send(call)) as { tanks: [] };
    if (to("/masters")(call)) tanksSent += reply.tanks.length;
    return reply;
  };
  await phone.sync();
  expect(tanksSent).toBeLessThan(6);
  expect(await phone.hauler.masters.tanksOf(farm.id)).toHaveLength(13);
  expect(phone.queue().mastersProgress).toBeNull();
});
