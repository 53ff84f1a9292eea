import { randomUUID } from "node:crypto";
import { PINGS_KEPT_DAYS, prunePings } from "@milkshed/backend/fleet/pruning";
import { DAY, HOUR, MINUTE, SECOND } from "@milkshed/domain/time";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { setUpDairy, type TestDairy } from "../support/dairy";
import { pingFor } from "../support/pings";
import { startServer, type TestServer } from "../support/server";

let server: TestServer;
let dairy: TestDairy;
beforeAll(async () => {
  server = await startServer();
  dairy = await setUpDairy(server);
});
afterAll(() => server.stop());

const query = async (text, ...values) =>
  (await server.db.$client.query(text, values)).rows;
const office = async (path) =>
  (await dairy.dispatcher.request("GET", path)).body;

async function onShift(routeOf = async (_by) => null) {
  const by = await server.addUser("hauler");
  const work = await dairy.startLoad({ by, routeId: (await routeOf(by))?.id });
  const { id } = work.shift;
  return {
    ...work,
    by,
    ping: (age = 0, more = {}) => pingFor(id, age, more),
    send: async (...pings) =>
      (await by.request("POST", "/sync/pings", pings)).body,
    stored: async () =>
      (await query("select id from pings where shift_id = $1", id)).length,
    seen: async () =>
      (await office("/fleet")).haulers.find(({ shiftId }) => shiftId === id),
  };
}

describe("a batch of pings", () => {
  test("stores 199 when one of 200 is invalid, and nothing more when it is sent again", async () => {
    const { ping, send, stored } = await onShift();
    const batch = Array.from({ length: 200 }, (_, n) =>
      ping(n * MINUTE, n === 77 ? { lat: 91 } : {}),
    );
    const reply = await send(...batch);
    expect(reply.refused).toEqual([batch[77].id]);
    expect(reply.taken).toHaveLength(199);
    expect(await send(...batch)).toEqual(reply);
    expect(await stored()).toBe(199);
  });

  test("survives whatever stands in for a ping", async () => {
    const { ping, send } = await onShift();
    const odd = [
      ping(0, { speed: 1e308, lat: 5e-324 }),
      ping(0, { at: "1961-01-01T00:00:00+23:59" }),
      ping(0, { at: "2999-12-31T23:59:59.999999Z" }),
    ];
    const bad = [
      ping(0, { at: "yesterday" }),
      ping(0, { id: "a,b}" }),
      ping(0, { lng: "1" }),
    ];
    expect(await send(null, 7, [], {}, ...bad, ...odd)).toEqual({
      taken: odd.map(({ id }) => id),
      refused: bad.map(({ id }) => id),
    });
  });

  test("is refused for another hauler's shift, and waits for a shift that has not arrived", async () => {
    const [mine, theirs] = [await onShift(), await onShift()];
    const [own, foreign] = [mine.ping(), theirs.ping()];
    expect(await mine.send(own, foreign, pingFor(randomUUID()))).toEqual({
      taken: [own.id],
      refused: [foreign.id],
    });
    expect(await theirs.stored()).toBe(0);
    expect(await theirs.seen()).toMatchObject({
      lat: null,
      lng: null,
      at: null,
    });
  });

  test("holds at most 500", async () => {
    const { by, ping } = await onShift();
    const batch = Array.from({ length: 501 }, () => ping());
    expect((await by.request("POST", "/sync/pings", batch)).status).toBe(422);
  });
});

