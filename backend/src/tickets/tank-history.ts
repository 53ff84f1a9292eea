import type { TankHistory } from "@milkshed/domain/records/snapshot";
import { USUAL_PICKUPS } from "@milkshed/domain/usual-weight";
import { type SQL, sql } from "drizzle-orm";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { tanks } from "../db/schema/masters";

/** For a query on `tanks`: the pounds of the tank's last whole pickups `t` that meet the condition. */
export function recentLbs(condition: SQL = sql`true`): SQL<number[]> {
  return sql`array(
    select t.lbs from tickets t
    where t.tank_id = tanks.id and not t.voided and t.end_reading is null and ${condition}
    order by t.picked_at desc limit ${sql.raw(String(USUAL_PICKUPS))})`;
}

/** The recent pickups of every tank on some farms. */
export function readTankHistories(
  db: Queryable,
  producerIds: readonly string[],
): Promise<(TankHistory & { producerId: string; active: boolean })[]> {
  return db
    .select({
      tankId: tanks.id,
      producerId: tanks.producerId,
      active: tanks.active,
      recentLbs: recentLbs(),
      lastPickup: sql<TankHistory["lastPickup"]>`(
        select json_build_object('id', t.id, 'pickedAt', t.picked_at) from tickets t
        where t.tank_id = tanks.id and not t.voided
        order by t.picked_at desc limit 1)`,
    })
    .from(tanks)
    .where(among(tanks.producerId, producerIds));
}
