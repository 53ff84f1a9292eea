import { randomUUID } from "node:crypto";
import { nextStamp } from "@milkshed/backend/db/counters";
import { transaction } from "@milkshed/backend/db/database";
import { messages } from "@milkshed/backend/db/schema/messages";
import {
  countUnreadMessages,
  getThreadPage,
  listConversations,
  markMessagesRead,
  pullMessages,
  sendBroadcast,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from "vitest";
import { now, setUpDairy, type TestDairy } from "../support/dairy";
import { addHistory } from "../../dev/message-history";
import { messageTo, write } from "../support/messages";
import { startServer, type TestServer, type TestUser } from "../support/server";

let server: TestServer;
let dairy: TestDairy;
let office: TestUser;
let hauler: TestUser;
let stranger: TestUser;

beforeAll(async () => {
  server = await startServer();
  dairy = await setUpDairy(server);
  ({ dispatcher: office, hauler: stranger } = dairy);
});
beforeEach(async () => {
  hauler = await server.addUser("hauler", "Noor Novak");
});
afterAll(() => server.stop());

const bodies = (page) => page.messages.map(({ body }) => body);
const feed = (reader, since?) =>
  reader.call(pullMessages, { query: { since } });
const read = (reader, list) =>
  reader.call(markMessagesRead, { body: { ids: list.map(({ id }) => id) } });
const thread = (reader, of = hauler, before?) =>
  reader.call(getThreadPage, { params: { id: of.user.id }, query: { before } });

describe("sending", () => {
  test("a message sent ten times at once is stored once", async () => {
    const body = messageTo(hauler, "<b>O'Brien</b> =1+1 🥛");
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => hauler.call(sendMessage, { body })),
    );
    expect(replies[0]).toMatchObject({
      ...body,
      senderId: hauler.user.id,
      senderName: "Noor Novak",
      readAt: null,
    });
    expect(replies).toEqual(Array(10).fill(replies[0]));
    expect((await thread(office)).messages).toEqual([replies[0]]);
  });

  test("a known id gives its sender the stored message before any validation, and anyone else 403", async () => {
    const stored = await write(hauler, hauler, "First words");
    for (const again of [
      { ...stored, body: "Other words" },
      { id: stored.id },
    ]) {
      expect(await hauler.request("POST", "/sync/messages", again)).toEqual({
        status: 200,
        body: stored,
      });
      expect(
        (await office.request("POST", "/sync/messages", again)).status,
      ).toBe(403);
      expect(
        (await stranger.request("POST", "/sync/messages", again)).status,
      ).toBe(403);
    }
  });

  test("a hauler can neither write to nor read another's thread", async () => {
    await write(office, hauler, "Only for Noor");
    await expect(write(stranger, hauler, "Hello")).rejects.toMatchObject({
      status: 403,
    });
    await expect(thread(stranger)).rejects.toMatchObject({ status: 403 });
    expect(bodies(await feed(stranger))).not.toContain("Only for Noor");
  });

  test("the sender and the reading time cannot be claimed", async () => {
    const body = {
      ...messageTo(hauler, "Hello"),
      senderId: office.user.id,
      readAt: now(),
    };
    expect(await hauler.call(sendMessage, { body })).toMatchObject({
      senderId: hauler.user.id,
      readAt: null,
    });
  });

  test("a blank or overlong message, or one to someone who is no hauler, is refused", async () => {
    await expect(write(office, hauler, " \0 ")).rejects.toMatchObject({
      status: 422,
    });
    await expect(write(office, hauler, "x".repeat(2001))).rejects.toMatchObject(
      { status: 422 },
    );
    await expect(write(office, dairy.admin, "Hello")).rejects.toMatchObject({
      status: 422,
    });
  });

  test("a thread is in the order of arrival, whatever the devices' clocks say", async () => {
    await write(office, hauler, "Question");
    await hauler.call(sendMessage, {
      body: { ...messageTo(hauler, "Answer"), sentAt: "2001-01-01T00:00:00Z" },
    });
    expect(bodies(await thread(hauler))).toEqual(["Question", "Answer"]);
  });
});

