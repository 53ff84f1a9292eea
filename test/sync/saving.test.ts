import { expect, test } from "vitest";
import { clearLink, deadLink } from "../support/phone";
import { startSyncTests } from "./harness";

const { farms, onShift, countPings } = await startSyncTests();

const diskFullAt = (words: string) => (statement: string) => {
  if (statement.includes(words)) throw new Error("database or disk is full");
};

test("a ticket saved with no signal is there after a cold start, and reaches the office once", async () => {
  const { phone, work, queued, onServer } = await onShift();
  phone.link = deadLink;
  const id = await work.pickUp(farms[0], 15);
  await phone.restart();
  await phone.sync();

  expect(phone.haul()).toMatchObject({
    ready: true,
    load: { totalLbs: 1500, tickets: [{ id, syncState: "pending" }] },
  });
  expect(phone.queue().online).toBe(false);
  expect(phone.queue().items.at(-1).lastError).toBe("No connection");

  phone.link = clearLink;
  await phone.sync();
  expect(queued()).toEqual([]);
  expect(work.ticket(id).syncState).toBe("synced");
  expect((await onServer()).tickets).toMatchObject([{ id, lbs: 1500 }]);
  expect(phone.crashes).toEqual([]);
});

test("Save tapped twice makes one ticket and one load", async () => {
  const { phone, work, queued, onServer } = await onShift();
  const first = await work.pickup(farms[0], 15);
  const second = await work.pickup(farms[0], 15, { id: first[1].body.id });
  await Promise.all([phone.hauler.record(first), phone.hauler.record(second)]);
  await phone.sync();
  await phone.hauler.record(first);

  expect(queued()).toEqual([]);
  expect(await onServer()).toMatchObject({
    loads: [{ totalLbs: 1500 }],
    tickets: [{ lbs: 1500 }],
    held: [],
  });
});

test("an app killed just after Save has one ticket and no draft of it", async () => {
  const { phone, work, onServer } = await onShift();
  void phone.hauler.drafts.write("ticket", { reading: "15" });
  await phone.hauler.record(await work.pickup(farms[0], 15), "ticket");
  await phone.restart();
  await phone.sync();

  expect(await phone.hauler.drafts.read("ticket")).toBeNull();
  expect((await onServer()).tickets).toHaveLength(1);
});

test.each(["INTO outbox", "COMMIT"])(
  "a write that fails at %s is not saved, and keeps the half-typed ticket through a restart",
  async (words) => {
    const { phone, work, queued } = await onShift();
    await phone.hauler.drafts.write("ticket", { reading: "15" });
    const operations = await work.pickup(farms[0], 15);
    phone.onStatement = diskFullAt(words);

    await expect(phone.hauler.record(operations, "ticket")).rejects.toThrow(
      /^Not saved/,
    );
    expect(phone.haul().load).toBeNull();

    phone.onStatement = () => undefined;
    await phone.restart();
    expect(queued()).toEqual([]);
    expect(await phone.hauler.drafts.read("ticket")).toEqual({ reading: "15" });
    await phone.hauler.record(operations, "ticket");
    expect(phone.haul().load.totalLbs).toBe(1500);
  },
);

test("an entry that the server could not read is refused while the form is open", async () => {
  const { work, queued } = await onShift();
  await expect(
    work.pickUp(farms[0], 15, { note: "x".repeat(1001) }),
  ).rejects.toThrow(/^Not saved/);
  expect(queued()).toEqual([]);
});

test.each([
  ["is stored", false],
  ["fails", true],
])(
  "a ping taken in the middle of a save is kept when the ticket %s",
  async (_, fails) => {
    const { phone, work, onServer } = await onShift();
    const operations = await work.pickup(farms[0], 15);
    let driving;
    phone.onStatement = async (statement) => {
      if (driving || !statement.includes("INTO outbox")) return;
      driving = work.drive(1);
      await new Promise(setImmediate);
      if (fails) throw new Error("database or disk is full");
    };
    await Promise.allSettled([phone.hauler.record(operations)]);
    await driving;
    await phone.sync();

    expect(await countPings(phone.haul().shift.id)).toBe(1);
    expect((await onServer()).tickets).toHaveLength(fails ? 0 : 1);
  },
);

test("a vial in the queue counts as used until its ticket is voided", async () => {
  const { phone, work } = await onShift();
  const { sampleOn } = phone.hauler.masters;
  phone.link = deadLink;
  const id = await work.pickUp(farms[0], 15, { sampleBarcode: "00123" });

  expect(await sampleOn(" 00123 ", "another")).toBe("ticket");
  expect(await sampleOn("00123", id)).toBeNull();
  expect(await sampleOn("123", "another")).toBeNull();
  expect(await sampleOn(farms[1].tank.barcode.toLowerCase(), "another")).toBe(
    "tank",
  );
  await work.voidTicket(id);
  expect(await sampleOn("00123", "another")).toBeNull();
});

test("local data cannot be deleted until even the pings are synced", async () => {
  const { phone, work } = await onShift();
  phone.link = deadLink;
  await work.drive(1);
  await expect(phone.hauler.wipe()).rejects.toThrow(/not reached the office/);

  phone.link = clearLink;
  await phone.sync();
  await phone.hauler.wipe();
  expect(phone.haul()).toMatchObject({ ready: false, shift: null, trucks: [] });
  expect(await phone.hauler.masters.searchProducers("")).toEqual([]);

  await phone.sync();
  expect(phone.haul()).toMatchObject({ ready: true, shift: { endedAt: null } });
});
