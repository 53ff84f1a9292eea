import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { afterAll, describe, expect, test } from "vitest";
import { setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());

const dairy = await setUpDairy(server);
const { admin, dispatcher } = dairy;
const hauler = await server.addUser("hauler", "Another Hauler");
const callers = { nobody: server, hauler, dispatcher, admin };

const admitted = {
  public: ["nobody", "hauler", "dispatcher", "admin"],
  signedIn: ["hauler", "dispatcher", "admin"],
  hauler: ["hauler"],
  office: ["dispatcher", "admin"],
  admin: ["admin"],
};

const document = (await server.request("GET", "/openapi.json")).body;
const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
    access: operation["x-access"],
  })),
);

/** Calls a route with `valueOf(name)` in each of its parameters and body fields. */
function callWith(
  caller,
  { method, path, parameters = [], requestBody },
  valueOf,
) {
  const fill = (names) =>
    Object.fromEntries(
      names
        .map((name) => [name, valueOf(name)])
        .filter(([, value]) => value !== undefined),
    );
  const query = fill(
    parameters.filter((p) => p.in === "query").map((p) => p.name),
  );
  const fields =
    requestBody?.content["application/json"]?.schema.properties ?? {};
  const url = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(valueOf(name) ?? randomUUID()),
  );
  return caller.request(
    method,
    `${url}?${new URLSearchParams(query)}`,
    method === "GET" ? undefined : fill(Object.keys(fields)),
  );
}

test("openapi.json is the served document (run `npm run openapi` after changing an endpoint)", async () => {
  const kept = await readFile(
    new URL("../../openapi.json", import.meta.url),
    "utf8",
  );
  expect(JSON.parse(kept)).toEqual(document);
});

test("only the health check and the ways to sign in are public", () => {
  const open = routes
    .filter(({ access }) => access === "public")
    .map(({ path }) => path);
  expect(open.sort()).toEqual([
    "/auth/forgot-password",
    "/auth/login",
    "/auth/logout",
    "/auth/refresh",
    "/auth/reset-password",
    "/health",
  ]);
});

describe.each(routes)("$method $path", (route) => {
  test("admits those whom it declares, before it reads their input", async () => {
    expect(Object.keys(admitted)).toContain(route.access);
    for (const [name, caller] of Object.entries(callers)) {
      const { status } = await callWith(caller, route, () => undefined);
      // A hauler who is admitted still may not see a record that is not their own.
      const notTheirs =
        name === "hauler" && route.path.includes("{") ? [403] : [];
      const refused = name === "nobody" ? 401 : 403;
      expect(
        admitted[route.access].includes(name)
          ? [200, 404, 422, ...notTheirs]
          : [refused],
        name,
      ).toContain(status);
    }
  });

  test("answers odd input with no server fault", async () => {
    const caller = callers[admitted[route.access].at(-1)];
    for (const odd of [
      "",
      "\0",
      "'%\\",
      "9".repeat(40),
      -1,
      1e308,
      [[]],
      { a: 1 },
      randomUUID(),
    ]) {
      const { status, body } = await callWith(caller, route, () => odd);
      expect(status, JSON.stringify(odd)).toBeLessThan(500);
      if (status !== 200)
        expect(body).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
    }
  });
});

test("no route shows one hauler the work of another", async () => {
  const { shift, load, pickUp } = await dairy.startLoad();
  const ticket = await pickUp(await dairy.addFarm(), 1000, {
    note: "private words",
  });
  const owner = dairy.hauler.user;
  const message = {
    id: randomUUID(),
    conversationId: owner.id,
    body: "private words",
    sentAt: ticket.pickedAt,
  };
  expect(
    (await dairy.hauler.request("POST", "/sync/messages", message)).status,
  ).toBe(200);

  for (const route of routes)
    for (const { id } of [owner, shift, load, ticket, message]) {
      const { body } = await callWith(hauler, route, (name) =>
        /^id$|Id$/.test(name) ? id : undefined,
      );
      expect(JSON.stringify(body), route.path).not.toMatch(
        new RegExp(`private words|${shift.id}|${load.id}`),
      );
    }
});
