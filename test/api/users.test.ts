import { once } from "node:events";
import { closeCodes } from "@milkshed/domain/socket";
import { afterAll, expect, test } from "vitest";
import WebSocket from "ws";
import { signIn } from "../../dev/client";
import { startServer } from "../support/server";

const server = await startServer();
const otherProcess = await server.listen();
const admin = await server.addUser("admin");
afterAll(() => server.stop());

test("the office lists users, with who is still invited and on how many devices", async () => {
  const dispatcher = await server.addUser("dispatcher", "Bea Dispatch");
  await admin.request("POST", "/users", {
    name: "Al New",
    email: "al@example.com",
    role: "hauler",
  });
  const { users } = (await dispatcher.request("GET", "/users")).body;
  expect(users.slice(0, 2)).toMatchObject([
    { name: "Al New", invited: true, devices: 0 },
    { name: "Bea Dispatch", invited: false, devices: 1 },
  ]);
  expect(JSON.stringify(users)).not.toContain("argon2");
});

test("a user added with a password signs in, and their address cannot be used again", async () => {
  const fields = {
    name: "Cy",
    email: "Cy@Example.com",
    role: "hauler",
    password: "long enough",
  };
  const { body } = await admin.request("POST", "/users", fields);
  expect((await signIn(server.url, fields)).user).toEqual(body);

  const taken = {
    status: 422,
    body: { code: "already_taken", field: "email" },
  };
  expect(
    await admin.request("POST", "/users", {
      ...fields,
      email: "CY@example.com",
    }),
  ).toMatchObject(taken);
  expect(
    await admin.request("PATCH", `/users/${admin.user.id}`, {
      email: fields.email,
    }),
  ).toMatchObject(taken);
});

test("an edit changes only what it names, and leaves the user signed in", async () => {
  const hauler = await server.addUser("hauler", "Before", {
    licenceNo: "WI-1",
  });
  const { body } = await admin.request("PATCH", `/users/${hauler.user.id}`, {
    name: "After",
  });
  expect(body).toEqual({ ...hauler.user, name: "After" });
  expect((await hauler.request("GET", "/masters")).status).toBe(200);
});

test.each([
  ["a deactivation", "PATCH", "", { active: false }],
  ["a new role", "PATCH", "", { role: "dispatcher" }],
  ["signing out a lost phone", "POST", "/sign-out", undefined],
])(
  "%s ends the user's tokens and socket on every process",
  async (_name, method, path, body) => {
    const phone = await signIn(
      otherProcess.url,
      (await server.addUser("hauler")).login,
    );
    const socket = new WebSocket(
      `${otherProcess.url}/ws?token=${phone.accessToken}`,
    );
    await once(socket, "message");
    const closed = once(socket, "close");

    await admin.request(method, `/users/${phone.user.id}${path}`, body);
    expect((await phone.request("GET", "/masters")).status).toBe(401);
    expect((await closed)[0]).toBe(closeCodes.tokenRefused);

    await admin.request("PATCH", `/users/${phone.user.id}`, {
      active: true,
      role: "hauler",
    });
    const { refreshToken } = phone;
    expect(
      (await server.request("POST", "/auth/refresh", { refreshToken })).status,
    ).toBe(401);
  },
);

test("the last administrator stays, even when several step down at once", async () => {
  const stepDown = (who, change) =>
    who.request("PATCH", `/users/${who.user.id}`, change);
  expect((await stepDown(admin, { active: false })).body.code).toBe(
    "last_admin",
  );

  const others = await Promise.all(
    Array.from({ length: 4 }, () => server.addUser("admin")),
  );
  const answers = await Promise.all(
    [admin, ...others].map((who) => stepDown(who, { role: "dispatcher" })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 200, 422,
  ]);
});
