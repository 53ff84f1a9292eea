import { reconcileOperations } from "@milkshed/domain/endpoints/recovery";
import { among } from "../db/columns";
import { operations } from "../db/schema/operations";
import type { Context } from "../http/context";

export function serveRecovery({ serve, db }: Context): void {
  serve(reconcileOperations, async ({ body: { ids } }) => {
    const rows = await db
      .select({ id: operations.id })
      .from(operations)
      .where(among(operations.id, ids));
    const storedIds = new Set(rows.map(({ id }) => id));
    return { missingIds: ids.filter((id) => !storedIds.has(id)) };
  });
}
