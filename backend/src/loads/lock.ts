import type { LoadStatus } from "@milkshed/domain/records/load";
import { eq, sql } from "drizzle-orm";
import { prepared } from "../db/database";
import { loads, shifts } from "../db/schema/hauling";
import { trucks } from "../db/schema/masters";
import { workOn } from "../shifts/operations";
import { missingParent } from "../sync/guards";
import type { Work } from "../sync/work";

export interface LockedLoad {
  id: string;
  haulerId: string;
  routeId: string | null;
  status: LoadStatus;
  totalLbs: number;
  scaleLbs: number;
  capacityLbs: number;
  truck: { active: boolean; capacityLbs: number };
}

/** The greater of what the hauler knew and what the office now says, so that a change refuses nothing. */
export const workingCapacity = sql<number>`greatest(${shifts.capacityLbs}, ${trucks.capacityLbs})`;

const lock = prepared((db) =>
  db
    .select({
      id: loads.id,
      routeId: loads.routeId,
      status: loads.status,
      totalLbs: loads.totalLbs,
      scaleLbs: loads.scaleLbs,
      capacityLbs: workingCapacity,
      shift: {
        id: shifts.id,
        haulerId: shifts.haulerId,
        abandonedAt: shifts.abandonedAt,
      },
      truck: { active: trucks.active, capacityLbs: trucks.capacityLbs },
    })
    .from(loads)
    .innerJoin(shifts, eq(shifts.id, loads.shiftId))
    .innerJoin(trucks, eq(trucks.id, shifts.truckId))
    .where(eq(loads.id, sql.placeholder("id")))
    .for("no key update", { of: loads })
    .prepare("lock_load"),
);

/** Every change to a load, its tickets or its deliveries starts here, so its totals cannot race. */
export async function lockLoad(work: Work, id: string): Promise<LockedLoad> {
  const [found] = await lock(work.tx).execute({ id });
  if (!found) throw await missingParent(work, id);
  const { shift, ...load } = found;
  await workOn(work, shift);
  return {
    ...load,
    haulerId: shift.haulerId,
  };
}
