import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import { Refusal } from "@milkshed/domain/refusals";
import { eq, getTableColumns } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { deliveries } from "../db/schema/hauling";
import { plants } from "../db/schema/masters";
import { operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";
import { readHeld } from "../held/list";
import type { Actor } from "../http/context";
import { found } from "../masters/writing";
import { readListedTickets } from "../review/listed";
import { readNames } from "../review/names";
import { readHistory } from "../sync/history";
import { synced } from "../sync/synced";
import { describeLoads } from "./describe";

export async function readLoadDetail(
  db: Queryable,
  actor: Actor,
  id: string,
): Promise<LoadDetail> {
  const load = found(await describeLoads(db, [id]));
  if (actor.role === "hauler" && load.haulerId !== actor.id)
    throw new Refusal("not_allowed");

  const aboard = await readListedTickets(db, eq(tickets.loadId, id));
  const delivered = await db
    .select({ ...getTableColumns(deliveries), plantName: plants.name })
    .from(deliveries)
    .innerJoin(plants, eq(plants.id, deliveries.plantId))
    .where(eq(deliveries.loadId, id))
    .orderBy(deliveries.arrival);
  const history = await readHistory(
    db,
    [load, ...aboard, ...delivered].map((record) => record.id),
  );

  return {
    ...load,
    tickets: aboard,
    deliveries: delivered.map(synced),
    held: await readHeld(db, eq(operations.loadId, id)),
    history,
    names: await readNames(db, history),
  };
}
