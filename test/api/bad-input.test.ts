import { randomUUID } from "node:crypto";
import { heldKinds } from "@milkshed/domain/endpoints/sync";
import { operations } from "@milkshed/domain/operations";
import { afterAll, expect, test } from "vitest";
import { evenChart, now, setUpDairy, today } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const dairy = await setUpDairy(server);
const { admin, hauler, plant } = dairy;
const truck = await dairy.addTruck({ capacityLbs: 1_000_000 });
const farm = await dairy.addFarm();
const route = await dairy.addRoute("North", [farm]);
const startLoad = () => dairy.startLoad({ truckId: truck.id });

const INVALID_NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 1e308];
const INVALID_TEXTS = ["", "\0", "a\0b", "\ud800", "'%\\{,}", "x".repeat(9000)];
const INVALID_DAYS = ["0000-01-01", "1960-01-01", "2027-02-30", "2999-12-31"];
const INVALID_INSTANTS = [
  "0000-01-01T00:00:00Z",
  "1960-01-01T00:00:00+23:59",
  "2027-02-30T00:00:00Z",
  "2027-01-01T00:00:00.123456789012Z",
  "2999-12-31T23:59:59-23:59",
];

/** Copies of `value` in which one leaf is replaced by an invalid or extreme value of its type. */
function listVariants(value: unknown): unknown[] {
  if (typeof value === "number") return INVALID_NUMBERS;
  if (Array.isArray(value))
    return [[], ...listVariants(value[0]).map((item) => value.with(0, item))];
  if (typeof value === "object")
    return Object.entries(value).flatMap(([name, field]) =>
      [null, ...listVariants(field)].map((variant) => ({
        ...value,
        [name]: variant,
      })),
    );
  if (typeof value !== "string") return [];
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return INVALID_INSTANTS;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return INVALID_DAYS;
  return /^[\da-f-]{36}$/.test(value) ? [randomUUID()] : INVALID_TEXTS;
}

async function expectNoServerError(caller, method, path, body?) {
  const answer = await caller.request(method, path, body);
  const description = `${method} ${path} ${JSON.stringify(body)}`;
  expect.soft(answer.status, description.slice(0, 700)).toBeLessThan(500);
  return answer.body;
}

/** Posts each variant of `body` under a new id, after checking that `body` itself is accepted. */
async function postVariants(caller, path: string, body: object) {
  // UNIQUE stands for a value that no other record has.
  const withNewIds = (fields) => ({
    id: randomUUID(),
    ...JSON.parse(
      JSON.stringify(fields).replaceAll("UNIQUE", randomUUID().slice(0, 13)),
    ),
  });
  const answer = await caller.request("POST", path, withNewIds(body));
  expect(answer).toMatchObject({ status: 200 });
  for (const variant of listVariants(body))
    await expectNoServerError(caller, "POST", path, withNewIds(variant));
}

const ticketEntry = {
  producerId: farm.id,
  tankId: farm.tank.id,
  chartId: farm.tank.chartId,
  reading: 2,
  endReading: 1,
  lbs: 100,
  tempC: 3,
  sampleBarcode: "UNIQUE",
  pickedAt: now(),
  note: "Note",
};
const deliveryEntry = {
  plantId: plant.id,
  scaleLbs: 100,
  grossLbs: 300,
  tareLbs: 200,
  unloadedAt: now(),
};
const event = { at: now(), reason: "Reason" };
const point = { lat: 44, lng: -90 };

const operationBodies = {
  shift: () => ({
    truckId: truck.id,
    capacityLbs: 1000,
    startOdo: 1,
    endOdo: 2,
    startedAt: now(),
    endedAt: now(),
  }),
  shiftEvent: async ({ shift, cancel }) => {
    await cancel();
    return { ...event, shiftId: shift.id, type: "end", endOdo: 2000 };
  },
  stopEvent: ({ shift }) => ({
    shiftId: shift.id,
    routeId: route.id,
    producerId: farm.id,
    type: "skip",
    reason: "no_milk",
    tempC: 3,
    note: "Note",
    at: now(),
  }),
  load: async ({ shift, cancel }) => {
    await cancel();
    return { shiftId: shift.id, routeId: route.id, createdAt: now() };
  },
  loadEvent: ({ load }) => ({ ...event, loadId: load.id, status: "cancelled" }),
  seals: ({ load }) => ({ ...event, loadId: load.id, seals: ["S1"] }),
  ticket: ({ load }) => ({
    ...ticketEntry,
    ...point,
    loadId: load.id,
    routeId: route.id,
  }),
  ticketRevision: async ({ pickUp }) => {
    const { id } = await pickUp(farm, 100);
    return { ...event, ticketId: id, baseVersion: id, entry: ticketEntry };
  },
  delivery: ({ load }) => ({ ...deliveryEntry, loadId: load.id }),
  deliveryRevision: async ({ deliver }) => {
    const { id } = await deliver(100);
    return { ...event, deliveryId: id, baseVersion: id, entry: deliveryEntry };
  },
};

