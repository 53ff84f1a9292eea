import { plural } from "@milkshed/domain/format";
import { subjectOf } from "@milkshed/domain/operations";
import { MINUTE } from "@milkshed/domain/time";
import { isOutage, waiting } from "./failures";
import { isOperation } from "./unsettled";
import type { QueueItem, QueueState } from "./views";

const OVERDUE_AFTER = 15 * MINUTE;

export interface Unsynced {
  /** The badge's number. Pings count as one, and only once they are overdue. */
  count: number;
  /** Such as "1 ticket not synced". Null when there is nothing to tell. */
  label: string | null;
  /** True after 15 minutes, or on any refusal. */
  urgent: boolean;
}

/** A clock set back must not hide an old item, so time counts in either direction. */
export function isOverdue(queuedAt: number | null, now: number): boolean {
  return queuedAt !== null && Math.abs(now - queuedAt) > OVERDUE_AFTER;
}

/** Whether the server was reached, and failed on this very item. */
export function failsAlone({ errorCode }: QueueItem): boolean {
  return (
    !!errorCode &&
    !isOutage(errorCode) &&
    ![waiting.code, "bad_reply"].includes(errorCode)
  );
}

/** The items as a hauler thinks of them: a load that opened with a ticket is part of that ticket. */
export function listedItems(items: readonly QueueItem[]): QueueItem[] {
  const ticketedIds = new Set(
    items.flatMap(({ kind, body }) => (kind === "ticket" ? body.loadId : [])),
  );
  return items.filter(
    (item) => !ticketedIds.has(item.body.id) || failsAlone(item),
  );
}

/** Sign-out and the deletion of local data wait for every item, pings too. */
export function blocksSignOut({ items, pings }: QueueState): boolean {
  return items.length + pings.count > 0;
}

function nameItems(items: readonly QueueItem[]): string {
  const operations = items.filter(isOperation);
  const records = (...kinds: QueueItem["kind"][]): number =>
    new Set(
      operations.filter(({ kind }) => kinds.includes(kind)).map(subjectOf),
    ).size;

  const tickets = records("ticket", "ticketRevision");
  if (tickets > 0) return plural(tickets, "ticket");
  const deliveries = records("delivery", "deliveryRevision");
  if (deliveries > 0) return plural(deliveries, "delivery", "deliveries");
  return plural(items.length, operations.length > 0 ? "item" : "message");
}

export function unsyncedOf(
  { items, pings }: QueueState,
  now: number,
): Unsynced {
  const listed = listedItems(items);
  const pingsOverdue = isOverdue(pings.oldestAt, now);
  const count = listed.length + Number(pingsOverdue);
  const name =
    listed.length > 0 ? nameItems(listed) : plural(pings.count, "position");
  return {
    count,
    label: count > 0 ? `${name} not synced` : null,
    urgent:
      pingsOverdue ||
      items.some(
        ({ refused, queuedAt }) => refused || isOverdue(queuedAt, now),
      ),
  };
}
