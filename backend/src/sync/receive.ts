import type { Operation, OperationReply } from "@milkshed/domain/operations";
import { Refusal } from "@milkshed/domain/refusals";
import { sql } from "drizzle-orm";
import { prepared, transaction } from "../db/database";
import { operations } from "../db/schema/operations";
import { hold } from "../held/hold";
import { runWaiting } from "../held/release";
import type { Actor, Context } from "../http/context";
import { announceHaul, applyOperation } from "./apply";
import { answerAgain } from "./known";
import type { Applied } from "./work";

const given = sql.placeholder;

// A second copy of an operation waits here until the first commits, and then inserts nothing.
const claim = prepared((db) =>
  db
    .insert(operations)
    .values({
      id: given("id"),
      kind: given("kind"),
      authorId: given("authorId"),
      body: given("body"),
      receivedAt: given("now"),
    })
    .onConflictDoNothing()
    .prepare("claim_operation"),
);

/** Null when the operation has come before. */
async function applyOrHold(
  context: Context,
  author: Actor,
  operation: Operation,
): Promise<Applied | null> {
  const now = context.now();
  try {
    return await transaction(context.db, async (tx) => {
      const claimed = await claim(tx).execute({
        ...operation,
        id: operation.body.id,
        authorId: author.id,
        now,
      });
      return claimed.rowCount
        ? applyOperation({ tx, author, now, receivedAt: now }, operation)
        : null;
    });
  } catch (error) {
    // The office sees its own refusal in the form. A hauler's milk is on the truck all the same.
    if (
      !(error instanceof Refusal) ||
      error.status !== 422 ||
      author.role !== "hauler"
    )
      throw error;
    const isNew = await hold(
      context,
      { ...operation, id: operation.body.id, authorId: author.id },
      error,
    );
    if (isNew) throw new Refusal(error.code, { ...error.toBody(), held: true });
    return null;
  }
}

/** Takes one operation exactly once, however often it is sent. */
export async function receive(
  context: Context,
  author: Actor,
  operation: Operation,
): Promise<OperationReply> {
  const applied = await applyOrHold(context, author, operation);
  if (!applied) {
    const answer = await answerAgain(
      context.db,
      author,
      operation.kind,
      operation.body.id,
    );
    if (!answer) throw new Error("A claimed operation is missing.");
    return answer;
  }

  if (operation.kind === "deliveryRevision")
    await runWaiting(context, operation.body.deliveryId);
  announceHaul(
    context.publish,
    applied.haulerId === author.id ? [] : [applied.haulerId],
  );
  if (applied.news) context.publish({ office: true }, applied.news);
  return applied.reply;
}
