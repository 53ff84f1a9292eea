import { readOperation } from "@milkshed/domain/operations";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import type { OutboxItem } from "@/storage/outbox";
import type { Step } from "./fold";
import type { Sendable } from "./views";

export type UnsettledStep = Step & { refusal: string | null };

export function isOperation<Item extends Sendable>(
  item: Item,
): item is Exclude<Item, { kind: "message" }> {
  return item.kind !== "message";
}

export function isRevision({ kind }: Sendable): boolean {
  return kind === "ticketRevision" || kind === "deliveryRevision";
}

export function idOf({ body }: Sendable): string {
  return body.id;
}

export function heldSteps({ held }: Snapshot): UnsettledStep[] {
  return held.flatMap((entry) => {
    const operation = readOperation(entry);
    return operation
      ? { ...operation, syncState: "error", refusal: entry.message }
      : [];
  });
}

/** What the server's rows do not show yet: what the office holds, then what is only here. */
export function unsettledSteps(
  snapshot: Snapshot,
  items: readonly OutboxItem[],
): UnsettledStep[] {
  const heldIds = new Set(snapshot.held.map(({ id }) => id));
  const queued = items
    .filter(isOperation)
    .filter((item) => !heldIds.has(idOf(item)))
    .map((item): UnsettledStep =>
      item.state === "refused"
        ? { ...item, syncState: "error", refusal: item.lastError }
        : { ...item, syncState: "pending", refusal: null },
    );
  return [...heldSteps(snapshot), ...queued];
}
