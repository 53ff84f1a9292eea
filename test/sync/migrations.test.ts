import { expect, onTestFinished, test } from "vitest";
import { migrations, openStore } from "@/storage/migrations";
import { enqueue, readItems } from "@/storage/outbox";
import { openSqlite } from "../support/sqlite";

const message = {
  id: "m",
  conversationId: "dana",
  body: "Running late",
  sentAt: "2027-01-07T05:00:00Z",
};
const upgrade = "ALTER TABLE outbox ADD COLUMN tries INTEGER";

async function databaseWithUnsentItem() {
  const database = openSqlite();
  onTestFinished(database.close);
  await enqueue(
    await openStore(database),
    "dana",
    [{ kind: "message", body: message }],
    0,
  );
  return database;
}

test("an upgrade keeps the queue, and runs once", async () => {
  const database = await databaseWithUnsentItem();
  await openStore(database, [...migrations, upgrade]);
  const store = await openStore(database, [...migrations, upgrade]);
  expect(await readItems(store, "dana")).toMatchObject([{ body: message }]);
});

test("an upgrade that fails halfway leaves nothing behind, and can be run again", async () => {
  const database = await databaseWithUnsentItem();
  await expect(
    openStore(database, [...migrations, `${upgrade}; DROP TABLE nowhere`]),
  ).rejects.toThrow();
  const store = await openStore(database, [...migrations, upgrade]);
  expect(await readItems(store, "dana")).toHaveLength(1);
});

test("an older app leaves a newer database alone", async () => {
  const database = await databaseWithUnsentItem();
  await openStore(database, [...migrations, upgrade]);
  await expect(openStore(database)).rejects.toThrow(/Update the app/);
  expect(await readItems(database, "dana")).toHaveLength(1);
});