describe("the marker", () => {
  test("never goes back when hours of backlog race a fresh ping", async () => {
    const { ping, send, seen } = await onShift();
    const fresh = ping(0, { lat: 44.7 });
    const backlog = [1, 2, 3, 4, 5, 6].map((hours) => ping(hours * HOUR));
    await Promise.all([fresh, ...backlog].map((one) => send(one)));
    expect(await seen()).toMatchObject({ lat: 44.7, at: fresh.at });
  });

  test("is judged by the database when another process has moved it", async () => {
    const { shift, ping, send, seen } = await onShift();
    await send(ping(2 * HOUR));
    const elsewhere = { lat: 44.8, at: Date.now(), seenAt: Date.now() };
    await query(
      "update markers set marker = marker || $2 where shift_id = $1",
      shift.id,
      elsewhere,
    );
    expect((await send(ping(HOUR))).taken).toHaveLength(1);
    expect((await seen()).lat).toBe(44.8);
  });

  test("stays for an impossible time or position, and moves with the next good ping", async () => {
    const { shift, ping, send, seen } = await onShift();
    await send(ping(90 * SECOND, { lat: 44.6 }));
    await send(ping(-365 * DAY, { lat: 44.605 }));
    await send(ping(30 * SECOND, { lat: 12 }));
    expect((await seen()).lat).toBe(44.6);
    await send(ping(0, { lat: 44.61 }));
    expect((await seen()).lat).toBe(44.61);
    const { pings } = await office(`/fleet/${shift.id}`);
    expect(pings.map(({ lat }) => lat)).toEqual([44.6, 44.61]);
  });
});

describe("the fleet", () => {
  test("follows a hauler from collecting to the end of the shift", async () => {
    const farms = [await dairy.addFarm("Hill"), await dairy.addFarm("Dale")];
    const work = await onShift((by) =>
      dairy.addRoute("North", farms, { haulerId: by.user.id }),
    );
    await work.pickUp(farms[0], 30_000, { lat: null, lng: null });
    expect(await work.seen()).toMatchObject({
      status: "collecting",
      load: { totalLbs: 30_000 },
    });
    expect(await office(`/fleet/${work.shift.id}`)).toMatchObject({
      ticketCount: 1,
      route: {
        name: "North",
        farms: [
          { name: "Hill", status: "picked_up" },
          { name: "Dale", status: "pending" },
        ],
      },
    });

    await work.deliver(20_000);
    expect((await work.seen()).status).toBe("delivering");
    expect((await office("/fleet")).figures).toEqual({
      onRoadLbs: 10_000,
      deliveredTodayLbs: 20_000,
      flaggedTickets: 1,
      heldItems: 0,
    });

    await work.close();
    expect(await work.seen()).toMatchObject({ status: "empty", load: null });
    expect((await office(`/fleet/${work.shift.id}`)).route.name).toBe("North");
    await work.endShift();
    expect(await work.seen()).toBeUndefined();
  });

  test("tells location off from no signal", async () => {
    const { by, shift, ping, send, seen } = await onShift();
    await send(ping(22 * MINUTE));
    expect((await seen()).status).toBe("no_signal");
    await send(ping(6 * MINUTE));
    expect((await seen()).status).toBe("collecting");
    const { id, at } = ping();
    await by.sync("shiftEvent", {
      id,
      at,
      shiftId: shift.id,
      type: "location",
      allowed: false,
    });
    expect((await seen()).status).toBe("location_off");
  });

  test("drops an abandoned shift until its phone takes a new ping", async () => {
    const { shift, ping, send, seen } = await onShift();
    await query(
      "update shifts set abandoned_at = now() - interval '1 minute' where id = $1",
      shift.id,
    );
    await send(ping(HOUR));
    expect(await seen()).toBeUndefined();
    await send(ping());
    expect(await seen()).toBeDefined();
  });
});

test("pings are pruned by their arrival, whatever their own date", async () => {
  const { ping, send, stored, seen } = await onShift();
  await send(ping(), ping(400 * DAY));
  const pruneAfter = (days) =>
    prunePings({
      db: server.db,
      now: () => new Date(Date.now() + days * DAY).toISOString(),
    });
  await pruneAfter(PINGS_KEPT_DAYS - 1);
  expect(await stored()).toBe(2);
  await pruneAfter(PINGS_KEPT_DAYS + 1);
  expect(await stored()).toBe(0);
  expect((await seen()).lat).not.toBeNull();
});
