import { randomUUID } from "node:crypto";
import { HOUR, SECOND } from "@milkshed/domain/time";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { createRuntime } from "@/runtime/createRuntime";
import { deviceLocation } from "@/services/deviceLocation";
import { httpServer } from "@/services/httpServer";
import { defineLocationTask } from "@/tracking/locationTask";
import { localEmitter } from "../../dev/stand-ins/local-emitter";
import { now, setUpDairy, type TestDairy } from "../support/dairy";
import { startServer, type TestServer } from "../support/server";
import { openSqlite } from "../support/sqlite";
import { system } from "./phone-system";

vi.mock(
  "expo-location",
  async () => (await import("./phone-system")).expoLocation,
);
vi.mock(
  "expo-task-manager",
  async () => (await import("./phone-system")).expoTaskManager,
);
vi.mock(
  "react-native",
  async () => (await import("./phone-system")).reactNative,
);

const eventually = (read) => expect.poll(read, { timeout: 20_000 });

let server: TestServer;
let dairy: TestDairy;
beforeAll(async () => {
  server = await startServer();
  dairy = await setUpDairy(server);
});
afterAll(() => server.stop());

/** A phone on shift, with the real runtime and location service, and no screen. */
async function phoneOnShift(permission = "granted") {
  Object.assign(system, {
    foreground: permission,
    background: permission,
    updates: null,
  });
  const { user, accessToken } = await server.addUser("hauler");
  const database = await openSqlite();
  const returns = new Set<(online: boolean) => void>();
  const shiftId = randomUUID();
  let runtime;
  onTestFinished(() => runtime.stop());

  const phone = {
    user,
    shiftId,
    clock: Date.now(),
    hauler: null,
    setPower: (_power) => {},

    /** Starts the app's process, as the user or the system would, ending the one before. */
    async launch(appState) {
      const { updates } = system;
      await runtime?.stop();
      await phone.hauler?.tracker.take([]);
      Object.assign(system, { appState, updates });
      runtime = createRuntime({
        server: httpServer(server.url),
        signIn: {
          cachedUser: async () => user,
          accessToken: async () => accessToken,
        },
        realtime: localEmitter(),
        connectivity: {
          watch(listener) {
            returns.add(listener);
            return () => returns.delete(listener);
          },
        },
        now: () => phone.clock,
        loadDevice: async () => ({
          openDatabase: async () => database,
          newId: randomUUID,
          location: deviceLocation,
          notifications: new Proxy({}, { get: () => async () => {} }),
          battery: {
            watch(listener) {
              phone.setPower = listener;
              return () => {};
            },
          },
        }),
      });
      defineLocationTask(runtime);
      phone.hauler = appState === "active" ? await runtime.hauler() : null;
    },
    opened: () => runtime.hauler(),
    returnToApp: () => returns.forEach((listener) => listener(true)),

    /** The system runs the task with one fix, `seconds` after the last. */
    fix(seconds, latitude, age = 0) {
      phone.clock += seconds * SECOND;
      const coords = { latitude, longitude: -90.2, speed: -1, accuracy: 5 };
      return system.task({
        data: { locations: [{ coords, timestamp: phone.clock - age }] },
      });
    },
    async pings() {
      const { rows } = await server.db.$client.query(
        "select lat from pings where shift_id = $1 order by at",
        [shiftId],
      );
      return rows.map(({ lat }) => lat);
    },
    async status() {
      const { body } = await dairy.dispatcher.request("GET", "/fleet");
      return body.haulers.find((hauler) => hauler.shiftId === shiftId)?.status;
    },
  };

  await phone.launch("active");
  await phone.hauler.syncNow();
  expect(system.updates).toBeNull();
  const shift = {
    id: shiftId,
    truckId: dairy.truck.id,
    startOdo: 1,
    startedAt: now(),
  };
  await phone.hauler.record([{ kind: "shift", body: shift }]);
  await phone.hauler.syncNow();
  return phone;
}

test("with no screen mounted, the task keeps the cadence, sends pings and fetches messages", async () => {
  const phone = await phoneOnShift();
  expect(system.updates).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: {},
  });
  const message = {
    id: randomUUID(),
    conversationId: phone.user.id,
    body: "Go to plant B",
    sentAt: now(),
  };

  for (const latitude of [44.6, 44.602, 44.604, 44.606, 44.608]) {
    await phone.launch("background");
    await phone.fix(10, latitude);
  }
  expect(await phone.pings()).toEqual([44.6, 44.606]);

  await dairy.dispatcher.request("POST", "/sync/messages", message);
  await phone.fix(30, 44.614);
  expect(await phone.pings()).toEqual([44.6, 44.606, 44.614]);
  expect((await phone.opened()).messenger.store.getState().unread).toBe(1);
});

test("a task that the system stopped restarts when the app next opens", async () => {
  const phone = await phoneOnShift();
  system.updates = null;
  phone.returnToApp();
  await eventually(() => system.updates).not.toBeNull();

  system.updates = null;
  await phone.launch("active");
  expect(system.updates).not.toBeNull();
});

test("no fix is taken once the shift has ended, even by a task left running", async () => {
  const phone = await phoneOnShift();
  const end = {
    id: randomUUID(),
    shiftId: phone.shiftId,
    type: "end",
    endOdo: 2,
    at: now(),
  };
  await phone.hauler.record([{ kind: "shiftEvent", body: end }]);
  await eventually(() => system.updates).toBeNull();

  system.updates = {};
  await phone.fix(30, 44.6);
  expect(system.updates).toBeNull();
  expect(await phone.pings()).toEqual([]);
  expect(phone.hauler.tracker.position()).toBeNull();
});

test("a ticket's position is never a cached or stale fix", async () => {
  const phone = await phoneOnShift();
  const { tracker } = phone.hauler;
  expect(tracker.position()).toBeNull();
  await phone.fix(1, 44.1, HOUR);
  expect(tracker.position()).toBeNull();
  await phone.fix(1, 44.6);
  await phone.fix(0, 44.1, HOUR);
  expect(tracker.position()).toEqual({ lat: 44.6, lng: -90.2 });
  phone.clock += HOUR;
  expect(tracker.position()).toBeNull();
});

test("the office sees location off until it is allowed, and again when it is revoked", async () => {
  const phone = await phoneOnShift("undetermined");
  await eventually(phone.status).toBe("location_off");

  expect(await phone.hauler.tracker.requestPermission()).toBe("whileOpen");
  expect(await phone.hauler.tracker.requestPermission()).toBe("always");
  await eventually(phone.status).toBe("empty");

  system.foreground = "denied";
  await system.task({ data: null, error: { message: "Denied" } });
  expect(await phone.status()).toBe("location_off");
});

test("vehicle power is suggested once, below 20% and unplugged", async () => {
  const phone = await phoneOnShift();
  function suggests(level, plugged) {
    phone.setPower({ level, plugged });
    return phone.hauler.tracker.store.getState().suggestPower;
  }
  expect([
    suggests(0.2, false),
    suggests(0.1, true),
    suggests(0.19, false),
  ]).toEqual([false, false, true]);
  phone.hauler.tracker.dismissPowerSuggestion();
  expect(suggests(0.18, false)).toBe(false);
  await phone.launch("active");
  expect(suggests(0.17, false)).toBe(false);
});
