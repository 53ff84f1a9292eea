import { sessions } from "@milkshed/backend/db/schema/accounts";
import { DAY, MINUTE } from "@milkshed/domain/time";
import { afterAll, describe, expect, test, vi } from "vitest";
import { startServer } from "../support/server";

const server = await startServer({ trustProxy: "127.0.0.1" });
afterAll(() => server.stop());

const logIn = (login) => server.request("POST", "/auth/login", login);
const refresh = ({ refreshToken }) =>
  server.request("POST", "/auth/refresh", { refreshToken });
const statusFor = async (user) =>
  (await user.request("GET", "/masters")).status;

test("signs in whatever the case of the address, and stores only hashes", async () => {
  const { login, user } = await server.addUser("hauler");
  const { body } = await logIn({
    ...login,
    email: ` ${login.email.toUpperCase()} `,
  });
  expect(body.user).toMatchObject({
    id: user.id,
    role: "hauler",
    active: true,
  });

  const { rows } = await server.db.$client.query(
    "select password_hash from credentials where id = $1",
    [user.authId],
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(
    body.refreshToken.split(".")[1],
  );
});

test("a wrong password, an unknown address and a deactivated user get one reply", async () => {
  const [admin, hauler] = await Promise.all([
    server.addUser("admin"),
    server.addUser("hauler"),
  ]);
  const wrong = await logIn({ ...hauler.login, password: "not this one" });
  expect(wrong).toMatchObject({
    status: 401,
    body: { code: "wrong_password" },
  });
  expect(
    await logIn({ email: "nobody@example.com", password: "anything" }),
  ).toEqual(wrong);
  await admin.request("PATCH", `/users/${hauler.user.id}`, { active: false });
  expect(await logIn(hauler.login)).toEqual(wrong);
});

test("wrong passwords slow that account, known or not, and nobody else at the depot", async () => {
  const [clumsy, other] = await Promise.all([
    server.addUser("hauler"),
    server.addUser("hauler"),
  ]);
  for (const email of [clumsy.login.email, "unknown@example.com"]) {
    const guesses = await Promise.all(
      Array.from({ length: 8 }, () => logIn({ email, password: "guess" })),
    );
    expect(guesses.map(({ status }) => status).sort()).toEqual([
      401, 401, 401, 401, 401, 429, 429, 429,
    ]);
  }
  expect((await logIn(clumsy.login)).body.message).toBe(
    "Too many tries. Wait a minute and try again.",
  );

  const together = await Promise.all(
    Array.from({ length: 12 }, () => logIn(other.login)),
  );
  expect(together.filter(({ status }) => status !== 200)).toEqual([]);
  server.clock.offset += MINUTE;
  expect((await logIn(clumsy.login)).status).toBe(200);
});

test("an access token expires, and the same refresh token works after a lost reply", async () => {
  const hauler = await server.addUser("hauler");
  expect(await statusFor(hauler)).toBe(200);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 16 * MINUTE });
  try {
    expect(await statusFor(hauler)).toBe(401);
    await refresh(hauler);
    hauler.accessToken = (await refresh(hauler)).body.accessToken;
    expect(await statusFor(hauler)).toBe(200);
  } finally {
    vi.useRealTimers();
  }
});

test("a session lasts while it is used, and ends after 90 idle days", async () => {
  const hauler = await server.addUser("hauler");
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.clock.offset += days * DAY;
    expect((await refresh(hauler)).status).toBe(status);
  }
});

test("signing out ends that session's tokens at once, and no other's", async () => {
  const phone = await server.addUser("hauler");
  const tablet = (await logIn(phone.login)).body;
  await server.request("POST", "/auth/logout", {
    refreshToken: phone.refreshToken,
  });
  expect(await statusFor(phone)).toBe(401);
  expect((await refresh(phone)).status).toBe(401);
  expect((await refresh(tablet)).status).toBe(200);
});

describe("in a browser", () => {
  const post = (url, payload, headers = {}) =>
    server.app.inject({ method: "POST", url, payload, headers });

  async function logInWithCookie(headers = {}) {
    const { login } = await server.addUser("dispatcher");
    const reply = await post(
      "/auth/login",
      { ...login, cookie: true },
      headers,
    );
    const [set] = reply.cookies;
    return {
      ...reply.json(),
      text: reply.body,
      set,
      headers: { cookie: `${set.name}=${set.value}` },
    };
  }

  test("the refresh token is only in an HttpOnly cookie, which is Secure behind TLS", async () => {
    const { set, text } = await logInWithCookie();
    expect(set).toMatchObject({
      httpOnly: true,
      sameSite: "Strict",
      path: "/auth",
    });
    expect(set.secure).toBeUndefined();
    expect(text).not.toContain(set.value.split(".")[1]);
    expect(
      (await logInWithCookie({ "x-forwarded-proto": "https" })).set.secure,
    ).toBe(true);
  });

  test("the cookie and its key work only together", async () => {
    const { cookieKey, headers } = await logInWithCookie();
    expect(
      (await post("/auth/refresh", { cookieKey }, headers)).statusCode,
    ).toBe(200);
    expect(
      (await post("/auth/refresh", { cookieKey: "a guess" }, headers))
        .statusCode,
    ).toBe(401);
    expect((await post("/auth/refresh", { cookieKey })).statusCode).toBe(401);
  });

  test("a late sign-out leaves the next user's cookie alone", async () => {
    const first = await logInWithCookie();
    const next = await logInWithCookie(first.headers);
    expect(
      (
        await post(
          "/auth/refresh",
          { cookieKey: first.cookieKey },
          first.headers,
        )
      ).statusCode,
    ).toBe(401);
    expect(
      (await post("/auth/logout", { sessionId: first.sessionId }, next.headers))
        .cookies,
    ).toEqual([]);
    expect(
      (await post("/auth/logout", { sessionId: next.sessionId }, next.headers))
        .cookies,
    ).toMatchObject([{ value: "" }]);
  });
});
