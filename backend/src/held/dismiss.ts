import { Refusal } from "@milkshed/domain/refusals";
import { and, eq, inArray, lte, or } from "drizzle-orm";
import { transaction } from "../db/database";
import { operations } from "../db/schema/operations";
import type { Actor, Context } from "../http/context";
import { announceHaul } from "../sync/apply";
import { recordChange } from "../sync/history";
import { revisableKinds } from "./list";
import { lockHeld } from "./release";

export async function dismissItem(
  { db, now, publish }: Context,
  author: Actor,
  id: string,
  reason: string,
): Promise<void> {
  const isHeld = eq(operations.state, "held");
  const haulerId = await transaction(db, async (tx) => {
    const item = await lockHeld(tx, id);
    // Dismissing a load must not take its tickets out of sight with it.
    if (await tx.$count(operations, and(isHeld, eq(operations.waitingOn, id))))
      throw new Refusal("others_waiting");

    const subjectId = item.subjectId ?? id;
    const earlierTries = and(
      eq(operations.subjectId, subjectId),
      inArray(operations.kind, revisableKinds),
      lte(operations.arrival, item.arrival),
    );
    await tx
      .update(operations)
      .set({ state: "dismissed" })
      .where(and(isHeld, or(eq(operations.id, id), earlierTries)));
    await recordChange(
      { tx, author, now: now() },
      { subjectId, action: "dismissed", reason },
    );
    return item.authorId;
  });
  announceHaul(publish, [haulerId]);
}
