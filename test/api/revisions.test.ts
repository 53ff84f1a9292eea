import { randomUUID } from "node:crypto";
import { getLoad } from "@milkshed/domain/endpoints/loads";
import {
  approveTickets,
  rejectTicket,
} from "@milkshed/domain/endpoints/review";
import { getSnapshot, officeEndpoint } from "@milkshed/domain/endpoints/sync";
import { afterAll, expect, test } from "vitest";
import { now, revisionOf, setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const { hauler, dispatcher, addFarm, startLoad } = await setUpDairy(server);

const read = ({ load }) => dispatcher.call(getLoad, { params: load });
const office = (kind, body) => dispatcher.call(officeEndpoint(kind), { body });
const revise = (...args) => hauler.sync("ticketRevision", revisionOf(...args));

async function oneTicket(lbs = 5000) {
  const trip = await startLoad();
  return { trip, ticket: await trip.pickUp(await addFarm(), lbs) };
}

test("a correction changes the one ticket and the total, once, and keeps both versions", async () => {
  const { trip, ticket } = await oneTicket();
  const revision = revisionOf(ticket, { reading: 69 });
  await Promise.all([
    hauler.sync("ticketRevision", revision),
    hauler.sync("ticketRevision", revision),
  ]);
  expect(await read(trip)).toMatchObject({
    totalLbs: 6900,
    tickets: [
      { lbs: 6900, version: revision.id, flags: [], editedBy: hauler.user.id },
    ],
    history: [
      {
        action: "edited",
        authorName: "Harper Hauler",
        reason: "Misread",
        before: { lbs: 5000 },
        after: { lbs: 6900 },
      },
    ],
  });
});

test("a correction that arrives before the one it builds on waits for it", async () => {
  const { trip, ticket } = await oneTicket();
  const first = revisionOf(ticket, { reading: 60 });
  const second = revisionOf({ ...ticket, version: first.id }, { reading: 70 });
  await expect(hauler.sync("ticketRevision", second)).rejects.toMatchObject({
    status: 409,
  });
  await hauler.sync("ticketRevision", first);
  await hauler.sync("ticketRevision", second);
  expect((await read(trip)).totalLbs).toBe(7000);
});

test("a void leaves the total, frees the vial and goes to review", async () => {
  const { trip, ticket } = await oneTicket();
  await dispatcher.call(approveTickets, { body: { ids: [ticket.id] } });
  await revise(ticket, null, "Wrong farm");
  await trip.pickUp(await addFarm(), 3000, {
    sampleBarcode: ticket.sampleBarcode,
  });
  expect(await read(trip)).toMatchObject({
    totalLbs: 3000,
    tickets: [
      {
        voided: true,
        reviewState: "new",
        flags: ["voided"],
        editReason: "Wrong farm",
      },
      { flags: [] },
    ],
  });
});

test("of two changes to one version the first wins: a hauler's is held, the office's is a conflict", async () => {
  const { trip, ticket } = await oneTicket();
  await office("ticketRevision", revisionOf(ticket, { reading: 55 }));
  await expect(revise(ticket, { reading: 60 })).rejects.toMatchObject({
    status: 422,
    code: "changed_meanwhile",
    held: true,
  });
  await expect(
    office("ticketRevision", revisionOf(ticket, { reading: 65 })),
  ).rejects.toMatchObject({ status: 409, code: "stale_version" });
  expect(await read(trip)).toMatchObject({
    totalLbs: 5500,
    held: [{ summary: "Ticket correction" }],
  });
});

test("on a closed load a hauler may only resubmit a rejected ticket", async () => {
  const { trip, ticket } = await oneTicket(9600);
  await trip.deliver(6900);
  await trip.close();
  await trip.endShift();
  await expect(revise(ticket, { reading: 69 })).rejects.toMatchObject({
    code: "load_closed",
  });
  await expect(revise(ticket, { reading: 69 })).rejects.toMatchObject({
    code: "load_closed",
  });

  for (let later = 0; later < 3; later++) await startLoad();
  await dispatcher.call(rejectTicket, {
    params: ticket,
    body: { reason: "The slip says 6,900" },
  });
  const { tickets } = await hauler.call(getSnapshot, {});
  expect(tickets).toContainEqual(
    expect.objectContaining({
      id: ticket.id,
      rejectReason: "The slip says 6,900",
    }),
  );

  await revise(ticket, { reading: 69 });
  expect(await read(trip)).toMatchObject({
    flags: ["flagged_tickets"],
    tickets: [{ lbs: 6900, reviewState: "new", rejectReason: null }],
  });
});

test("an office edit on a closed load needs a reason, and works out total and variance again", async () => {
  const { trip, ticket } = await oneTicket(40_000);
  await trip.deliver(38_000);
  await trip.close();
  expect((await read(trip)).flags).toEqual(["variance"]);

  await expect(
    office("ticketRevision", revisionOf(ticket, { reading: 381 }, " ")),
  ).rejects.toMatchObject({ code: "reason_required" });
  expect(await read(trip)).toMatchObject({ totalLbs: 40_000, held: [] });
  await office("ticketRevision", revisionOf(ticket, { reading: 381 }));
  expect(await read(trip)).toMatchObject({
    status: "closed",
    totalLbs: 38_100,
    flags: [],
  });
});

test("a delivery can be corrected or removed until the close, and by the office after it", async () => {
  const { trip } = await oneTicket(40_000);
  const change = (delivery, entry) => ({
    id: randomUUID(),
    deliveryId: delivery.id,
    baseVersion: delivery.version,
    entry: entry && { ...delivery, ...entry },
    reason: "Slip",
    at: now(),
  });

  await hauler.sync("deliveryRevision", change(await trip.deliver(1000), null));
  expect(await read(trip)).toMatchObject({ status: "open", scaleLbs: 0 });

  await hauler.sync(
    "deliveryRevision",
    change(await trip.deliver(3000), { scaleLbs: 30_000 }),
  );
  await trip.close();
  const closed = await read(trip);
  expect(closed).toMatchObject({ scaleLbs: 30_000, flags: ["variance"] });

  await office(
    "deliveryRevision",
    change(closed.deliveries[1], {
      scaleLbs: 39_900,
      grossLbs: 70_000,
      tareLbs: 30_100,
    }),
  );
  expect(await read(trip)).toMatchObject({
    status: "closed",
    scaleLbs: 39_900,
    flags: [],
  });
});
