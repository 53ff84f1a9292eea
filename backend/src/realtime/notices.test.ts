import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { toPayloads } from "./notices";

const office = { office: true };
const changed = (to, ...topics) => ({
  to,
  frame: { type: "changed", data: { topics } },
});
const moved = (shiftId, lat) => ({
  to: office,
  frame: { type: "location.update", data: { shiftId, lat, lng: -90, at: "" } },
});

function sent(notices) {
  const payloads = toPayloads(notices);
  for (const payload of payloads)
    expect(Buffer.byteLength(payload)).toBeLessThan(8000);
  return payloads.map((payload) => JSON.parse(payload));
}

test("nudges to one audience merge, and only a shift's newest position is sent", () => {
  const hauler = { userIds: ["h"] };
  expect(
    sent([
      changed(office, "loads"),
      moved("a", 1),
      changed(hauler, "routes"),
      changed(office, "loads", "fleet"),
      moved("a", 2),
    ]),
  ).toEqual([
    [
      changed(office, "loads", "fleet"),
      moved("a", 2),
      changed(hauler, "routes"),
    ],
  ]);
});

test("a whole fleet's positions are packed in order into a few payloads", () => {
  const notices = Array.from({ length: 1000 }, (_, n) =>
    moved(randomUUID(), n),
  );
  const payloads = sent(notices);
  expect(payloads.flat()).toEqual(notices);
  expect(payloads.length).toBeLessThan(25);
});

test("a frame too large to send becomes a nudge to the same audience", () => {
  const frame = { type: "message.new", data: { body: "\u0001".repeat(2000) } };
  expect(sent([{ to: office, frame }])).toEqual([
    [changed(office, "messages")],
  ]);
});

test("a frame for a thousand users reaches each of them once", () => {
  const userIds = Array.from({ length: 1000 }, () => randomUUID());
  const notices = sent([changed({ office: true, userIds }, "routes")]).flat();
  expect(notices.flatMap(({ to }) => to.userIds)).toEqual(userIds);
  expect(notices.filter(({ to }) => to.office)).toHaveLength(1);
});
