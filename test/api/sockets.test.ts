import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { LISTENER_NAME } from "@milkshed/backend/realtime/listener";
import {
  closeCodes,
  MAX_FRAME_BYTES,
  MAX_FRAMES_PER_HEARTBEAT,
} from "@milkshed/domain/socket";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { now, setUpDairy, type TestDairy } from "../support/dairy";
import { pingFor } from "../support/pings";
import { startServer, type TestServer } from "../support/server";

const TOO_LARGE = 1009;
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

let server: TestServer;
let dairy: TestDairy;
/** Requests go to the first API process, and sockets to this one. */
let second: { url: string };

beforeAll(async () => {
  server = await startServer();
  second = await server.listen();
  dairy = await setUpDairy(server);
});
afterAll(() => server.stop());

function dial(token: string) {
  const socket = new WebSocket(`${second.url}/ws?token=${token}`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on("message", (bytes) => frames.push(JSON.parse(String(bytes))));
  const heard = (type) =>
    frames.filter((frame) => frame.type === type).map(({ data }) => data);
  return {
    socket,
    heard,
    hears: (type, data) =>
      eventually(() =>
        expect(heard(type)).toContainEqual(expect.objectContaining(data)),
      ),
    send: (type, data) => socket.send(JSON.stringify({ type, data })),
    closed: once(socket, "close").then(([code]) => code),
  };
}

async function connect({ accessToken }) {
  const link = dial(accessToken);
  await Promise.race([once(link.socket, "message"), link.closed]);
  expect(link.heard("heartbeat")).toHaveLength(1);
  return link;
}

const messageTo = ({ user }, body) => ({
  id: randomUUID(),
  conversationId: user.id,
  body,
  sentAt: now(),
});
const write = (hauler, body) =>
  dairy.dispatcher.request("POST", "/sync/messages", messageTo(hauler, body));

test("each frame crosses processes to its audience and nobody else", async () => {
  const other = await server.addUser("hauler");
  const [office, driver, bystander] = await Promise.all(
    [dairy.dispatcher, dairy.hauler, other].map(connect),
  );
  const { shift } = await dairy.startLoad();
  const { id, ...position } = pingFor(shift.id);
  await dairy.hauler.request("POST", "/sync/pings", [{ id, ...position }]);
  await write(dairy.hauler, "Go to plant B");
  await write(other, "Last");

  for (const link of [office, driver])
    await link.hears("message.new", { body: "Go to plant B" });
  await bystander.hears("message.new", { body: "Last" });
  expect(office.heard("location.update")).toEqual([position]);
  expect(driver.heard("location.update")).toEqual([]);
  expect(bystander.heard("location.update")).toEqual([]);
  expect(bystander.heard("message.new")).toHaveLength(1);
});

test("a frame sent the moment the socket opens is handled, after any rubbish", async () => {
  const link = dial(dairy.hauler.accessToken);
  await once(link.socket, "open");
  link.socket.send("{not json");
  link.send("constructor", {});
  link.send("message.send", { body: 7 });
  link.send("message.send", messageTo(dairy.hauler, "On my way"));
  await link.hears("message.new", { body: "On my way" });
});

test("a message too large for a frame arrives as a nudge", async () => {
  const link = await connect(dairy.hauler);
  await write(dairy.hauler, "\u0001".repeat(2000));
  await link.hears("changed", { topics: ["messages"] });
});

test("a bad token is refused before any frame", async () => {
  const link = dial("nonsense");
  expect(await link.closed).toBe(closeCodes.tokenRefused);
  expect(link.heard("heartbeat")).toEqual([]);
});

test("a frame past the size limit, or too many frames, closes the socket", async () => {
  const large = await connect(dairy.hauler);
  large.socket.send("x".repeat(MAX_FRAME_BYTES + 1));
  expect(await large.closed).toBe(TOO_LARGE);

  const chatty = await connect(dairy.hauler);
  for (let n = 0; n <= MAX_FRAMES_PER_HEARTBEAT; n++) chatty.send("noise", {});
  expect(await chatty.closed).toBe(closeCodes.tooManyFrames);
});

test("signing out closes that session's socket, and deactivation closes the rest", async () => {
  const phone = await server.addUser("hauler");
  const tablet = (await server.request("POST", "/auth/login", phone.login))
    .body;
  const [onPhone, onTablet] = await Promise.all([phone, tablet].map(connect));

  await phone.request("POST", "/auth/logout", {
    refreshToken: phone.refreshToken,
  });
  expect(await onPhone.closed).toBe(closeCodes.tokenRefused);
  await write(phone, "Still there?");
  await onTablet.hears("message.new", { body: "Still there?" });

  await dairy.admin.request("PATCH", `/users/${phone.user.id}`, {
    active: false,
  });
  expect(await onTablet.closed).toBe(closeCodes.tokenRefused);
  expect(await dial(tablet.accessToken).closed).toBe(closeCodes.tokenRefused);
});

test("a process that loses LISTEN closes its sockets, and listens again by itself", async () => {
  const before = await connect(dairy.hauler);
  await server.db.$client.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
    [LISTENER_NAME],
  );
  expect(await before.closed).toBe(closeCodes.tryAgainLater);

  const after = await eventually(() => connect(dairy.hauler));
  await write(dairy.hauler, "Back again");
  await after.hears("message.new", { body: "Back again" });
});
