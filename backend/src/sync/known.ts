import { type OperationReply } from "@milkshed/domain/operations";
import { Refusal } from "@milkshed/domain/refusals";
import { eq } from "drizzle-orm";
import { only, type Queryable } from "../db/database";
import { deliveries, loads, shifts } from "../db/schema/hauling";
import { type OperationRow, operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";
import type { Actor } from "../http/context";
import { synced } from "./synced";

async function storedRecord(
  db: Queryable,
  { id, kind, body }: OperationRow,
): Promise<OperationReply> {
  switch (kind) {
    case "shift":
      return only(await db.select().from(shifts).where(eq(shifts.id, id)));
    case "load":
      return only(await db.select().from(loads).where(eq(loads.id, id)));
    case "ticket":
      return synced(
        only(await db.select().from(tickets).where(eq(tickets.id, id))),
      );
    case "delivery":
      return synced(
        only(await db.select().from(deliveries).where(eq(deliveries.id, id))),
      );
    default:
      return body as OperationReply;
  }
}

/** The answer to an operation that has come before: its stored record, or its refusal again. Null for a new id. */
export async function answerAgain(
  db: Queryable,
  actor: Actor,
  kind: string,
  id: string,
): Promise<OperationReply | null> {
  const [known] = await db
    .select()
    .from(operations)
    .where(eq(operations.id, id));
  if (!known) return null;
  if (known.authorId !== actor.id) throw new Refusal("not_allowed");
  if (known.kind !== kind) throw new Refusal("already_taken", { field: "id" });
  if (known.state === "applied") return storedRecord(db, known);
  throw new Refusal(known.code ?? "invalid", {
    message: known.message ?? undefined,
    held: true,
  });
}
