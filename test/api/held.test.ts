import { randomUUID } from "node:crypto";
import {
  dismissHeld,
  listHeld,
  releaseHeld,
} from "@milkshed/domain/endpoints/held";
import { getLoad } from "@milkshed/domain/endpoints/loads";
import { pullMessages } from "@milkshed/domain/endpoints/messages";
import {
  getSnapshot,
  handOver,
  officeEndpoint,
} from "@milkshed/domain/endpoints/sync";
import { afterAll, expect, test } from "vitest";
import { now, revisionOf, setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const { hauler, dispatcher, truck, plant, addFarm, startLoad } =
  await setUpDairy(server);

const read = ({ load }) => dispatcher.call(getLoad, { params: load });
const release = ({ id }, more = {}) =>
  dispatcher.call(releaseHeld, {
    params: { id },
    body: { reason: "Checked", ...more },
  });
const dismiss = ({ id }) =>
  dispatcher.call(dismissHeld, {
    params: { id },
    body: { reason: "Entered twice" },
  });
const held = (promise) =>
  expect(promise).rejects.toMatchObject({ status: 422, held: true });
const heldFor = async ({ user }) =>
  (await dispatcher.call(listHeld, {})).items.filter(
    ({ authorId }) => authorId === user.id,
  );

/** A load of 5,000 lbs, and a held ticket for 7,000 that used the same vial. */
async function reusedVial() {
  const trip = await startLoad();
  const { sampleBarcode } = await trip.pickUp(await addFarm(), 5000);
  const ticket = trip.ticketFor(await addFarm(), 7000, { sampleBarcode });
  await held(hauler.sync("ticket", ticket));
  return { trip, ticket };
}

test("a hauler fixes a held ticket after the load has closed, at the second try", async () => {
  const { trip, ticket } = await reusedVial();
  await trip.deliver(12_000);
  await trip.close();

  const firstTry = revisionOf(ticket, { sampleBarcode: "FRESH-1", tempC: 30 });
  await held(hauler.sync("ticketRevision", firstTry));
  expect((await read(trip)).held).toMatchObject([
    { id: firstTry.id, subjectId: ticket.id },
  ]);

  await hauler.sync(
    "ticketRevision",
    revisionOf(
      { ...ticket, version: firstTry.id },
      { sampleBarcode: "FRESH-1" },
    ),
  );
  expect(await read(trip)).toMatchObject({
    totalLbs: 12_000,
    held: [],
    tickets: [{}, { id: ticket.id, flags: [] }],
  });
  expect(await hauler.sync("ticket", ticket)).toMatchObject({
    sampleBarcode: "FRESH-1",
  });
  expect((await hauler.call(getSnapshot, {})).held).toEqual([]);
});

test("a ticket for a closed load cannot be slipped in by correcting it, but the office can release it", async () => {
  const trip = await startLoad();
  await trip.deliver(5000);
  await trip.close();
  const ticket = trip.ticketFor(await addFarm(), 5000);
  await held(hauler.sync("ticket", ticket));
  const retry = revisionOf(ticket, {});
  await held(hauler.sync("ticketRevision", retry));

  await release(retry);
  expect(await read(trip)).toMatchObject({
    totalLbs: 5000,
    held: [],
    tickets: [{ flags: ["released"] }],
  });
});

test("the office fixes a held ticket by a revision", async () => {
  const { trip, ticket } = await reusedVial();
  await dispatcher.call(officeEndpoint("ticketRevision"), {
    body: revisionOf(ticket, { sampleBarcode: "FRESH-2" }),
  });
  expect(await read(trip)).toMatchObject({
    totalLbs: 12_000,
    held: [],
    tickets: [{}, { editedBy: dispatcher.user.id }],
  });
});

test("a vial that really was used twice is released without a sample, once", async () => {
  const { trip, ticket } = await reusedVial();
  await expect(release(ticket)).rejects.toMatchObject({ code: "sample_used" });
  const tries = await Promise.allSettled(
    [1, 2].map(() => release(ticket, { withoutSample: true })),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
  expect(await read(trip)).toMatchObject({
    totalLbs: 12_000,
    tickets: [{}, { sampleBarcode: null, flags: ["no_sample", "released"] }],
    history: [
      { action: "released", authorName: "Drew Dispatch", reason: "Checked" },
    ],
  });
});

test("a held ticket that is dismissed, or voided by its hauler, stays out of the load", async () => {
  for (const settle of [
    dismiss,
    (ticket) => hauler.sync("ticketRevision", revisionOf(ticket, null)),
  ]) {
    const { trip, ticket } = await reusedVial();
    await settle(ticket);
    await held(hauler.sync("ticket", ticket));
    expect(await read(trip)).toMatchObject({ totalLbs: 5000, held: [] });
  }
});

test("the children of a held load are held with it, and run when it is released", async () => {
  const first = await startLoad();
  const load = { id: randomUUID(), shiftId: first.shift.id, createdAt: now() };
  await expect(hauler.sync("load", load)).rejects.toMatchObject({
    code: "load_already_open",
    held: true,
  });
  const ticket = first.ticketFor(await addFarm(), 5000, { loadId: load.id });
  await held(hauler.sync("ticket", ticket));
  await held(
    hauler.sync("ticketRevision", revisionOf(ticket, { reading: 60 })),
  );
  await held(first.deliver(6000, { loadId: load.id }));
  await held(
    hauler.sync("loadEvent", {
      id: randomUUID(),
      loadId: load.id,
      status: "closed",
      at: now(),
    }),
  );

  await expect(dismiss(load)).rejects.toMatchObject({ code: "others_waiting" });
  await expect(release(load)).rejects.toMatchObject({
    code: "load_already_open",
  });
  await first.cancel();
  await release(load);
  expect(await read({ load })).toMatchObject({
    status: "closed",
    totalLbs: 6000,
    scaleLbs: 6000,
    held: [],
  });
});

test("a day left on a phone waits in Held, and one release brings in all of it", async () => {
  const leaver = await server.addUser("hauler");
  const shiftId = randomUUID();
  const load = { id: randomUUID(), shiftId, createdAt: now() };
  const { ticketFor } = await startLoad();
  const queue = [
    [
      "shift",
      { id: shiftId, truckId: truck.id, startOdo: 10, startedAt: now() },
    ],
    ["load", load],
    ["ticket", ticketFor(await addFarm(), 8000, { loadId: load.id })],
    [
      "delivery",
      {
        id: randomUUID(),
        loadId: load.id,
        plantId: plant.id,
        scaleLbs: 7990,
        unloadedAt: now(),
      },
    ],
    [
      "loadEvent",
      { id: randomUUID(), loadId: load.id, status: "closed", at: now() },
    ],
    [
      "shiftEvent",
      { id: randomUUID(), shiftId, type: "end", endOdo: 90, at: now() },
    ],
  ];
  for (const [kind, body] of [...queue, ...queue]) {
    await hauler.call(handOver, {
      body: { id: body.id, authorId: leaver.user.id, kind, body },
    });
  }
  expect(await heldFor(leaver)).toHaveLength(queue.length);

  await release({ id: shiftId });
  expect(await heldFor(leaver)).toEqual([]);
  expect(await read({ load })).toMatchObject({
    status: "closed",
    totalLbs: 8000,
    haulerId: leaver.user.id,
    shift: { endOdo: 90 },
  });
});

test("a hand-over skips what the server has, and keeps messages and what it cannot read", async () => {
  const leaver = await server.addUser("hauler");
  const trip = await startLoad({ by: leaver });
  const give = (kind, body) =>
    hauler.call(handOver, {
      body: { id: body.id, authorId: leaver.user.id, kind, body },
    });
  await give("ticket", await trip.pickUp(await addFarm(), 5000));
  await give("ticket", { id: randomUUID(), reading: "\0" });
  await give("message", {
    id: randomUUID(),
    conversationId: leaver.user.id,
    body: "Keys are in the cab",
    sentAt: now(),
  });

  const [unreadable, message, ...rest] = await heldFor(leaver);
  expect([unreadable.summary, message.summary, rest]).toEqual([
    "Unreadable item",
    "Message",
    [],
  ]);
  await expect(release(unreadable)).rejects.toMatchObject({ status: 422 });
  await release(message);
  expect(
    (await leaver.call(pullMessages, { query: {} })).messages,
  ).toMatchObject([{ body: "Keys are in the cab" }]);
});
