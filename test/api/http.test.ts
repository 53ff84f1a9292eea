import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { WebSocket } from "ws";
import { startServer } from "../support/server";

const script = `index-${"0a".repeat(16)}.js`;
const webRoot = await mkdtemp(join(tmpdir(), "milkshed-web-"));
await writeFile(join(webRoot, "index.html"), "<title>Milkshed</title>");
await writeFile(join(webRoot, script), "run();");
execFileSync(process.execPath, ["frontend/compress.mjs", webRoot]);

const log: string[] = [];
const server = await startServer({
  webRoot,
  mapTileUrl: "https://{s}.tiles.example.com/{z}/{x}/{y}.png?key=1",
  logger: { level: "debug", stream: { write: (line) => log.push(line) } },
});
const admin = await server.addUser("admin");
afterAll(async () => {
  await server.stop();
  await rm(webRoot, { recursive: true });
});

test.each([
  ["broken JSON", "application/json", '{"email":', 400, "unreadable"],
  ["an empty body", "application/json", "", 400, "unreadable"],
  ["an unknown type", "application/xml", "<a/>", 400, "unreadable"],
  ["JSON that is no object", "application/json", "null", 422, "invalid"],
  [
    "a body past the limit",
    "application/json",
    " ".repeat(3_000_000),
    413,
    "too_large",
  ],
])("%s is refused in words", async (_name, type, payload, status, code) => {
  const reply = await server.app.inject({
    method: "POST",
    url: "/auth/login",
    headers: { "content-type": type },
    payload,
  });
  expect([reply.statusCode, reply.json()]).toEqual([
    status,
    { code, message: expect.stringMatching(/\.$/) },
  ]);
});

test("invalid input names its field", async () => {
  const user = {
    name: "Lee",
    email: "lee@example.com",
    role: "hauler",
    licenceNo: "9".repeat(61),
  };
  expect(await admin.request("POST", "/users", user)).toEqual({
    status: 422,
    body: {
      code: "invalid",
      field: "licenceNo",
      message: "Licence number: Use at most 60 characters.",
    },
  });
});

test.each(["/", "/sign-in", "/hauler/today", "/office/tickets?tab=held"])(
  "%s is the app's page, checked on each visit",
  async (path) => {
    const page = await fetch(server.url + path);
    expect(await page.text()).toContain("<title>Milkshed");
    expect(page.headers.get("cache-control")).toBe("no-cache");
  },
);

test.each(["/nothing", "/index-old.js", "/%zz", "/%00", "/..%2fpackage.json"])(
  "%s is a refusal, never the page",
  async (path) => {
    const { status, body } = await server.request("GET", path);
    expect([400, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(["code", "message"]);
  },
);

test("assets are compressed and kept for good, and API replies compressed and never kept", async () => {
  const get = (url, encoding) =>
    server.app.inject({ url, headers: { "accept-encoding": encoding } });
  for (const encoding of ["br", "gzip"])
    expect((await get(`/${script}`, encoding)).headers).toMatchObject({
      "content-encoding": encoding,
      "cache-control": "public, max-age=31536000, immutable",
    });
  expect((await get("/openapi.json", "gzip")).headers["content-encoding"]).toBe(
    "gzip",
  );
  expect((await get("/health", "gzip")).headers["cache-control"]).toBe(
    "no-store",
  );
});

test("the content policy names no other host than the tile server, and allows plain http", async () => {
  const { headers } = await server.app.inject("/sign-in");
  const policy = headers["content-security-policy"];
  expect(policy.match(/https?:[^; ]*/g)).toEqual([
    "https://*.tiles.example.com",
  ]);
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toContain("upgrade-insecure-requests");
  expect(headers["referrer-policy"]).toBe("strict-origin-when-cross-origin");
});

test("the log holds no token, password or value of a failed query", async () => {
  await server.request("GET", `/ws?token=${admin.accessToken}`);
  await server.db.$client.query(
    "alter table users add constraint short_name check (length(name) < 12)",
  );
  const refused = await admin.request("POST", "/users", {
    name: "Private Person",
    email: "private@example.com",
    role: "hauler",
  });
  expect(refused.status).toBe(422);

  const written = log.join("");
  expect(written).toContain("short_name");
  expect(log.map((line) => JSON.parse(line).req?.url)).toContain("/ws");
  for (const secret of [
    admin.accessToken,
    admin.refreshToken,
    admin.login.password,
    "Private Person",
  ])
    expect(written).not.toContain(secret);
});

test("the log holds no token from a socket opened at the wrong path", async () => {
  const socket = new WebSocket(`${server.url}/?token=${admin.accessToken}`);
  await once(socket, "close");

  const written = log.join("");
  expect(written).toContain("no websocket handler");
  expect(written).not.toContain(admin.accessToken);
});
