import {
  type Operation,
  type OperationReply,
  subjectOf,
} from "@milkshed/domain/operations";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import type { ServerError } from "@/services/server";
import type { Sql } from "@/storage/localStore";
import {
  type ItemError,
  type OutboxItem,
  readItems,
  setError,
  setState,
  settle,
} from "@/storage/outbox";
import type { Books, Entries } from "./books";
import { byId, fold, type Step } from "./fold";
import { heldSteps, idOf, isOperation, isRevision } from "./unsettled";
import type { Sendable } from "./views";

/** What each answer from the server does to the books. Each runs inside one transaction. */

/** The server stored it. A stored revision also settles what was held of its record. */
export async function acknowledge(
  tx: Sql,
  { stored, masters }: Books,
  operation: Operation,
  reply: OperationReply,
): Promise<Entries> {
  const fixed = isRevision(operation)
    ? heldSteps(stored).filter(
        (step) => subjectOf(step) === subjectOf(operation),
      )
    : [];
  // The reply was read by the schema of this operation's own kind.
  const steps = [...fixed, { ...operation, reply }].map(
    (step) => ({ ...step, syncState: "synced" }) as Step,
  );
  const ids = steps.map(idOf);
  await settle(tx, ids);
  return {
    stored: {
      ...fold(stored, steps, {
        haulerId: stored.user.id,
        trucks: masters.trucks,
      }),
      held: stored.held.filter(({ id }) => !ids.includes(id)),
    },
  };
}

/** Adds to the snapshot what its next copy will say: that the office holds this item. */
export function holding(
  stored: Snapshot,
  item: Sendable,
  { code, message }: ItemError,
): Entries {
  if (!isOperation(item) || byId(stored.held, idOf(item))) return {};
  const entry = {
    id: idOf(item),
    kind: item.kind,
    body: item.body,
    code,
    message,
  };
  return { stored: { ...stored, held: [...stored.held, entry] } };
}

/** An item leaves the phone only once the office has it. */
export function leaveToOffice(tx: Sql, item: OutboxItem): Promise<void> {
  return item.state === "held"
    ? settle(tx, [idOf(item)])
    : setState(tx, idOf(item), "handing");
}

/** A refused item stops asking for the hauler once they have revised its record. */
export async function leaveSuperseded(
  tx: Sql,
  authorId: string,
): Promise<void> {
  const items = (await readItems(tx, authorId)).filter(isOperation);
  for (const [index, item] of items.entries()) {
    if (item.state !== "held" && item.state !== "refused") continue;
    const revised = items
      .slice(index + 1)
      .some(
        (later) => isRevision(later) && subjectOf(later) === subjectOf(item),
      );
    if (revised) await leaveToOffice(tx, item);
  }
}

export async function refuse(
  tx: Sql,
  { stored }: Books,
  item: Sendable,
  refusal: ServerError,
): Promise<Entries> {
  await setState(tx, idOf(item), refusal.held ? "held" : "refused");
  await setError(tx, [idOf(item)], refusal);
  await leaveSuperseded(tx, stored.user.id);
  return refusal.held ? holding(stored, item, refusal) : {};
}
