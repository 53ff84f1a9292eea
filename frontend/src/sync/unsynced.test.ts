import { MINUTE } from "@milkshed/domain/time";
import { expect, test } from "vitest";
import { blocksSignOut, unsyncedOf } from "./unsynced";
import type { QueueState } from "./views";

const item = (kind, body, more = {}) => ({
  kind,
  body,
  queuedAt: 0,
  refused: false,
  ...more,
});
const queue = (items, pings = 0) =>
  ({
    items,
    pings: { count: pings, oldestAt: pings ? 0 : null },
  }) as QueueState;

const load = item("load", { id: "L" });
const ticket = item("ticket", { id: "T", loadId: "L" });

test.each([
  ["1 ticket not synced", 1, [load, ticket]],
  [
    "1 ticket not synced",
    2,
    [ticket, item("ticketRevision", { id: "R", ticketId: "T" })],
  ],
  [
    "2 tickets not synced",
    2,
    [ticket, item("ticket", { id: "U", loadId: "L" })],
  ],
  [
    "2 deliveries not synced",
    2,
    [item("delivery", { id: "D" }), item("delivery", { id: "E" })],
  ],
  ["1 message not synced", 1, [item("message", { id: "M" })]],
  ["1 item not synced", 1, [item("shift", { id: "S" })]],
])("the banner reads %s beside a badge of %i", (label, count, items) => {
  expect(unsyncedOf(queue(items), MINUTE)).toEqual({
    label,
    count,
    urgent: false,
  });
});

test("the banner turns red after 15 minutes, on a refusal, or when the clock has gone far back", () => {
  expect(unsyncedOf(queue([ticket]), 15 * MINUTE).urgent).toBe(false);
  expect(unsyncedOf(queue([ticket]), 15 * MINUTE + 1).urgent).toBe(true);
  expect(unsyncedOf(queue([{ ...ticket, refused: true }]), 0).urgent).toBe(
    true,
  );
  expect(unsyncedOf(queue([ticket]), -60 * MINUTE).urgent).toBe(true);
});

test("pings alarm nobody until they are overdue, but always block sign-out", () => {
  expect(unsyncedOf(queue([], 3), MINUTE)).toEqual({
    label: null,
    count: 0,
    urgent: false,
  });
  expect(unsyncedOf(queue([], 58), 41 * MINUTE)).toEqual({
    label: "58 positions not synced",
    count: 1,
    urgent: true,
  });
  expect(blocksSignOut(queue([], 1))).toBe(true);
  expect(blocksSignOut(queue([]))).toBe(false);
});
