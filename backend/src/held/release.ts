import { readOperation } from "@milkshed/domain/operations";
import { messageInputSchema } from "@milkshed/domain/records/message";
import { Refusal } from "@milkshed/domain/refusals";
import { and, eq, gt } from "drizzle-orm";
import { among } from "../db/columns";
import { type Queryable, type Transaction, transaction } from "../db/database";
import { type OperationRow, operations } from "../db/schema/operations";
import { storePings } from "../fleet/pings";
import type { Actor, Context } from "../http/context";
import { storeMessage } from "../messages/store";
import { announceHaul, applyOperation } from "../sync/apply";
import { recordChange } from "../sync/history";
import type { Work } from "../sync/work";
import { noteRefusal } from "./hold";

const unreadable = (): Refusal =>
  new Refusal("invalid", {
    message: "This item cannot be read. Dismiss it, and key it in from paper.",
  });

const authorOf = ({ authorId }: OperationRow): Actor => ({
  id: authorId,
  role: "hauler",
});

export async function lockHeld(
  db: Queryable,
  id: string,
): Promise<OperationRow> {
  const [row] = await db
    .select()
    .from(operations)
    .where(eq(operations.id, id))
    .for("update");
  if (row?.state !== "held") throw new Refusal(row ? "not_held" : "not_found");
  return row;
}

async function applyHeld(
  tx: Transaction,
  row: OperationRow,
  now: string,
  release?: Work["release"],
): Promise<void> {
  const operation = readOperation(row);
  if (!operation) throw unreadable();
  await applyOperation(
    { tx, author: authorOf(row), now, receivedAt: row.receivedAt, release },
    operation,
  );
}

async function markApplied(tx: Transaction, id: string): Promise<void> {
  await tx
    .update(operations)
    .set({ state: "applied" })
    .where(eq(operations.id, id));
}

/** Runs what waited on an operation, and what waited on those, in the order that the hauler sent them. */
export async function runWaiting(
  { db, now }: Context,
  parentId: string,
): Promise<void> {
  const tried = [parentId];
  for (let after = 0; ;) {
    const [next] = await db
      .select()
      .from(operations)
      .where(
        and(
          eq(operations.state, "held"),
          among(operations.waitingOn, tried),
          gt(operations.arrival, after),
        ),
      )
      .orderBy(operations.arrival)
      .limit(1);
    if (!next) return;
    after = next.arrival;
    tried.push(next.id);

    try {
      await transaction(db, async (tx) => {
        await applyHeld(tx, await lockHeld(tx, next.id), now());
        await markApplied(tx, next.id);
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === "not_held") continue;
      await transaction(db, (tx) =>
        noteRefusal(tx, next.id, readOperation(next), error),
      );
    }
  }
}

/** Stores a handed-over message or batch of pings. Each is safe to store twice. False for any other kind. */
async function storeLeftover(
  context: Context,
  row: OperationRow,
): Promise<boolean> {
  if (row.kind === "message") {
    const message = messageInputSchema.safeParse(row.body).data;
    if (!message) throw unreadable();
    await storeMessage(context, authorOf(row), message);
    return true;
  }
  if (row.kind !== "pings") return false;
  if (!Array.isArray(row.body)) throw unreadable();
  const { taken, refused } = await storePings(context, row.authorId, row.body);
  if (taken.length + refused.length < row.body.length)
    throw new Refusal("parent_held");
  return true;
}

export async function releaseItem(
  context: Context,
  author: Actor,
  id: string,
  { reason, withoutSample }: { reason: string; withoutSample?: boolean },
): Promise<void> {
  const { db } = context;
  const now = context.now();
  const item = await lockHeld(db, id);
  const stored = await storeLeftover(context, item);

  await transaction(db, async (tx) => {
    await lockHeld(tx, id);
    if (!stored) await applyHeld(tx, item, now, { withoutSample });
    await markApplied(tx, id);
    await recordChange(
      { tx, author, now },
      { subjectId: item.subjectId ?? id, action: "released", reason },
    );
  }).catch(async (error: unknown) => {
    // The list then shows what really stands in the way, such as a vial that was used twice.
    if (error instanceof Refusal && error.code === "sample_used") {
      await transaction(db, (tx) =>
        noteRefusal(tx, id, readOperation(item), error),
      );
      announceHaul(context.publish);
    }
    throw error;
  });

  for (const parentId of new Set([id, item.subjectId ?? id]))
    await runWaiting(context, parentId);
  announceHaul(context.publish, [item.authorId]);
}
