import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { endpoint } from "@milkshed/domain/endpoints/endpoint";
import { pullMasters } from "@milkshed/domain/endpoints/sync";
import { listUsers } from "@milkshed/domain/endpoints/users";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createSession } from "@/runtime/session";
import { httpServer } from "@/services/httpServer";
import { serverSignIn } from "@/services/serverSignIn";
import { startServer } from "../support/server";

const server = await startServer();
const admin = await server.addUser("admin");
afterAll(() => server.stop());

const drop = (response) => response.destroy();
const answer = (status, type, body) => (response) =>
  response.writeHead(status, { "content-type": type }).end(body);

/** The road to the server. While `fault` is set it answers, after the server has if `reaches` is set. */
async function network() {
  const road = { paths: [], fault: null, reaches: false, url: "" };
  const relay = createServer(async (request, response) => {
    const { method, url, headers } = request;
    road.paths.push(url);
    const payload = await buffer(request);
    if (road.fault && !road.reaches) return road.fault(response);
    const reply = await server.app.inject({ method, url, headers, payload });
    if (road.fault) return road.fault(response);
    response.writeHead(reply.statusCode, reply.headers).end(reply.rawPayload);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => relay.close().closeAllConnections());
  road.url = `http://127.0.0.1:${relay.address().port}`;
  return road;
}

/** A phone that a hauler has signed in on. Each `launch` is a new run of the app. */
async function signedInPhone() {
  const { user, login } = await server.addUser("hauler");
  const road = await network();
  const stored = new Map();
  const keychain = { tokens: null, locked: false };
  const watchers = new Set<(online: boolean) => void>();
  const unlocked = (work) => async (tokens?) => {
    if (keychain.locked) throw new Error("User interaction is not allowed.");
    return work(tokens);
  };

  async function launch(timeoutMs?) {
    const client = httpServer(road.url, timeoutMs);
    const session = createSession(
      serverSignIn({
        server: client,
        storage: {
          getItem: async (key) => stored.get(key),
          setItem: async (key, text) => void stored.set(key, text),
        },
        connectivity: {
          watch: (watcher) => (
            watchers.add(watcher),
            () => watchers.delete(watcher)
          ),
        },
        vault: {
          usesCookie: false,
          read: unlocked(() => keychain.tokens),
          write: unlocked((tokens) => (keychain.tokens = tokens)),
          clear: unlocked(() => (keychain.tokens = null)),
        },
      }),
    );
    await session.restore();
    const call = (what = pullMasters) =>
      session.withToken(user.id, (token) => client.call(what, {}, token));
    return { session, call, state: session.store.getState };
  }

  await (await launch()).session.signIn(login.email, login.password);
  road.paths.length = 0;
  return {
    user,
    road,
    keychain,
    launch,
    expireAccess: () => (keychain.tokens.accessToken = "expired"),
    reconnect: () => watchers.forEach((watcher) => watcher(true)),
    refreshes: () =>
      road.paths.filter((path) => path === "/auth/refresh").length,
  };
}

test("ten calls that get 401 together cause one refresh", async () => {
  const phone = await signedInPhone();
  phone.expireAccess();
  const app = await phone.launch();
  await Promise.all(Array.from({ length: 10 }, () => app.call()));
  expect(phone.refreshes()).toBe(1);
});

test("a lost refresh reply signs nobody out, and the next refresh brings the office's corrections", async () => {
  const phone = await signedInPhone();
  delete phone.keychain.tokens.accessToken;
  const app = await phone.launch();
  Object.assign(phone.road, { fault: drop, reaches: true });
  await expect(app.call()).rejects.toMatchObject({ code: "offline" });

  phone.road.fault = null;
  await admin.request("PATCH", `/users/${phone.user.id}`, {
    licenceNo: "WI-7",
  });
  await app.call();
  expect(phone.refreshes()).toBe(2);
  expect(app.state().user).toEqual({ ...phone.user, licenceNo: "WI-7" });
});

test("a refused refresh returns to Sign-in, and says why", async () => {
  const phone = await signedInPhone();
  const app = await phone.launch();
  await admin.request("POST", `/users/${phone.user.id}/sign-out`);
  await expect(app.call()).rejects.toMatchObject({ status: 401 });
  expect(app.state()).toEqual({ ready: true, user: null, expired: true });
  expect((await phone.launch()).state().user).toBeNull();
});

test('a 403 says "Not allowed", with no refresh', async () => {
  const phone = await signedInPhone();
  const app = await phone.launch();
  await expect(app.call(listUsers)).rejects.toMatchObject({
    status: 403,
    message: "Not allowed",
  });
  expect([phone.refreshes(), app.state().user]).toEqual([0, phone.user]);
});

test.each([
  ["no connection", drop, "offline"],
  ["no answer", () => undefined, "timeout"],
  [
    "a hotspot's page",
    answer(200, "text/html", "<h1>Welcome</h1>"),
    "bad_reply",
  ],
  [
    "a cut-off body",
    answer(200, "application/json", '{"producers":['),
    "bad_reply",
  ],
  [
    "another service's JSON",
    answer(200, "application/json", "{}"),
    "bad_reply",
  ],
  [
    "a proxy's 401",
    answer(401, "application/json", '{"code":"Unauthorized","message":"No"}'),
    "bad_reply",
  ],
  ["a gateway's 502", answer(502, "text/html", "Bad Gateway"), "offline"],
])(
  "with %s, the cached session opens and stays",
  async (_name, fault, code) => {
    const phone = await signedInPhone();
    phone.road.fault = fault;
    const app = await phone.launch(code === "timeout" ? 50 : undefined);
    const file = endpoint({ ...pullMasters, reply: "csv" });
    for (const what of [pullMasters, file])
      await expect(app.call(what)).rejects.toMatchObject({ status: 0, code });

    delete phone.keychain.tokens.accessToken;
    await expect(app.call()).rejects.toMatchObject({ status: 0, code });
    expect(app.state().user).toEqual(phone.user);
  },
);

test("a locked keychain signs nobody out", async () => {
  const phone = await signedInPhone();
  phone.keychain.locked = true;
  const app = await phone.launch();
  await expect(app.call()).rejects.toMatchObject({
    status: 0,
    code: "vault_locked",
  });
  phone.keychain.locked = false;
  await expect(app.call()).resolves.toHaveProperty("cursor");
});

test("tokens that are gone return to Sign-in", async () => {
  const phone = await signedInPhone();
  phone.keychain.tokens = null;
  const app = await phone.launch();
  await expect(app.call()).rejects.toMatchObject({ status: 401 });
  expect(app.state()).toMatchObject({ user: null, expired: true });
});

test("a sign-out made offline holds, and revokes the token when the connection returns", async () => {
  const phone = await signedInPhone();
  const { refreshToken } = phone.keychain.tokens;
  phone.road.fault = drop;
  await (await phone.launch()).session.signOut();
  expect([(await phone.launch()).state().user, phone.keychain.tokens]).toEqual([
    null,
    null,
  ]);

  phone.road.fault = null;
  await expect
    .poll(
      async () => {
        phone.reconnect();
        return (await server.request("POST", "/auth/refresh", { refreshToken }))
          .status;
      },
      { timeout: 20_000 },
    )
    .toBe(401);
});

test("nothing is sent under the name of the next user, here or in another tab", async () => {
  const phone = await signedInPhone();
  const [here, otherTab] = [await phone.launch(), await phone.launch()];
  await here.session.signOut();
  await here.session.signIn(admin.login.email, admin.login.password);

  for (const app of [here, otherTab])
    await expect(app.call()).rejects.toMatchObject({ status: 401 });
  expect(here.state().user).toEqual(admin.user);
  expect((await phone.launch()).state().user).toEqual(admin.user);
});
