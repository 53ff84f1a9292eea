import {
  getThreadPage,
  markMessagesRead,
  pullMessages,
} from "@milkshed/domain/endpoints/messages";
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { threadInView } from "@/messaging/threadInView";
import { addHistory } from "../../dev/message-history";
import { write } from "../support/messages";
import { clearLink, createPhone, deadLink, noSignal } from "../support/phone";
import { startServer, type TestServer, type TestUser } from "../support/server";

let server: TestServer;
let office: TestUser;
let hauler: TestUser;

beforeAll(async () => {
  server = await startServer();
  office = await server.addUser("dispatcher", "Drew Dispatch");
});
beforeEach(async () => {
  hauler = await server.addUser("hauler");
  threadInView.setState(null, true);
});
afterAll(() => server.stop());

const eventually = (read) => expect.poll(read, { timeout: 20_000 });
const onServer = async () =>
  (
    await office.call(getThreadPage, {
      params: { id: hauler.user.id },
      query: {},
    })
  ).messages;

async function signedInPhone({ socket = false } = {}) {
  const phone = createPhone(server.url, { socket });
  onTestFinished(() => phone.dispose());
  await phone.signIn(hauler.login);
  if (socket)
    await eventually(() => phone.runtime.live.store.getState().connected).toBe(
      true,
    );
  const thread = () => phone.hauler.messenger.store.getState();
  return {
    phone,
    thread,
    lines: () =>
      thread().messages.map(({ body, state }) => `${body}: ${state}`),
    notified: vi.spyOn(phone.hauler.notifications, "show").mockReset(),
  };
}

test("a new phone takes only the newest page, with no notification, and fetches the rest when asked", async () => {
  const history = await addHistory(server.db, office, hauler, 120, {
    readAt: null,
  });
  const { phone, thread, notified } = await signedInPhone();
  await phone.hauler.wipe();
  await phone.sync();
  expect(thread().messages).toHaveLength(50);

  // A receipt from another phone names a message far before this one's page.
  await hauler.call(markMessagesRead, { body: { ids: [history[0].id] } });
  await phone.sync();
  await phone.hauler.messenger.loadEarlier();
  expect(thread().messages).toMatchObject(history.slice(20));
  await phone.hauler.messenger.loadEarlier();
  expect(thread()).toMatchObject({ messages: history, hasEarlier: false });
  expect(notified).not.toHaveBeenCalled();
});

test("a message is announced once, however many ways it arrives and across a restart", async () => {
  const { phone, thread, notified } = await signedInPhone({ socket: true });
  const incoming = vi.fn();
  phone.hauler.messenger.onIncoming(incoming);
  await write(office, hauler, "Go to plant B");
  await eventually(() => notified.mock.calls.length).toBe(1);
  await phone.hauler.messenger.send("Got it");
  await Promise.all([phone.sync(), phone.hauler.messenger.catchUp()]);
  await phone.restart();
  await phone.sync();

  expect(notified.mock.calls).toEqual([["Drew Dispatch", "Go to plant B"]]);
  expect(incoming).toHaveBeenCalledOnce();
  expect(thread().unread).toBe(1);
});

test("with no socket a catch-up notifies, unless the thread is on screen", async () => {
  const { phone, thread, notified } = await signedInPhone();
  await write(office, hauler, "In a pocket");
  await phone.hauler.messenger.catchUp();
  threadInView.setState(hauler.user.id, true);
  await write(office, hauler, "In hand");
  await phone.hauler.messenger.catchUp();

  expect(thread().messages).toHaveLength(2);
  expect(notified.mock.calls).toEqual([["Drew Dispatch", "In a pocket"]]);
});

test("a message too large for a frame still arrives, though its notification fails", async () => {
  const { thread, notified } = await signedInPhone({ socket: true });
  notified.mockRejectedValueOnce(new Error("No channel"));
  const sent = await write(office, hauler, "\u0001".repeat(2000));
  await eventually(() => thread().messages).toMatchObject([sent]);
});

test("a receipt made offline outlives a restart and is sent later", async () => {
  const { id } = await write(office, hauler, "Call me");
  const { phone, thread } = await signedInPhone();
  phone.link = deadLink;
  await phone.hauler.messenger.markRead([id]);
  await phone.restart();
  await phone.sync();
  expect(thread().unread).toBe(0);
  expect(await onServer()).toMatchObject([{ readAt: null }]);

  phone.link = clearLink;
  await phone.hauler.messenger.catchUp();
  expect(await onServer()).toMatchObject([{ readAt: expect.any(String) }]);
  expect(phone.crashes).toEqual([]);
});

test("messages go from sending to sent to read, and a lost reply doubles none", async () => {
  const { phone, lines } = await signedInPhone({ socket: true });
  phone.link = (call, send) =>
    send(call).then(() => Promise.reject(noSignal()));
  await phone.hauler.messenger.send("One");
  await phone.hauler.messenger.send("Two");
  await phone.sync();
  expect(lines().at(-1)).toBe("Two: sending");

  const lengths = new Set<number>();
  phone.hauler.messenger.store.subscribe(({ messages }) =>
    lengths.add(messages.length),
  );
  phone.link = clearLink;
  await phone.sync();
  await eventually(lines).toEqual(["One: sent", "Two: sent"]);
  const [first] = await onServer();
  await office.call(markMessagesRead, { body: { ids: [first.id] } });
  await eventually(lines).toEqual(["One: read", "Two: sent"]);
  expect([...lengths]).toEqual([2]);
});

test("a receipt sent over the socket is stored, and no other hauler hears of it", async () => {
  const bystander = await signedInPhone({ socket: true });
  const overheard = vi.fn();
  bystander.phone.runtime.live.on("message.read", overheard);
  const other = hauler;
  hauler = await server.addUser("hauler");
  const { id } = await write(office, hauler, "Call me");
  const { phone, lines } = await signedInPhone({ socket: true });

  phone.runtime.live.send({ type: "message.read", data: { ids: [id] } });
  await eventually(lines).toEqual(["Call me: read"]);
  await write(office, other, "Later");
  await eventually(bystander.lines).toEqual(["Later: sent"]);
  expect(overheard).not.toHaveBeenCalled();
});

test("a reply that lands after sign-out does not reach the next driver", async () => {
  const next = await server.addUser("hauler");
  const { phone, lines, notified } = await signedInPhone();
  await write(office, hauler, "The gate code is 4417");
  phone.link = async (call, send) => {
    const reply = await send(call);
    if (call.endpoint !== pullMessages) return reply;
    phone.link = clearLink;
    await phone.hauler.wipe();
    await phone.runtime.session.signOut();
    await phone.signIn(next.login);
    return reply;
  };
  await phone.hauler.messenger.catchUp();
  await phone.sync();

  expect(phone.haul().user.id).toBe(next.user.id);
  expect(lines()).toEqual([]);
  expect(notified).not.toHaveBeenCalled();
});
