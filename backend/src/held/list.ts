import type { HeldItem } from "@milkshed/domain/endpoints/held";
import type { HeldKind } from "@milkshed/domain/endpoints/sync";
import { type Operation, readOperation } from "@milkshed/domain/operations";
import { nameOfOperation } from "@milkshed/domain/operation-names";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  notExists,
  type SQL,
  sql,
} from "drizzle-orm";
import { alias, QueryBuilder } from "drizzle-orm/pg-core";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { plants, producers, tanks } from "../db/schema/masters";
import { operations } from "../db/schema/operations";
import { describeCause } from "./causes";
import { ticketEntryOf } from "./hold";

const MOST_LISTED = 1000;

export const revisableKinds: HeldKind[] = [
  "ticket",
  "ticketRevision",
  "delivery",
  "deliveryRevision",
];

const later = alias(operations, "later");

/** The condition on `operations` for the Held list. Of several refused tries at one record, it has the last. */
export const awaitsOffice = and(
  eq(operations.state, "held"),
  notExists(
    new QueryBuilder()
      .select({ id: later.id })
      .from(later)
      .where(
        and(
          eq(later.state, "held"),
          eq(later.authorId, operations.authorId),
          gt(later.arrival, operations.arrival),
          eq(later.subjectId, operations.subjectId),
          inArray(later.kind, revisableKinds),
        ),
      ),
  ),
);

function deliveryEntryOf({ kind, body }: Operation): DeliveryEntry | null {
  if (kind === "delivery") return body;
  return kind === "deliveryRevision" ? body.entry : null;
}

function summaryOf(kind: HeldKind, operation: Operation | null): string {
  if (operation) return nameOfOperation(operation);
  if (kind === "pings") return "Positions";
  return kind === "message" ? "Message" : "Unreadable item";
}

/** The Held list, or the part of it that meets a condition on `operations`. */
export async function readHeld(
  db: Queryable,
  condition?: SQL,
): Promise<HeldItem[]> {
  const origin = alias(operations, "origin");
  const blocker = alias(operations, "blocker");
  // A revision is listed in place of its record's earlier tries, so it waits for what the record waits for.
  const blockerId = sql`case when ${inArray(operations.kind, revisableKinds)}
    then ${origin.waitingOn} else ${operations.waitingOn} end`;
  const rows = await db
    .select({
      ...getTableColumns(operations),
      waitingOn: blocker.id,
      authorName: users.name,
      origin: { kind: origin.kind, body: origin.body },
    })
    .from(operations)
    .innerJoin(users, eq(users.id, operations.authorId))
    .leftJoin(origin, eq(origin.id, operations.subjectId))
    .leftJoin(
      blocker,
      and(eq(blocker.id, blockerId), eq(blocker.state, "held")),
    )
    .where(and(awaitsOffice, condition))
    .orderBy(operations.arrival)
    .limit(MOST_LISTED);
  if (rows.length === 0) return [];

  const items = rows.map((row) => {
    const operation = readOperation(row);
    // A void has no entry of its own, so it shows the record's first.
    const sources = [operation, row.origin && readOperation(row.origin)].filter(
      (source) => source !== null,
    );
    return {
      row,
      operation,
      ticket: sources.map(ticketEntryOf).find(Boolean),
      delivery: sources.map(deliveryEntryOf).find(Boolean),
    };
  });

  const farms = await db
    .select()
    .from(producers)
    .where(
      among(
        producers.id,
        items.flatMap(({ ticket }) => ticket?.producerId ?? []),
      ),
    );
  const farmTanks = await db
    .select()
    .from(tanks)
    .where(
      among(
        tanks.id,
        items.flatMap(({ ticket }) => ticket?.tankId ?? []),
      ),
    );
  const allPlants = await db.select().from(plants);

  return items.map(({ row, operation, ticket, delivery }) => {
    const farm = farms.find(({ id }) => id === ticket?.producerId);
    const tank = farmTanks.find(({ id }) => id === ticket?.tankId);
    const plant = allPlants.find(({ id }) => id === delivery?.plantId);
    const typedReason =
      operation &&
      operation.kind !== "stopEvent" &&
      "reason" in operation.body &&
      operation.body.reason;
    return {
      ...row,
      subjectId: row.subjectId ?? row.id,
      summary: summaryOf(row.kind, operation),
      ...describeCause(row),
      reason: typedReason || null,
      ticket: ticket
        ? {
            ...ticket,
            producerName: farm?.name ?? null,
            producerNo: farm?.producerNo ?? null,
            tankName: tank?.name ?? null,
            stickUnit: tank?.stickUnit ?? "number",
          }
        : null,
      delivery: delivery
        ? { ...delivery, plantName: plant?.name ?? null }
        : null,
    };
  });
}
