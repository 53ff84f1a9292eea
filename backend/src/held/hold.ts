import { codeKey } from "@milkshed/domain/barcodes";
import {
  type Operation,
  readOperation,
  subjectOf,
} from "@milkshed/domain/operations";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import type { Refusal } from "@milkshed/domain/refusals";
import { eq } from "drizzle-orm";
import { type Queryable, type Transaction, transaction } from "../db/database";
import { type OperationRow, operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";
import type { Context } from "../http/context";
import { announceHaul } from "../sync/apply";
import { HeldBack } from "../sync/guards";
import { addFlag } from "../tickets/add-flag";

export function ticketEntryOf({ kind, body }: Operation): TicketEntry | null {
  if (kind === "ticket") return body;
  return kind === "ticketRevision" ? body.entry : null;
}

async function loadOf(
  db: Queryable,
  operation: Operation,
): Promise<string | null> {
  const { kind, body } = operation;
  if (kind === "load") return body.id;
  if ("loadId" in body) return body.loadId;
  if (!("baseVersion" in body)) return null;
  const [origin] = await db
    .select()
    .from(operations)
    .where(eq(operations.id, subjectOf(operation)));
  const first = origin && readOperation(origin)?.body;
  return first && "loadId" in first ? first.loadId : null;
}

/** Writes why an operation is held. A vial used twice also casts doubt on the ticket that used it first. */
export async function noteRefusal(
  tx: Transaction,
  id: string,
  operation: Operation | null,
  refusal: Refusal,
): Promise<void> {
  const { code, message } = refusal;
  const waitingOn = refusal instanceof HeldBack ? refusal.waitingOn : null;
  await tx
    .update(operations)
    .set({ code, message, waitingOn })
    .where(eq(operations.id, id));

  const sample =
    code === "sample_used" &&
    operation &&
    ticketEntryOf(operation)?.sampleBarcode;
  if (sample)
    await addFlag(tx, "sample_clash", eq(tickets.sampleKey, codeKey(sample)));
}

type Item = Pick<OperationRow, "id" | "kind" | "body" | "authorId"> & {
  handedBy?: string;
};

/** Keeps a refused operation for the office. False if the server already has it. */
export async function hold(
  { db, now, publish }: Context,
  item: Item,
  refusal: Refusal,
): Promise<boolean> {
  const operation = readOperation(item);
  const place = operation && {
    body: operation.body,
    subjectId: subjectOf(operation),
    loadId: await loadOf(db, operation),
  };

  const isNew = await transaction(db, async (tx) => {
    const { rowCount } = await tx
      .insert(operations)
      .values({
        ...item,
        body: item.body ?? {},
        ...place,
        state: "held",
        receivedAt: now(),
      })
      .onConflictDoNothing();
    if (rowCount) await noteRefusal(tx, item.id, operation, refusal);
    return rowCount === 1;
  });
  if (isNew) announceHaul(publish);
  return isNew;
}
