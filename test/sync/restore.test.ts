import { randomUUID } from "node:crypto";
import { sendMessage } from "@milkshed/domain/endpoints/messages";
import { SENT_LOG_SIZE } from "@milkshed/domain/endpoints/recovery";
import { expect, onTestFinished, test } from "vitest";
import { openStore } from "@/storage/migrations";
import { enqueue, settle } from "@/storage/outbox";
import { backUpDatabase } from "../support/backup";
import { now } from "../support/dairy";
import { clearLink, deadLink } from "../support/phone";
import { openSqlite } from "../support/sqlite";
import { startSyncTests } from "./harness";

const { server, dairy, farms, onShift } = await startSyncTests();
const [alder, birch] = farms;

test("a phone resends the load, ticket and correction that a restore lost", async () => {
  const { phone, work, queued, onServer } = await onShift();
  const backup = await backUpDatabase(server.databaseUrl);
  const ticketId = await work.pickUp(alder, 10);
  await work.correct(ticketId, { reading: 12 });
  await phone.sync();

  await backup.restore();
  expect((await onServer()).tickets).toEqual([]);
  await phone.sync();

  expect(await onServer()).toMatchObject({
    loads: [{ totalLbs: 1200 }],
    tickets: [{ id: ticketId, lbs: 1200 }],
  });
  expect(queued()).toEqual([]);
});

test("a pending ticket is sent after the lost load that it depends on", async () => {
  const { phone, work, queued, onServer } = await onShift();
  const backup = await backUpDatabase(server.databaseUrl);
  await work.pickUp(alder, 10);
  await phone.sync();
  phone.link = deadLink;
  await work.pickUp(birch, 20);

  await backup.restore();
  phone.link = clearLink;
  await phone.sync();

  expect((await onServer()).loads).toMatchObject([{ totalLbs: 3000 }]);
  expect(queued()).toEqual([]);
});

test("a held ticket that a restore lost is held again, with no notice of a dismissal", async () => {
  const { phone, work, held } = await onShift();
  await work.pickUp(alder, 10, { sampleBarcode: "RESTORED-1" });
  await phone.sync();
  const backup = await backUpDatabase(server.databaseUrl);
  const id = await work.pickUp(birch, 20, { sampleBarcode: "RESTORED-1" });
  await phone.sync();

  await backup.restore();
  await phone.sync();

  expect(await held()).toMatchObject([{ id, code: "sample_used" }]);
  expect(phone.haul().notices).toEqual([]);
});

test("a message sent after a restore arrives, at the end of the thread", async () => {
  const { hauler, phone } = await onShift();
  const conversationId = hauler.user.id;
  const sendToHauler = (body: string) =>
    dairy.dispatcher.call(sendMessage, {
      body: { id: randomUUID(), conversationId, body, sentAt: now() },
    });
  const backup = await backUpDatabase(server.databaseUrl);
  await sendToHauler("First");
  await sendToHauler("Second");
  await phone.sync();

  await backup.restore();
  await sendToHauler("Third");
  await phone.sync();

  const { messages } = phone.hauler.messenger.store.getState();
  expect(messages.map(({ body }) => body)).toEqual([
    "First",
    "Second",
    "Third",
  ]);
});

test("a sync with nothing lost makes no reconcile request", async () => {
  const { phone, work } = await onShift();
  const paths: string[] = [];
  phone.link = (call, send) => {
    paths.push(call.endpoint.path);
    return send(call);
  };
  await work.pickUp(alder, 10);
  await work.deliver(dairy.plant, 1000);
  await work.close();
  await work.endShift();
  await phone.sync();

  expect(paths).toContain("/sync/snapshot");
  expect(paths).not.toContain("/sync/reconcile");
});

test("deleting local data empties the sent log", async () => {
  const { phone } = await onShift();
  expect(await phone.database.query("SELECT id FROM sent_log")).not.toEqual([]);
  await phone.hauler.wipe();
  expect(await phone.database.query("SELECT id FROM sent_log")).toEqual([]);
});

test("the sent log keeps only the newest operations", async () => {
  const database = openSqlite();
  onTestFinished(database.close);
  const store = await openStore(database);
  const ids = Array.from({ length: SENT_LOG_SIZE + 5 }, () => randomUUID());
  const operations = ids.map((id) => ({ kind: "ticket", body: { id } }));

  await enqueue(store, "hauler", operations as never, 0);
  await settle(store, ids);

  expect(await store.query("SELECT id FROM sent_log ORDER BY seq")).toEqual(
    ids.slice(5).map((id) => ({ id })),
  );
});
