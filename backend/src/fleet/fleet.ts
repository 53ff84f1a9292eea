import type {
  FleetFigures,
  FleetHauler,
} from "@milkshed/domain/endpoints/fleet";
import { getUndeliveredLbs } from "@milkshed/domain/loads";
import { dayOf, spanOf } from "@milkshed/domain/time";
import { fleetStatusOf } from "@milkshed/domain/tracking/fleet-status";
import { and, eq, gte, isNull, lt, not, sum } from "drizzle-orm";
import { only, type Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { markers } from "../db/schema/fleet";
import { deliveries, loads, shifts } from "../db/schema/hauling";
import { trucks } from "../db/schema/masters";
import { operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";
import { awaitsOffice } from "../held/list";
import { loadUnderway } from "../loads/underway";
import { readDairy } from "../masters/dairy";
import { awaitsReview, isFlagged } from "../review/filter";
import { positionOf } from "./pings";

const nowhere = { lat: null, lng: null, at: null };

export async function readHaulers(
  db: Queryable,
  now: string,
): Promise<FleetHauler[]> {
  const { id, status, totalLbs, scaleLbs } = loads;
  const rows = await db
    .select({
      shiftId: shifts.id,
      haulerId: shifts.haulerId,
      name: users.name,
      truckCode: trucks.code,
      capacityLbs: shifts.capacityLbs,
      startedAt: shifts.startedAt,
      locationAllowed: shifts.locationAllowed,
      marker: markers.marker,
      load: { id, status, totalLbs, scaleLbs },
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.haulerId))
    .innerJoin(trucks, eq(trucks.id, shifts.truckId))
    .leftJoin(markers, eq(markers.shiftId, shifts.id))
    .leftJoin(loads, loadUnderway)
    .where(and(isNull(shifts.endedAt), isNull(shifts.abandonedAt)))
    .orderBy(users.name, shifts.arrival);

  return rows.map(({ marker, ...row }) => {
    const hauler = { ...row, ...(marker ? positionOf(marker) : nowhere) };
    return { ...hauler, status: fleetStatusOf(hauler, Date.parse(now)) };
  });
}

export async function readFigures(
  db: Queryable,
  now: string,
  haulers: readonly FleetHauler[],
): Promise<FleetFigures> {
  const { timeZone } = await readDairy(db);
  const today = dayOf(now, timeZone);
  const { start, end } = spanOf(today, today, timeZone);
  const { unloadedAt, voided, scaleLbs } = deliveries;

  const [delivered, flaggedTickets, heldItems] = await Promise.all([
    db
      .select({ lbs: sum(scaleLbs) })
      .from(deliveries)
      .where(and(gte(unloadedAt, start), lt(unloadedAt, end), not(voided))),
    db.$count(tickets, and(awaitsReview, isFlagged)),
    db.$count(operations, awaitsOffice),
  ]);

  return {
    onRoadLbs: haulers.reduce(
      (total, { load }) => total + (load ? getUndeliveredLbs(load) : 0),
      0,
    ),
    deliveredTodayLbs: Number(only(delivered).lbs),
    flaggedTickets,
    heldItems,
  };
}
