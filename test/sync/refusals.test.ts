import { randomUUID } from "node:crypto";
import { dismissHeld, releaseHeld } from "@milkshed/domain/endpoints/held";
import { officeEndpoint } from "@milkshed/domain/endpoints/sync";
import { expect, test } from "vitest";
import { revisionOf } from "../support/dairy";
import { clearLink, deadLink } from "../support/phone";
import { refusing, startSyncTests, to } from "./harness";

const { dairy, farms, newPhone, onShift } = await startSyncTests();

/** A hauler whose ticket of 1,500 lbs was refused, because another phone used its vial first. */
async function withRefusedTicket() {
  const sampleBarcode = randomUUID();
  await (await dairy.startLoad()).pickUp(farms[1], 1000, { sampleBarcode });
  const day = await onShift();
  const id = await day.work.pickUp(farms[0], 15, { sampleBarcode });
  await day.phone.sync();
  return { ...day, id };
}

test("a refused ticket stays aboard with its reason, and is not sent again", async () => {
  const { phone, id } = await withRefusedTicket();
  phone.link = refusing(to("/sync/tickets"));
  await phone.restart();
  await phone.sync();

  expect(phone.queue().items).toMatchObject([
    { refused: true, lastError: "Sample already used" },
  ]);
  expect(phone.haul()).toMatchObject({
    load: { totalLbs: 1500, tickets: [{ syncState: "error" }] },
    refusals: { [id]: "Sample already used" },
  });
});

test("Fix turns a refused ticket into one stored ticket, even after its load has closed", async () => {
  const { phone, work, id, queued, onServer } = await withRefusedTicket();
  await work.deliver(dairy.plant, 1500);
  await work.close();
  await phone.sync();

  phone.link = deadLink;
  await work.correct(id, { sampleBarcode: randomUUID() });
  expect(phone.queue().items).toMatchObject([
    { kind: "ticketRevision", refused: false },
  ]);
  expect(phone.haul().refusals).toEqual({});

  phone.link = refusing(to("/sync/snapshot"));
  await phone.sync();
  const loads = [{ status: "closed", totalLbs: 1500 }];
  expect(queued()).toEqual([]);
  expect(phone.haul().loads).toMatchObject(loads);
  expect(work.ticket(id).syncState).toBe("synced");
  expect(await onServer()).toMatchObject({
    loads,
    tickets: [{ id }],
    held: [],
  });
});

test("Hand to dispatch clears the queue with no signal, and any phone still shows the milk aboard", async () => {
  const { hauler, phone, id, queued, held } = await withRefusedTicket();
  phone.link = deadLink;
  await phone.hauler.handToDispatch(id);
  expect(queued()).toEqual([]);
  expect(await held()).toMatchObject([{ id, code: "sample_used" }]);

  const replacement = newPhone();
  await replacement.signIn(hauler.login);
  expect(replacement.haul().load).toEqual(phone.haul().load);
  expect(replacement.haul().load.totalLbs).toBe(1500);
});

test.each([
  ["accepted", releaseHeld, 1500],
  ["dismissed", dismissHeld, 0],
])(
  "a held ticket that the office has %s leaves the queue, and the hauler is told",
  async (word, endpoint, totalLbs) => {
    const { phone, id, queued } = await withRefusedTicket();
    await dairy.dispatcher.call(endpoint, {
      params: { id },
      body: { reason: "Checked", withoutSample: true },
    });
    await phone.sync();

    expect(queued()).toEqual([]);
    expect(phone.haul().load.totalLbs).toBe(totalLbs);
    expect(phone.haul().notices[0].text).toContain(
      `${word} your held ticket for Alder Farm`,
    );
  },
);

test("a correction that loses to the office's shows the office's figure, and can be made again", async () => {
  const { phone, work, queued, onServer } = await onShift();
  const id = await work.pickUp(farms[0], 15);
  await phone.sync();
  const body = revisionOf(work.ticket(id), { reading: 16 });
  await dairy.dispatcher.call(officeEndpoint("ticketRevision"), { body });
  await work.correct(id, { reading: 17 });
  await phone.sync();
  expect(work.ticket(id)).toMatchObject({ lbs: 1600, syncState: "error" });

  await work.correct(id, { reading: 17 });
  await phone.sync();
  expect(queued()).toEqual([]);
  expect(await onServer()).toMatchObject({
    tickets: [{ lbs: 1700 }],
    held: [],
  });
});

test("all that follows a held shift reaches Held too, its pings included", async () => {
  const { phone, work, held } = await onShift();
  await work.endShift();
  await work.startShift({ id: randomUUID(), capacityLbs: 50_000 });
  await work.pickUp(farms[0], 15);
  await work.drive(2);
  await work.cancel();
  await work.endShift();
  await phone.sync();

  expect((await held()).map(({ kind }) => kind).sort()).toEqual([
    "load",
    "loadEvent",
    "pings",
    "shift",
    "shiftEvent",
    "ticket",
  ]);
  expect(phone.queue().pings.count).toBe(0);
});

test.each(["invalid", "server_fault", "not_allowed"] as const)(
  "an item that meets %s and is not held leaves the phone only once the office has it",
  async (code) => {
    const { phone, work, queued, held } = await onShift();
    phone.link = refusing(to("/sync/tickets"), code);
    const id = await work.pickUp(farms[0], 15);
    await phone.sync();

    phone.link = deadLink;
    await phone.hauler.handToDispatch(id);
    await phone.sync();
    expect(queued()).toEqual(["ticket"]);

    phone.link = clearLink;
    await phone.sync();
    expect(queued()).toEqual([]);
    expect(await held()).toMatchObject([{ id, code: "handed_over" }]);
  },
);