describe("reading", () => {
  test("only the other side can read a message, and the first reading stands", async () => {
    const [down, up] = [
      await write(office, hauler, "Down"),
      await write(hauler, hauler, "Up"),
    ];
    await read(dairy.admin, [down]);
    await read(hauler, [up]);
    await read(stranger, [down, up]);
    expect((await thread(office)).messages).toEqual([down, up]);

    await read(hauler, [down]);
    await read(office, [up]);
    const first = (await thread(office)).messages;
    expect(first.map(({ readAt }) => readAt)).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
    await read(dairy.admin, [up]);
    expect((await thread(office)).messages).toEqual(first);
  });

  test("the inbox leads with the latest thread and counts what the office has not read", async () => {
    const before = (await office.call(countUnreadMessages, {})).unread;
    const silent = await server.addUser("hauler", "Quinn Quiet");
    const seen = await write(hauler, hauler, "One");
    await write(hauler, hauler, "Two");
    const last = await write(office, hauler, "Three");
    await read(office, [seen]);

    const { conversations } = await office.call(listConversations, {});
    expect(conversations[0]).toEqual({
      id: hauler.user.id,
      name: "Noor Novak",
      active: true,
      onShift: false,
      unread: 1,
      last,
    });
    expect(conversations.find(({ id }) => id === silent.user.id)).toMatchObject(
      { unread: 0, last: null },
    );
    expect(conversations.map(({ id }) => id)).not.toContain(office.user.id);
    expect(await office.call(countUnreadMessages, {})).toEqual({
      unread: before + 1,
    });
  });

  test("a page says when something unread lies before it", async () => {
    const missed = await write(hauler, hauler, "Missed");
    await addHistory(server.db, office, hauler, 50);
    expect((await thread(office)).unreadEarlier).toBe(true);
    await read(office, [missed]);
    expect((await thread(office)).unreadEarlier).toBe(false);
  });

  test("a long thread opens at its newest page, and earlier pages lead back to its start", async () => {
    const history = await addHistory(server.db, office, hauler, 120);
    let page = await thread(hauler);
    const found = bodies(page);
    expect(found).toHaveLength(50);
    expect((await feed(hauler, page.cursor)).messages).toEqual([]);
    while (page.hasEarlier) {
      page = await thread(hauler, hauler, page.messages[0].position);
      found.unshift(...bodies(page));
    }
    expect(found).toEqual(history.map(({ body }) => body));
  });
});

describe("the feed", () => {
  test("pages miss no receipt, even where a page ends inside one batch of them", async () => {
    const old = await addHistory(server.db, office, hauler, 100, {
      readAt: null,
    });
    const { cursor } = await feed(hauler);
    await addHistory(server.db, office, hauler, 150);
    await read(hauler, old);

    const first = await feed(hauler, cursor);
    const second = await feed(hauler, first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    const changed = [...first.messages, ...second.messages];
    expect(new Set(changed.map(({ id }) => id)).size).toBe(250);
    expect(changed.filter(({ readAt }) => readAt)).toHaveLength(250);
    expect(await feed(hauler, second.cursor)).toEqual({
      messages: [],
      cursor: second.cursor,
      more: false,
    });
  });

  test("a message that commits late is not passed over by a later one", async () => {
    const { later, during } = await transaction(server.db, async (tx) => {
      const stamp = await nextStamp(tx, "messages");
      await tx.insert(messages).values({
        ...messageTo(hauler, "Slow"),
        senderId: office.user.id,
        receivedAt: now(),
        position: stamp,
        stamp,
      });
      const later = write(office, hauler, "Quick");
      const waiters =
        "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
      await expect
        .poll(async () => (await server.db.$client.query(waiters)).rowCount, {
          timeout: 20_000,
        })
        .toBe(1);
      return { later, during: await feed(hauler) };
    });
    await later;
    expect(bodies(await feed(hauler, during.cursor))).toEqual([
      "Slow",
      "Quick",
    ]);
  });

  test.each(["nonsense", "1_2", `1e99_${randomUUID()}`])(
    "a made-up cursor is refused (%#)",
    async (since) => {
      await expect(feed(hauler, since)).rejects.toMatchObject({ status: 422 });
    },
  );
});

test("a broadcast reaches each hauler on shift once, and nobody who starts later", async () => {
  const body = { id: randomUUID(), body: "Ice on County K", sentAt: now() };
  const send = () => office.call(sendBroadcast, { body });
  await expect(send()).rejects.toMatchObject({ code: "nobody_on_shift" });

  await dairy.startLoad({ by: hauler });
  expect(await Promise.all([send(), send()])).toEqual([
    { recipients: 1 },
    { recipients: 1 },
  ]);
  await dairy.startLoad({ by: stranger, truckId: (await dairy.addTruck()).id });
  expect(await send()).toEqual({ recipients: 1 });

  expect((await thread(hauler)).messages).toMatchObject([
    { body: body.body, senderName: "Drew Dispatch" },
  ]);
  expect(bodies(await thread(stranger, stranger))).toEqual([]);
  await expect(dairy.admin.call(sendBroadcast, { body })).rejects.toMatchObject(
    { status: 403 },
  );
});
