import type { Change } from "@milkshed/domain/records/revision";
import { eq, getTableColumns } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { changes } from "../db/schema/operations";
import type { Work } from "./work";

/** The changes made to some tickets, deliveries or loads, oldest first. */
export function readHistory(
  db: Queryable,
  subjectIds: readonly string[],
): Promise<Change[]> {
  return db
    .select({ ...getTableColumns(changes), authorName: users.name })
    .from(changes)
    .innerJoin(users, eq(users.id, changes.authorId))
    .where(among(changes.subjectId, subjectIds))
    .orderBy(changes.id);
}

export async function recordChange(
  { tx, author, now }: Pick<Work, "tx" | "author" | "now">,
  change: Pick<Change, "subjectId" | "action"> &
    Partial<Pick<Change, "reason" | "before" | "after">>,
): Promise<void> {
  await tx.insert(changes).values({
    ...change,
    reason: change.reason || null,
    authorId: author.id,
    at: now,
  });
}
