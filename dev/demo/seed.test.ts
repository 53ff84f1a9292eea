import { producers } from "@milkshed/backend/db/schema/masters";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from "vitest";
import { startServer } from "../../test/support/server";
import { signIn } from "../client";
import { refuseRealDairy } from "./masters";
import { dispatcher, testHauler } from "./people";
import { seedDemo } from "./seed";

test("a database that holds a real dairy is refused", async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  await server.addUser("admin");
  await expect(refuseRealDairy(server.db)).rejects.toThrow(/real dairy/);
});

describe("a seeded database", () => {
  let server;
  const runSeed = () =>
    seedDemo({ db: server.db, now: () => new Date().toISOString() });

  beforeAll(async () => {
    server = await startServer();
    await runSeed();
  }, 180_000);
  afterAll(() => server.stop());

  test("is not refused as a real dairy", async () => {
    await expect(refuseRealDairy(server.db)).resolves.toBeUndefined();
  });

  test("leaves the test hauler off shift", async () => {
    const hauler = await signIn(server.url, testHauler);
    const { body } = await hauler.request("GET", "/sync/snapshot");
    expect(body.shifts.filter((shift) => !shift.endedAt)).toEqual([]);
  });

  test("keeps what was entered when the seed runs again", async () => {
    const office = await signIn(server.url, dispatcher);
    const producer = { producerNo: "99999", name: "New", lat: 44, lng: -90 };
    await office.request("POST", "/producers", producer);
    const expectedProducers = await server.db.select().from(producers);

    await runSeed();

    expect(expectedProducers).toContainEqual(expect.objectContaining(producer));
    expect(await server.db.select().from(producers)).toEqual(expectedProducers);
  });
});
