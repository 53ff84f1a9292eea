import type { MessageInput } from "@milkshed/domain/records/message";
import { expect, test } from "vitest";
import { type CallServer, ServerError } from "@/services/server";
import { createOfficeOutbox, type OfficeOutbox } from "./officeOutbox";

const message = (body: string) => ({
  id: `id of ${body}`,
  conversationId: "hauler",
  body,
  sentAt: "2027-01-07T05:00:00Z",
});
const waiting = (outbox: OfficeOutbox) =>
  outbox.store.getState().waiting.map((entry) => entry.message.body);

/** One browser's storage, and a server that is out of reach until told otherwise. */
function setUp() {
  const kept = new Map<string, string>();
  const server = { online: false, received: [] as string[] };
  const storage = {
    getAllKeys: async () => [...kept.keys()].sort(),
    getItem: async (key: string) => kept.get(key) ?? null,
    setItem: async (key: string, text: string) => void kept.set(key, text),
    removeItem: async (key: string) => void kept.delete(key),
  };
  async function call(_endpoint: unknown, { body }: { body: MessageInput }) {
    if (!server.online)
      throw new ServerError(0, { code: "offline", message: "No connection" });
    if (body.body === "Refused")
      throw new ServerError(422, {
        code: "invalid",
        message: "No such hauler.",
      });
    server.received.push(body.body);
    return body;
  }
  const openTab = (userId = "robin") =>
    createOfficeOutbox({
      storage,
      userId,
      call: call as CallServer,
      onStored: () => undefined,
    });
  return { server, openTab };
}

test("messages from two tabs outlive a reload and go once, in the order they were written", async () => {
  const { server, openTab } = setUp();
  const [left, right] = [openTab(), openTab()];
  await left.add(message("One"));
  await right.add(message("Two"));
  await left.add(message("Three"));
  await Promise.all([left.flush(), right.flush()]);

  const reloaded = openTab();
  await reloaded.flush();
  expect(waiting(reloaded)).toEqual(["One", "Two", "Three"]);
  server.online = true;
  await Promise.all([reloaded.flush(), reloaded.flush()]);
  expect(server.received).toEqual(["One", "Two", "Three"]);
  expect(waiting(reloaded)).toEqual([]);
});

test("a refused message stays with its reason and holds back no other", async () => {
  const { server, openTab } = setUp();
  const outbox = openTab();
  await outbox.add(message("Refused"));
  await outbox.add(message("Next"));
  server.online = true;
  await outbox.flush();
  expect(server.received).toEqual(["Next"]);
  expect(outbox.store.getState().waiting).toMatchObject([
    { message: { body: "Refused" }, refusal: "No such hauler." },
  ]);
});

test("the next user of the browser neither sees nor sends the last one's messages", async () => {
  const { server, openTab } = setUp();
  const first = openTab("robin");
  await first.add(message("From Robin"));
  await first.flush();
  server.online = true;
  const next = openTab("avery");
  await next.flush();
  expect([waiting(next), server.received]).toEqual([[], []]);
});
