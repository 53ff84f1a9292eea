import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { request, signIn } from "../../dev/client";
import { createScratchDatabase } from "../../dev/postgres";

await import("../../backend/build");
const database = await createScratchDatabase();
afterAll(() => database.drop());

const settings = {
  DATABASE_URL: database.url,
  JWT_SECRET: randomUUID(),
  PORT: "0",
};

const run = (name, env, ...args) =>
  promisify(execFile)(process.execPath, [`backend/dist/${name}.js`, ...args], {
    env,
  }).catch((failure) => failure);

async function start(env) {
  const child = spawn(process.execPath, ["backend/dist/main.js"], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const stop = () => (child.kill("SIGTERM"), exited);
  onTestFinished(stop);
  const url = await new Promise<string>((listening) =>
    createInterface(child.stdout).on("line", (line) => {
      const address = JSON.parse(line).msg.match(/listening at (\S+)/)?.[1];
      if (address) listening(address);
    }),
  );
  return { url, stop };
}

/** A way to PostgreSQL that can be cut, as a restart cuts it. */
async function relay() {
  const url = new URL(database.url);
  const { hostname, port } = url;
  const sockets = new Set<Socket>();
  const server = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far])
      sockets.add(socket.on("error", () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;
  function cut() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(cut);
  return {
    url: url.href,
    cut,
    mend: () => once(server.listen(Number(url.port), "127.0.0.1"), "listening"),
  };
}

test("refuses to start without its secrets, in one sentence", async () => {
  expect(await run("main", { JWT_SECRET: "short" })).toMatchObject({
    code: 1,
    stderr:
      "Milkshed cannot start: set DATABASE_URL to a postgres:// address and JWT_SECRET to a random string of at least 32 characters, in the environment or in .env.\n",
  });
});

test("says what to check when PostgreSQL is not there", async () => {
  const way = await relay();
  way.cut();
  const { stderr } = await run("main", { ...settings, DATABASE_URL: way.url });
  expect(stderr).toMatch(/^Milkshed cannot start: check DATABASE_URL .*\.\n$/);
});

test("two processes start together on an empty database, and stop cleanly", async () => {
  const servers = await Promise.all([start(settings), start(settings)]);
  for (const { url, stop } of servers) {
    expect((await request(`${url}/health`, "GET")).status).toBe(200);
    expect(await stop()).toEqual([0, null]);
  }
});

test("the first administrator signs in, and stays signed in through a PostgreSQL restart", async () => {
  const email = "first@example.com";
  const { stdout } = await run(
    "create-admin",
    settings,
    "--name",
    "Fay First",
    "--email",
    email,
  );
  const way = await relay();
  const { url } = await start({ ...settings, DATABASE_URL: way.url });
  const admin = await signIn(url, {
    email,
    password: stdout.trim().split("\n").at(-1),
  });
  expect(admin.user.role).toBe("admin");

  way.cut();
  for (const path of ["/users", "/health"])
    expect(await admin.request("GET", path)).toMatchObject({
      status: 503,
      body: { code: "unavailable" },
    });
  await way.mend();
  expect((await admin.request("GET", "/users")).status).toBe(200);
});