test.each(Object.keys(operations))(
  "no invalid field of a %s causes a server error",
  async (kind) => {
    const body = await operationBodies[kind](await startLoad());
    await postVariants(hauler, `/sync${operations[kind].path}`, body);
  },
);

test.each(
  Object.entries({
    "/sync/messages": {
      conversationId: hauler.user.id,
      body: "Text",
      sentAt: now(),
    },
    "/producers": { ...point, producerNo: "UNIQUE", name: "Farm" },
    "/plants": { ...point, name: "UNIQUE", barcode: "UNIQUE" },
    "/trucks": { code: "UNIQUE", barcode: "UNIQUE", capacityLbs: 1000 },
    "/tanks": {
      producerId: farm.id,
      name: "UNIQUE",
      barcode: "UNIQUE",
      maxLbs: 1000,
      chart: evenChart,
    },
    "/routes": {
      name: "South",
      date: today(),
      haulerId: hauler.user.id,
      plantId: plant.id,
      stops: [farm.id],
    },
    "/users": { name: "Name", email: "UNIQUE@example.com", role: "hauler" },
  }),
)("no invalid field posted to %s causes a server error", (path, body) =>
  postVariants(admin, path, body),
);

test("a valid ping is stored from a batch with every invalid variant of it", async () => {
  const { shift } = await startLoad();
  const ping = { ...point, shiftId: shift.id, speed: 1, at: now() };
  const batch = [ping, ...listVariants(ping)].map((fields: object) => ({
    ...fields,
    id: randomUUID(),
  }));
  const { body } = await hauler.request("POST", "/sync/pings", batch);
  expect(body.taken).toContain(batch[0].id);
});

test.each(heldKinds)("an unreadable %s can be handed over", async (kind) => {
  for (const body of [null, "a\0\ud800", [null], { id: "\0" }]) {
    const item = { id: randomUUID(), authorId: hauler.user.id, kind, body };
    const answer = await hauler.request("POST", "/sync/handovers", item);
    expect(answer).toEqual({ status: 200, body: { id: item.id } });
  }
});

// The remaining tests run on the extreme records that the tests above have stored.

test("releasing any held item causes no server error", async () => {
  const { items } = (await admin.request("GET", "/held")).body;
  expect(items).not.toEqual([]);
  for (const { id } of items)
    await expectNoServerError(admin, "POST", `/held/${id}/release`, event);
});

test("tickets with extreme values can be read and exported", async () => {
  const { rows } = await server.db.$client.query("select * from tickets");
  for (const { id } of rows)
    await expectNoServerError(admin, "GET", `/tickets/${id}`);
  const ids = rows.map(({ id }) => id);
  await expectNoServerError(admin, "POST", "/tickets/approve", { ids });
  const period = { from: "1960-01-01", to: "2999-12-31" };
  const batch = await expectNoServerError(admin, "POST", "/exports", period);
  const file = await admin.request("GET", `/exports/${batch.id}/file`);
  expect(file.status).toBe(200);
});

test("records with extreme values break no list", async () => {
  const { rows: loads } = await server.db.$client.query("select id from loads");
  const requests = [
    [hauler, "/sync/snapshot", "/masters", "/masters/today", "/messages"],
    [admin, "/fleet", "/held", "/tickets", "/conversations", "/tanks"],
    [admin, `/loads?date=${today()}`, `/routes?date=${today()}`],
    [admin, `/routes/${route.id}`, ...loads.map(({ id }) => `/loads/${id}`)],
  ];
  for (const [caller, ...paths] of requests)
    for (const path of paths)
      expect.soft((await caller.request("GET", path)).status, path).toBe(200);
});
