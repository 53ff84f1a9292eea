import { MAX_SIGN_IN_REQUESTS_PER_MINUTE } from "@milkshed/backend/http/limits";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startServer } from "../support/server";

const LIMITED_ADDRESS = "127.0.0.2";

const server = await startServer();
afterAll(() => server.stop());
const hauler = await server.addUser("hauler");

const postFrom = (remoteAddress, url, payload) =>
  server.app.inject({ method: "POST", url, payload, remoteAddress });

beforeAll(async () => {
  for (let count = 0; count < MAX_SIGN_IN_REQUESTS_PER_MINUTE; count++)
    await postFrom(LIMITED_ADDRESS, "/auth/login", {});
});

test("an address over the sign-in rate limit gets 429", async () => {
  const response = await postFrom(LIMITED_ADDRESS, "/auth/login", hauler.login);
  expect(response.statusCode).toBe(429);
  expect(response.json().code).toBe("too_many_requests");
});

test("another address can still sign in", async () => {
  const response = await postFrom("127.0.0.3", "/auth/login", hauler.login);
  expect(response.statusCode).toBe(200);
});

test("the limited address can still refresh its sessions", async () => {
  const response = await postFrom(LIMITED_ADDRESS, "/auth/refresh", {
    refreshToken: hauler.refreshToken,
  });
  expect(response.statusCode).toBe(200);
});
