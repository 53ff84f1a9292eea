import { once } from "node:events";
import { text } from "node:stream/consumers";
import { passwordCodes } from "@milkshed/backend/db/schema/accounts";
import { smtpMailer } from "@milkshed/backend/mail";
import { MINUTE } from "@milkshed/domain/time";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";
import { signIn } from "../../dev/client";
import { takeCode } from "../support/mail";
import { startServer } from "../support/server";

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith("bounce") ? new Error("No such mailbox") : null),
  async onData(stream, { envelope }, done) {
    inbox.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo[0].address,
      text: await text(stream),
    });
    done();
  },
});
await once(smtp.listen(0, "127.0.0.1"), "listening");

const server = await startServer({
  mailer: smtpMailer(
    `smtp://127.0.0.1:${smtp.server.address().port}`,
    "Milkshed <office@example.com>",
  ),
});
const admin = await server.addUser("admin");
afterAll(async () => {
  await server.stop();
  smtp.close();
});

const password = "a new password";
const forgot = (email) =>
  server.request("POST", "/auth/forgot-password", { email });
const reset = (email, code) =>
  server.request("POST", "/auth/reset-password", { email, code, password });
const logIn = async (login) =>
  (await server.request("POST", "/auth/login", login)).status;
const invite = async (email) =>
  (
    await admin.request("POST", "/users", {
      name: "Noa New",
      email,
      role: "hauler",
    })
  ).body;

async function haulerWithCode() {
  const hauler = await server.addUser("hauler");
  const { email } = hauler.login;
  await forgot(email);
  return { hauler, email, code: await takeCode(inbox, email) };
}

test("an invited user chooses a password with a code that comes by SMTP and is stored hashed", async () => {
  const email = "noa@example.com";
  expect((await invite(email)).invitation).toBe("sent");
  expect(inbox).toMatchObject([{ from: "office@example.com", to: email }]);
  const code = await takeCode(inbox, email);
  expect(
    JSON.stringify(await server.db.select().from(passwordCodes)),
  ).not.toContain(code);

  expect(await logIn({ email, password })).toBe(401);
  expect(
    (await reset(email, `${code.slice(0, 4)} ${code.slice(4)}`)).status,
  ).toBe(200);
  expect(await logIn({ email, password })).toBe(200);
});

test("an invitation that cannot be mailed says so, and keeps the user", async () => {
  const user = await invite("bounce@example.com");
  expect(user.invitation).toBe("failed");
  expect(
    (await admin.request("POST", `/users/${user.id}/invite`)).body.code,
  ).toBe("mail_failed");
  expect((await forgot(user.email)).status).toBe(200);
});

test("correcting an address cancels the code that went to the wrong one", async () => {
  const { id } = await invite("typo@example.com");
  const email = "right@example.com";
  await admin.request("PATCH", `/users/${id}`, { email });
  expect(
    (await reset(email, await takeCode(inbox, "typo@example.com"))).status,
  ).toBe(422);
  await admin.request("POST", `/users/${id}/invite`);
  expect((await reset(email, await takeCode(inbox, email))).status).toBe(200);
});

test("a code works once, even when sent twice at once, and ends the old password's sessions", async () => {
  const { hauler, email, code } = await haulerWithCode();
  const answers = await Promise.all([reset(email, code), reset(email, code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await hauler.request("GET", "/masters")).status).toBe(401);
  expect(await logIn(hauler.login)).toBe(401);
});

test("a code expires", async () => {
  const { email, code } = await haulerWithCode();
  server.clock.offset += 31 * MINUTE;
  expect((await reset(email, code)).body.code).toBe("wrong_code");
});

test("a code dies after five wrong tries", async () => {
  const { email, code } = await haulerWithCode();
  await Promise.all(Array.from({ length: 5 }, () => reset(email, "wrong123")));
  expect((await reset(email, code)).body.code).toBe("wrong_code");
});

test("a reset lets a slowed account straight back in", async () => {
  const { email, code } = await haulerWithCode();
  await Promise.all(
    Array.from({ length: 6 }, () => logIn({ email, password })),
  );
  await reset(email, code);
  expect(await logIn({ email, password })).toBe(200);
});

test("no reply tells whether an address has an account", async () => {
  async function repliesFor(email) {
    const replies = [];
    for (let asked = 0; asked < 6; asked++) replies.push(await forgot(email));
    return [...replies, await reset(email, "wrong123")];
  }
  const known = await repliesFor((await server.addUser("hauler")).login.email);
  expect(known.map(({ status }) => status)).toEqual([
    200, 200, 200, 200, 200, 429, 422,
  ]);
  expect(await repliesFor("stranger@example.com")).toEqual(known);
  expect(inbox.map(({ to }) => to)).not.toContain("stranger@example.com");
});

test("changing a password needs the current one, and signs out only the other devices", async () => {
  const here = await server.addUser("hauler");
  const elsewhere = await signIn(server.url, here.login);
  const change = (body) =>
    here.request("POST", "/auth/change-password", {
      currentPassword: here.login.password,
      password,
      ...body,
    });

  expect(await change({ currentPassword: "guess" })).toMatchObject({
    status: 422,
    body: { field: "currentPassword" },
  });
  expect((await change({ password: "short" })).body.message).toBe(
    "Password: Use at least 8 characters.",
  );
  expect((await change({})).status).toBe(200);
  expect((await here.request("GET", "/masters")).status).toBe(200);
  expect((await elsewhere.request("GET", "/masters")).status).toBe(401);
  expect(await logIn({ ...here.login, password })).toBe(200);
});
