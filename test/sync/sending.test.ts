import { randomUUID } from "node:crypto";
import { HOUR, MINUTE } from "@milkshed/domain/time";
import { expect, onTestFinished, test, vi } from "vitest";
import type { Failure } from "../../dev/stand-ins/memory-server/faults";
import { startMemoryTwin } from "../support/memory-twin";
import { clearLink, deadLink } from "../support/phone";
import { workOn } from "../support/phone-work";
import { about, losingReplies, refusing, startSyncTests, to } from "./harness";

const { dairy, farms, newPhone, onShift, countPings } = await startSyncTests();

test("a ticket whose reply was lost, and was then corrected, is one corrected ticket", async () => {
  const { phone, work, onServer } = await onShift();
  phone.link = losingReplies(to("/sync/tickets"));
  const id = await work.pickUp(farms[0], 15);
  await phone.sync();
  expect((await onServer()).tickets).toHaveLength(1);
  expect(phone.haul().load).toMatchObject({
    totalLbs: 1500,
    tickets: [{ syncState: "pending" }],
  });

  await work.correct(id, { reading: 51 });
  phone.link = clearLink;
  await phone.sync();
  expect(await onServer()).toMatchObject({
    tickets: [{ id, lbs: 5100 }],
    loads: [{ totalLbs: 5100 }],
    held: [],
  });
});

test("the order holds when a send fails and the clock is then set back an hour", async () => {
  const { phone, work, onServer } = await onShift();
  phone.link = deadLink;
  const id = await work.pickUp(farms[0], 15);
  await phone.sync();
  phone.clockOffset = -HOUR;
  await work.correct(id, { reading: 20 });
  await work.deliver(dairy.plant, 2000);
  await work.close();
  await work.endShift();

  phone.link = clearLink;
  await phone.restart();
  await phone.sync();
  expect(await onServer()).toMatchObject({
    shifts: [{ endOdo: 1100 }],
    loads: [{ status: "closed", totalLbs: 2000 }],
    held: [],
  });
});

test.each<Failure>([
  "a 500",
  "a cut-off body",
  "a hotspot's page",
  "a dropped connection",
  "no answer",
])(
  "after %s a ticket is still pending, also after a restart",
  async (failure) => {
    const server = await startMemoryTwin(dairy.hauler);
    onTestFinished(server.stop);
    const phone = newPhone({}, server.url);
    await phone.signIn(dairy.hauler.login);
    const work = workOn(phone);
    await work.startShift(dairy.truck);
    await work.pickUp(farms[0], 10);
    await phone.sync();

    server.faults.failWith = failure;
    phone.timeoutMs = failure === "no answer" ? 50 : undefined;
    const id = await work.pickUp(farms[1], 15);
    await phone.sync();
    await phone.restart();
    expect(phone.queue().items).toMatchObject([
      { body: { id }, refused: false, lastError: expect.any(String) },
    ]);

    server.faults.failWith = null;
    phone.timeoutMs = undefined;
    await phone.sync();
    expect(phone.queue().items).toEqual([]);
    expect(phone.haul().load.totalLbs).toBe(2500);
  },
);

test("a well-formed reply about another record does not count", async () => {
  const { phone, work, queued } = await onShift();
  phone.link = async (call, send) => {
    const reply = (await send(call)) as object;
    return to("/sync/tickets")(call) ? { ...reply, id: randomUUID() } : reply;
  };
  await work.pickUp(farms[0], 15);
  await phone.sync();
  expect(queued()).toEqual(["ticket"]);
  expect(phone.haul().load.tickets).toHaveLength(1);
});

test("one ticket that always gets a 500 holds back its own load's delivery and close, and nothing else", async () => {
  const { phone, work, queued, onServer } = await onShift();
  const id = randomUUID();
  phone.link = refusing(about(id));
  await work.pickUp(farms[0], 15, { id, note: "Gate code 4411" });
  await work.correct(id, { reading: 14 });
  const others = [
    await work.pickUp(farms[1], 20),
    await work.pickUp(farms[2], 30),
  ];
  await work.drive(3);
  await phone.hauler.messenger.send("Running late");
  await work.deliver(dairy.plant, 6400);
  await work.close();
  await phone.sync();

  expect((await onServer()).tickets.map((ticket) => ticket.id)).toEqual(others);
  expect(await countPings(phone.haul().shift.id)).toBe(3);
  expect(queued()).toEqual([
    "ticket",
    "ticketRevision",
    "delivery",
    "loadEvent",
  ]);
  expect(phone.crashes).toHaveLength(1);
  expect(phone.crashes[0].message).not.toContain("4411");

  phone.link = clearLink;
  await phone.sync();
  expect(await onServer()).toMatchObject({
    loads: [{ status: "closed", totalLbs: 6400 }],
    held: [],
  });
});

