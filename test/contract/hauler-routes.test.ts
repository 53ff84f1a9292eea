import { randomUUID } from "node:crypto";
import { pullMessages, sendMessage } from "@milkshed/domain/endpoints/messages";
import { reconcileOperations } from "@milkshed/domain/endpoints/recovery";
import {
  getChart,
  getSnapshot,
  handOver,
  pullMasters,
  sendPings,
} from "@milkshed/domain/endpoints/sync";
import { snapshotSchema } from "@milkshed/domain/records/snapshot";
import { afterAll, describe, expect, test } from "vitest";
import { request, signIn } from "../../dev/client";
import {
  evenChart,
  farmSpot,
  now,
  revisionOf,
  setUpDairy,
} from "../support/dairy";
import { startMemoryTwin } from "../support/memory-twin";
import { startServer } from "../support/server";

const real = await startServer();
const dairy = await setUpDairy(real);
const farm = await dairy.addFarm();
const route = await dairy.addRoute("North", [farm]);
const haulers = [dairy.hauler, await real.addUser("hauler")];
const memory = await startMemoryTwin(...haulers);
afterAll(() => Promise.all([real.stop(), memory.stop()]));

describe.each([
  ["the real server", real.url],
  ["the in-memory server", memory.url],
])("%s", async (_, url) => {
  const [by, other] = await Promise.all(
    haulers.map(async ({ login }) =>
      Object.assign(await signIn(url, login), { login }),
    ),
  );
  const startLoad = () => dairy.startLoad({ by });
  const snapshot = async () =>
    snapshotSchema.parse(await by.call(getSnapshot, {}));
  const stored = async (list: string, { id }) =>
    (await snapshot())[list].find((row) => row.id === id);
  const heldAs = (code: string) => ({ status: 422, code, held: true });

  test("signs in, refreshes, and refuses a wrong password or no token", async () => {
    const { refreshToken, login } = by;
    const renewed = await request(`${url}/auth/refresh`, "POST", {
      refreshToken,
    });
    const { accessToken } = renewed.body as { accessToken: string };
    expect(
      (await request(`${url}/masters`, "GET", undefined, accessToken)).status,
    ).toBe(200);
    expect((await request(`${url}/masters`, "GET")).status).toBe(401);
    expect(
      await request(`${url}/auth/login`, "POST", {
        ...login,
        password: "not this one",
      }),
    ).toMatchObject({
      status: 401,
      body: { code: "wrong_password" },
    });
  });

  test("gives the masters once, and a chart by its id", async () => {
    const first = await by.call(pullMasters, { query: {} });
    expect(first).toMatchObject({ tanks: [{ chart: evenChart }], more: false });
    expect(
      await by.call(pullMasters, { query: { since: first.cursor } }),
    ).toMatchObject({ producers: [], tanks: [] });
    expect(
      await by.call(getChart, { params: { id: farm.tank.chartId } }),
    ).toMatchObject({ rows: evenChart });
  });

  test("carries a shift from its start to its end", async () => {
    const day = await startLoad();
    await day.pickUp(farm, 1500);
    await by.sync("seals", {
      id: randomUUID(),
      loadId: day.load.id,
      seals: ["A1"],
      at: now(),
    });
    await day.deliver(1490);
    expect(await stored("loads", day.load)).toMatchObject({
      status: "delivering",
    });
    await day.close();
    await day.endShift(1234);

    expect(await stored("loads", day.load)).toMatchObject({
      status: "closed",
      totalLbs: 1500,
      seals: ["A1"],
    });
    expect(await stored("shifts", day.shift)).toMatchObject({
      endOdo: 1234,
      capacityLbs: 50_000,
    });
  });

  test("works out the pounds itself, and answers a resend with the stored record", async () => {
    const day = await startLoad();
    const body = day.ticketFor(farm, 1500, { lbs: 9 });
    const first = await by.sync("ticket", body);
    expect(first).toMatchObject({
      lbs: 1500,
      version: body.id,
      syncState: "synced",
      reviewState: "new",
    });
    expect(await by.sync("ticket", { ...body, reading: 20 })).toEqual(first);
    await expect(other.sync("ticket", body)).rejects.toMatchObject({
      status: 403,
    });
    await expect(
      other.sync("ticket", day.ticketFor(farm, 100)),
    ).rejects.toMatchObject({ status: 403 });
    expect(await stored("loads", day.load)).toMatchObject({ totalLbs: 1500 });
  });

  test("neither stores nor holds an operation whose parent has not come", async () => {
    const body = (await startLoad()).ticketFor(farm, 1500, {
      loadId: randomUUID(),
    });
    await expect(by.sync("ticket", body)).rejects.toMatchObject({
      status: 409,
      code: "parent_missing",
    });
    expect(await stored("held", body)).toBeUndefined();
  });

  test.each([
    ["reading_out_of_range", (day) => day.pickUp(farm, 70_000)],
    ["over_capacity", (day) => day.pickUp(farm, 50_001)],
    ["warm_milk_needs_note", (day) => day.pickUp(farm, 100, { tempC: 7.1 })],
    [
      "sample_is_label",
      (day) => day.pickUp(farm, 100, { sampleBarcode: farm.tank.barcode }),
    ],
    [
      "load_delivering",
      (day) => day.deliver(100).then(() => day.pickUp(farm, 100)),
    ],
    ["load_closed", (day) => day.cancel().then(() => day.deliver(100))],
    ["no_delivery", (day) => day.close()],
    ["load_still_open", (day) => day.endShift()],
    [
      "odometer_below_start",
      (day) => day.cancel().then(() => day.endShift(999)),
    ],
  ])("refuses and holds with %s", async (code, act) => {
    await expect(act(await startLoad())).rejects.toMatchObject(heldAs(code));
  });

  test("holds the children of a held operation", async () => {
    const day = await startLoad();
    const second = { ...day.load, id: randomUUID() };
    await expect(by.sync("load", second)).rejects.toMatchObject(
      heldAs("load_already_open"),
    );
    await expect(
      day.pickUp(farm, 100, { loadId: second.id }),
    ).rejects.toMatchObject(heldAs("parent_held"));
  });

  test("refuses a held ticket again, until a revision fixes it", async () => {
    const day = await startLoad();
    const { sampleBarcode } = await day.pickUp(farm, 1000);
    const body = day.ticketFor(farm, 1500, {
      sampleBarcode: sampleBarcode.toLowerCase(),
    });
    await expect(by.sync("ticket", body)).rejects.toMatchObject(
      heldAs("sample_used"),
    );
    await expect(
      by.sync("ticket", { ...body, sampleBarcode: "NEW" }),
    ).rejects.toMatchObject(heldAs("sample_used"));
    expect(await stored("held", body)).toMatchObject({
      kind: "ticket",
      message: "Sample already used",
    });
    expect(await stored("loads", day.load)).toMatchObject({ totalLbs: 1000 });

    const fix = await by.sync(
      "ticketRevision",
      revisionOf(body, { sampleBarcode: randomUUID() }),
    );
    expect(await stored("held", body)).toBeUndefined();
    expect(await stored("tickets", body)).toMatchObject({
      version: fix.id,
      lbs: 1500,
    });
    expect(await stored("loads", day.load)).toMatchObject({ totalLbs: 2500 });
  });

  test("takes the first of two revisions of one version, and a void frees the vial", async () => {
    const day = await startLoad();
    const ticket = await day.pickUp(farm, 1000);
    await by.sync("ticketRevision", revisionOf(ticket, { reading: 11 }));
    await expect(
      by.sync("ticketRevision", revisionOf(ticket, { reading: 12 })),
    ).rejects.toMatchObject(heldAs("changed_meanwhile"));
    await by.sync(
      "ticketRevision",
      revisionOf(await stored("tickets", ticket), null),
    );
    await day.pickUp(farm, 700, { sampleBarcode: ticket.sampleBarcode });
    expect(await stored("loads", day.load)).toMatchObject({ totalLbs: 700 });
  });

  test("keeps a skipped stop's reason", async () => {
    const { shift } = await startLoad();
    const stop = {
      shiftId: shift.id,
      routeId: route.id,
      producerId: farm.id,
      at: now(),
    };
    await by.sync("stopEvent", {
      ...stop,
      id: randomUUID(),
      type: "skip",
      reason: "no_milk",
    });
    expect((await snapshot()).stopMarks).toMatchObject([
      { producerId: farm.id, skipReason: "no_milk" },
    ]);
  });

  test("takes good pings, refuses a bad one, and leaves one whose shift has not come", async () => {
    const { shift } = await startLoad();
    const body = [{}, { lat: 200 }, { shiftId: randomUUID() }].map((more) => ({
      id: randomUUID(),
      shiftId: shift.id,
      at: now(),
      ...farmSpot,
      ...more,
    }));
    expect(await by.call(sendPings, { body })).toEqual({
      taken: [body[0].id],
      refused: [body[1].id],
    });
  });

  test("stores a message once, in its own hauler's thread", async () => {
    const body = {
      id: randomUUID(),
      conversationId: by.user.id,
      body: "Running late",
      sentAt: now(),
    };
    const message = await by.call(sendMessage, { body });
    expect(await by.call(sendMessage, { body })).toEqual(message);
    expect((await by.call(pullMessages, { query: {} })).messages).toEqual([
      message,
    ]);
    expect((await other.call(pullMessages, { query: {} })).messages).toEqual(
      [],
    );
  });

  test("names the operations that it does not have", async () => {
    const { load } = await startLoad();
    const unknownId = randomUUID();
    const body = { ids: [load.id, unknownId] };
    expect(await by.call(reconcileOperations, { body })).toEqual({
      missingIds: [unknownId],
    });
  });

  test("holds what the next driver hands over, unless it has it already", async () => {
    const day = await startLoad();
    const [sent, unsent] = [day.ticketFor(farm, 100), day.ticketFor(farm, 200)];
    await by.sync("ticket", sent);
    for (const body of [sent, unsent])
      await other.call(handOver, {
        body: { id: body.id, authorId: by.user.id, kind: "ticket", body },
      });

    expect(await stored("held", sent)).toBeUndefined();
    expect(await stored("held", unsent)).toMatchObject({ code: "handed_over" });
  });
});
