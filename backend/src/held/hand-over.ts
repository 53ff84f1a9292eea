import type { ParsedOf } from "@milkshed/domain/endpoints/endpoint";
import type { handOver } from "@milkshed/domain/endpoints/sync";
import { parentOf, readOperation } from "@milkshed/domain/operations";
import { Refusal } from "@milkshed/domain/refusals";
import { and, eq } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import { messages } from "../db/schema/messages";
import { operations } from "../db/schema/operations";
import type { Actor, Context } from "../http/context";
import { HeldBack, unknownMaster } from "../sync/guards";
import { hold } from "./hold";

/** Holds an item on another's word, so nothing of it is applied until the office releases it. */
export async function takeOver(
  context: Context,
  actor: Actor,
  item: ParsedOf<typeof handOver>["body"],
): Promise<void> {
  const { db } = context;
  if (!(await db.$count(users, eq(users.id, item.authorId))))
    throw unknownMaster("hauler", "authorId");
  if (
    item.kind === "message" &&
    (await db.$count(messages, eq(messages.id, item.id)))
  )
    return;

  const operation = readOperation(item);
  if (operation && operation.body.id !== item.id)
    throw new Refusal("invalid", { field: "id" });

  const parentId = operation && parentOf(operation);
  const waits =
    parentId &&
    (await db.$count(
      operations,
      and(eq(operations.id, parentId), eq(operations.state, "held")),
    ));
  await hold(
    context,
    { ...item, handedBy: actor.id },
    waits ? new HeldBack(parentId) : new Refusal("handed_over"),
  );
}
