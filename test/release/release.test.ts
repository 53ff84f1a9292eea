import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { signIn } from "../../dev/client";
import { version } from "../../package.json";
import { clearLink, createPhone, deadLink } from "../support/phone";
import { startServer } from "../support/server";
import { resetPassword } from "./passwords";
import { readDrainedRows, readPhoneRecords, readServerRecord } from "./records";

const fixturesDirectory = join(import.meta.dirname, "fixtures");
const releases = readdirSync(fixturesDirectory, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

test("this version has a fixture (run `npm run release-fixture`)", () => {
  expect(releases).toContain(version);
});

describe.each(releases)("the databases of release %s", (release) => {
  const readFixture = (name: string) =>
    readFileSync(join(fixturesDirectory, release, name), "utf8");
  const serverSql = readFixture("server.sql");
  const phoneSql = readFixture("phone.sql");
  const expected = JSON.parse(readFixture("expected.json"));

  /** Loads and migrates the server's dump, with the clock set to when it was written. */
  async function loadServer() {
    const server = await startServer({ initialSql: serverSql });
    onTestFinished(() => server.stop());
    server.clock.offset = Date.parse(expected.writtenAt) - Date.now();
    return server;
  }

  /** Loads and migrates the phone's dump. Only its sign-in reaches `server`. */
  async function loadOfflinePhone(server) {
    const phone = createPhone(server.url);
    onTestFinished(phone.dispose);
    await phone.database.exec(phoneSql);
    phone.clockOffset = server.clock.offset;
    phone.link = (call, send) =>
      call.endpoint.path === "/auth/login" ? send(call) : deadLink(call, send);
    await phone.signIn(await resetPassword(server, expected.haulerEmail));
    return phone;
  }

  test("hold no password hash, session or token", () => {
    expect(serverSql + phoneSql).not.toMatch(
      /\$argon2|INSERT INTO public\.(sessions|password_codes)|eyJ[\w-]+\.|refreshToken/,
    );
  });

  test("return every server record unchanged after migration", async () => {
    const server = await loadServer();
    const admin = await signIn(
      server.url,
      await resetPassword(server, expected.adminEmail),
    );
    for (const [path, record] of Object.entries(expected.serverRecords))
      expect(await readServerRecord(admin, path), path).toMatchObject(record);
  });

  test("show every phone record unchanged after migration", async () => {
    const phone = await loadOfflinePhone(await loadServer());
    expect(await readPhoneRecords(phone)).toMatchObject(expected.phoneRecords);
  });

  test("store the queue exactly once, though a copy of the phone sends it again", async () => {
    const server = await loadServer();
    const { queue } = expected.phoneRecords;

    for (let sendCount = 0; sendCount < 2; sendCount++) {
      const phone = await loadOfflinePhone(server);
      phone.link = clearLink;
      await phone.sync();

      expect(phone.queue()).toMatchObject({
        items: queue.filter(({ refused }) => refused),
        pings: { count: 0 },
      });
      const rows = await readDrainedRows(server);
      expect(rows).toEqual(expected.drainedRows);
      expect(
        [...rows.operations, ...rows.messages].map(({ id }) => id),
      ).toEqual(expect.arrayContaining(queue.map(({ body }) => body.id)));
    }
  });
});
