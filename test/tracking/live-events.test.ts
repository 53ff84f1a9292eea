import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { createLiveEvents } from "@/runtime/liveEvents";
import { SILENCE_LIMIT } from "@/runtime/liveLink";
import { createSession } from "@/runtime/session";
import { localEmitter } from "../../dev/stand-ins/local-emitter";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

async function connect() {
  const user = { id: "hauler" };
  let token = "first";
  const session = createSession({
    cachedUser: async () => user,
    accessToken: async () => token,
    refresh: async () => (token = "refreshed"),
    signOut: async () => {},
  });
  const realtime = localEmitter();
  const network = { hint: (_online) => {} };
  const connectivity = {
    watch(listener) {
      network.hint = listener;
      return () => {};
    },
  };
  const live = createLiveEvents(
    { realtime, connectivity, now: () => Date.now() },
    session,
  );
  onTestFinished(live.stop);
  const catchUp = vi.fn();
  live.onConnect(catchUp);
  await session.restore();
  await pass(0);
  return { live, realtime, session, network, catchUp };
}

test("frames travel both ways, and one of an unknown type does no harm", async () => {
  const { live, realtime } = await connect();
  const heard = vi.fn();
  live.on("changed", heard);
  realtime.emit({ type: "invented.later", data: {} });
  realtime.emit({ type: "changed", data: { topics: ["routes"] } });
  live.send({ type: "message.read", data: { ids: ["m"] } });
  expect(heard.mock.calls).toEqual([[{ topics: ["routes"] }]]);
  expect(realtime.received).toEqual([
    { type: "message.read", data: { ids: ["m"] } },
  ]);
});

test("a socket that goes silent without closing is noticed, reconnected and caught up", async () => {
  const { live, realtime, catchUp } = await connect();
  await pass(10 * SILENCE_LIMIT);
  expect(realtime.tokens).toHaveLength(1);

  realtime.silent = true;
  await pass(SILENCE_LIMIT);
  expect(live.store.getState().connected).toBe(false);

  realtime.silent = false;
  await pass(SILENCE_LIMIT);
  expect(live.store.getState().connected).toBe(true);
  expect(catchUp).toHaveBeenCalledTimes(2);
});

test("tries slow down during an outage, and a hint of signal tries at once", async () => {
  const { live, realtime, network } = await connect();
  realtime.silent = true;
  for (let second = 0; second < 120; second++) {
    await pass(1000);
    realtime.drop();
  }
  expect(realtime.tokens.length).toBeGreaterThan(5);
  expect(realtime.tokens.length).toBeLessThan(15);

  await pass(0);
  realtime.silent = false;
  network.hint(true);
  await pass(0);
  expect(live.store.getState().connected).toBe(true);
});

test("a refused token is refreshed", async () => {
  const { realtime } = await connect();
  realtime.drop(true);
  await pass(0);
  expect(realtime.tokens).toEqual(["first", "refreshed"]);
});

test("signing out closes the link for good", async () => {
  const { live, realtime, session } = await connect();
  await session.signOut();
  await pass(10 * SILENCE_LIMIT);
  expect(live.store.getState().connected).toBe(false);
  expect(realtime.tokens).toHaveLength(1);
});