test.each([
  ["room", 300, {}],
  ["vial", 10, { sampleBarcode: "REUSED" }],
])(
  "a ticket waits for the void that frees its %s",
  async (_, reading, more) => {
    const { phone, work, queued, onServer } = await onShift();
    const first = await work.pickUp(farms[0], reading, more);
    phone.link = refusing(to("/sync/ticket-revisions"));
    await work.voidTicket(first);
    await work.pickUp(farms[1], reading, more);
    await phone.sync();
    expect(queued()).toEqual(["ticketRevision", "ticket"]);

    phone.link = clearLink;
    await phone.sync();
    expect(await onServer()).toMatchObject({
      loads: [{ totalLbs: reading * 100 }],
      held: [],
    });
  },
);

test("the next load and the shift's end wait for the close before them", async () => {
  const { phone, work, onServer } = await onShift();
  phone.link = refusing(to("/sync/load-events"));
  for (const farm of farms.slice(0, 2)) {
    await work.pickUp(farm, 15);
    await work.deliver(dairy.plant, 1500);
    await work.close();
  }
  await work.endShift();
  await phone.sync();
  expect(await onServer()).toMatchObject({
    loads: [{ status: "delivering" }],
    held: [],
  });

  phone.link = clearLink;
  await phone.sync();
  expect(await onServer()).toMatchObject({
    shifts: [{ endOdo: 1100 }],
    loads: [{ status: "closed" }, { status: "closed" }],
    held: [],
  });
});

test("an undone skip never overtakes its skip", async () => {
  const { hauler, phone, work, onServer } = await onShift();
  const route = await dairy.addRoute("North", farms, {
    haulerId: hauler.user.id,
  });
  phone.link = refusing(({ input }) => input.body?.type === "skip");
  await work.markStop(route, farms[0], "skip");
  await work.markStop(route, farms[0], "unskip");
  await phone.sync();
  phone.link = clearLink;
  await phone.sync();
  expect((await onServer()).stopMarks).toMatchObject([{ skipReason: null }]);
});

test("the queue drains although NetInfo says offline", async () => {
  const { phone, work, queued } = await onShift();
  phone.link = deadLink;
  await work.pickUp(farms[0], 15);
  await phone.sync();
  phone.link = clearLink;
  phone.reportNetwork(false);
  await expect.poll(queued, { timeout: 20_000 }).toEqual([]);
});

test("the queue is tried again every minute", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const { phone, work, queued } = await onShift();
  phone.link = deadLink;
  await work.pickUp(farms[0], 15);
  await phone.sync();
  phone.link = clearLink;
  vi.advanceTimersByTime(MINUTE);
  await expect.poll(queued, { timeout: 20_000 }).toEqual([]);
});

test("a backlog of pings goes in full batches, the newest first", async () => {
  const { phone, work } = await onShift();
  phone.link = deadLink;
  phone.clockOffset = -10 * HOUR;
  await work.drive(1100);
  await phone.sync();
  expect(phone.queue().pings).toMatchObject({
    count: 1100,
    lastError: "No connection",
  });

  const batches = [];
  phone.link = (call, send) => {
    if (to("/sync/pings")(call))
      batches.push(call.input.body.map(({ at }) => at));
    return send(call);
  };
  await phone.sync();
  expect(batches.map(({ length }) => length)).toEqual([500, 500, 100]);
  expect(batches.flat()).toEqual(batches.flat().sort().reverse());
  expect(await countPings(phone.haul().shift.id)).toBe(1100);
  expect(phone.queue().pings).toEqual({
    count: 0,
    oldestAt: null,
    lastError: null,
  });
});

test("a ticket saved while a snapshot is on its way is not undone by it", async () => {
  const { phone, work } = await onShift();
  const totals = new Set();
  let saving;
  phone.link = async (call, send) => {
    const reply = await send(call);
    if (to("/sync/snapshot")(call))
      await (saving ??= work.pickUp(farms[0], 15));
    return reply;
  };
  phone.hauler.haul.subscribe(({ load }) => totals.add(load?.totalLbs));
  await phone.sync();
  await phone.sync();
  expect([...totals]).toEqual([1500]);
});
