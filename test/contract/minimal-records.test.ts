import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { signIn } from "../../dev/client";
import { now, today } from "../support/dairy";
import { readCsv } from "../support/payroll";
import { startServer } from "../support/server";

// Other systems depend on these paths and field names, so they are written out and not imported from `domain`.

const server = await startServer();
afterAll(() => server.stop());
const admin = await server.addUser("admin");

async function callApi(caller, method: string, path: string, body?: unknown) {
  const answer = await caller.request(method, path, body);
  expect(answer).toMatchObject({ status: 200 });
  return answer.body;
}
const createMaster = (path: string, body: object) =>
  callApi(admin, "POST", path, body);

const point = { lat: 44.5, lng: -90.1 };
const chart = [
  { reading: 10, lbs: 1000 },
  { reading: 20, lbs: 2000 },
];
const login = { email: "hauler@example.com", password: randomUUID() };
const user = await createMaster("/users", {
  ...login,
  authId: "external-17",
  name: "Harper Hauler",
  role: "hauler",
  active: true,
});
const hauler = await signIn(server.url, login);
const producer = await createMaster("/producers", {
  ...point,
  producerNo: "00417",
  name: "Alder Farm",
  active: true,
});
const tank = await createMaster("/tanks", {
  producerId: producer.id,
  barcode: "TANK-1",
  chart,
  maxLbs: 2000,
});
const plant = await createMaster("/plants", {
  ...point,
  name: "Lakeside",
  barcode: "PLANT-1",
});
const truck = await createMaster("/trucks", {
  code: "T1",
  barcode: "TRUCK-1",
  capacityLbs: 50_000,
  active: true,
});
const route = await createMaster("/routes", {
  name: "North",
  date: today(),
  haulerId: user.id,
  stops: [producer.id],
  status: "planned",
});

const syncRecord = (name: string, fields: object) =>
  callApi(hauler, "POST", `/sync/${name}`, { id: randomUUID(), ...fields });

async function syncPickup() {
  const shift = await syncRecord("shifts", {
    haulerId: user.id,
    truckId: truck.id,
    startOdo: 100,
    endOdo: null,
    startedAt: now(),
    endedAt: null,
  });
  const load = await syncRecord("loads", {
    shiftId: shift.id,
    routeId: route.id,
    status: "open",
    totalLbs: 0,
    createdAt: now(),
  });
  const ticket = await syncRecord("tickets", {
    ...point,
    loadId: load.id,
    producerId: producer.id,
    tankId: tank.id,
    reading: 15,
    lbs: 1500,
    tempC: 3.5,
    sampleBarcode: randomUUID(),
    pickedAt: now(),
    note: null,
    syncState: "pending",
    reviewState: "approved",
    editedBy: null,
    editReason: null,
  });
  return { shift, load, ticket };
}

async function openSocket({ accessToken }) {
  const socket = new WebSocket(`${server.url}/ws?token=${accessToken}`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on("message", (bytes) => frames.push(JSON.parse(String(bytes))));
  await once(socket, "message");
  return {
    sendFrame: (type, data) => socket.send(JSON.stringify({ type, data })),
    expectFrame: (type, data) =>
      vi.waitFor(
        () =>
          expect(frames).toContainEqual({
            type,
            data: expect.objectContaining(data),
          }),
        { timeout: 20_000 },
      ),
  };
}

test("the masters feed returns each master", async () => {
  expect(await callApi(hauler, "GET", "/masters?since=")).toMatchObject({
    producers: [{ id: producer.id, producerNo: "00417" }],
    tanks: [{ id: tank.id, chart, maxLbs: 2000 }],
    plants: [{ id: plant.id }],
    trucks: [{ id: truck.id }],
    routes: [{ id: route.id, stops: [producer.id], status: "planned" }],
    cursor: expect.any(String),
    more: false,
  });
});

test("a chart file is previewed as rows", async () => {
  const file = Buffer.from("reading,pounds\n10,1000\n20,2000\n");
  const preview = await callApi(admin, "POST", "/charts/preview", file);
  expect(preview).toMatchObject({ chart });
});

test("the server sets a ticket's states, whatever the sender says", async () => {
  const { ticket } = await syncPickup();
  expect(ticket).toMatchObject({ syncState: "synced", reviewState: "new" });
});

test("a closed load has its total, tickets, deliveries and flags", async () => {
  const { load, ticket } = await syncPickup();
  const delivery = await syncRecord("deliveries", {
    loadId: load.id,
    plantId: plant.id,
    scaleLbs: 1400,
    unloadedAt: now(),
    syncState: "pending",
  });
  const closing = { loadId: load.id, status: "closed", at: now() };
  expect(await syncRecord("load-events", closing)).toMatchObject(closing);

  expect(await callApi(admin, "GET", `/loads/${load.id}`)).toMatchObject({
    totalLbs: 1500,
    tickets: [{ id: ticket.id }],
    deliveries: [{ id: delivery.id }],
    flags: expect.arrayContaining(["variance"]),
  });
});

test("a ticket approved by its id alone is exported", async () => {
  const { ticket } = await syncPickup();
  await callApi(admin, "POST", "/tickets/approve", { ids: [ticket.id] });
  const period = { from: route.date, to: today() };
  const batch = await callApi(admin, "POST", "/exports", period);
  const file = await callApi(admin, "GET", `/exports/${batch.id}/file`);
  expect(readCsv(file)).toMatchObject([{ ticket_id: ticket.id, lbs: "1500" }]);
});

test("a ping reaches the office's socket and the fleet list", async () => {
  const { shift } = await syncPickup();
  const office = await openSocket(admin);
  const position = { ...point, shiftId: shift.id, at: now() };
  const ping = { ...position, id: randomUUID() };

  const reply = await callApi(hauler, "POST", "/sync/pings", [ping]);

  expect(reply).toEqual({ taken: [ping.id], refused: [] });
  await office.expectFrame("location.update", position);
  expect((await callApi(admin, "GET", "/fleet")).haulers).toContainEqual(
    expect.objectContaining({ ...position, status: "collecting" }),
  );
});

test("a message and its read receipt travel over the socket", async () => {
  const [phone, office] = await Promise.all([hauler, admin].map(openSocket));
  const id = randomUUID();
  const message = {
    id,
    conversationId: user.id,
    senderId: user.id,
    body: "On my way",
    sentAt: now(),
    readAt: null,
  };

  phone.sendFrame("message.send", message);
  await office.expectFrame("message.new", message);
  office.sendFrame("message.read", { ids: [id] });
  await phone.expectFrame("message.read", { ids: [id] });

  expect(await callApi(hauler, "GET", "/messages?since=")).toMatchObject({
    messages: [{ id, readAt: expect.any(String) }],
    cursor: expect.any(String),
    more: false,
  });
});
