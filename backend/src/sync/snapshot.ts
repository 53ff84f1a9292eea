import { isOperationKind } from "@milkshed/domain/operations";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import { dayOf, plusDays } from "@milkshed/domain/time";
import { and, between, desc, eq, isNull, or, sql } from "drizzle-orm";
import { among } from "../db/columns";
import { only, type Transaction } from "../db/database";
import { users } from "../db/schema/accounts";
import { deliveries, loads, shifts } from "../db/schema/hauling";
import { routes, trucks } from "../db/schema/masters";
import { operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";
import { readDairy } from "../masters/dairy";
import { readProgress } from "../routes/progress";
import { readTankHistories } from "../tickets/tank-history";
import { synced } from "./synced";

const RECENT_SHIFTS = 3;
const DAYS_AHEAD = 7;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** The hauler's open and latest shifts, and any older load that still needs them. */
async function readHaul(
  tx: Transaction,
  haulerId: string,
  heldLoadIds: string[],
): Promise<Pick<Snapshot, "shifts" | "loads" | "tickets" | "deliveries">> {
  const own = eq(shifts.haulerId, haulerId);
  const latest = tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(own)
    .orderBy(desc(shifts.arrival))
    .limit(RECENT_SHIFTS);
  const recent = await tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(own, isNull(shifts.endedAt)))
    .union(latest);
  const returned = await tx
    .select({ id: loads.id })
    .from(tickets)
    .innerJoin(loads, eq(loads.id, tickets.loadId))
    .innerJoin(shifts, eq(shifts.id, loads.shiftId))
    .where(and(own, eq(tickets.reviewState, "rejected")));

  const ownLoads = await tx
    .select({ load: loads })
    .from(loads)
    .innerJoin(shifts, eq(shifts.id, loads.shiftId))
    .where(
      and(
        own,
        or(
          among(loads.shiftId, idsOf(recent)),
          among(loads.id, [...idsOf(returned), ...heldLoadIds]),
        ),
      ),
    )
    .orderBy(loads.arrival)
    .then((rows) => rows.map(({ load }) => load));
  const shiftIds = [
    ...idsOf(recent),
    ...ownLoads.map(({ shiftId }) => shiftId),
  ];
  const loadIds = idsOf(ownLoads);

  return {
    loads: ownLoads,
    shifts: await tx
      .select()
      .from(shifts)
      .where(among(shifts.id, shiftIds))
      .orderBy(shifts.arrival),
    tickets: (
      await tx
        .select()
        .from(tickets)
        .where(among(tickets.loadId, loadIds))
        .orderBy(tickets.arrival)
    ).map(synced),
    deliveries: (
      await tx
        .select()
        .from(deliveries)
        .where(among(deliveries.loadId, loadIds))
        .orderBy(deliveries.arrival)
    ).map(synced),
  };
}

async function readOdometers(tx: Transaction): Promise<Snapshot["odometers"]> {
  const last = tx
    .select({
      reading: sql<number>`coalesce(${shifts.endOdo}, ${shifts.startOdo})`.as(
        "reading",
      ),
    })
    .from(shifts)
    .where(eq(shifts.truckId, trucks.id))
    .orderBy(desc(shifts.arrival))
    .limit(1)
    .as("last");
  const rows = await tx
    .select({ id: trucks.id, reading: last.reading })
    .from(trucks)
    .crossJoinLateral(last)
    .where(eq(trucks.active, true));
  return Object.fromEntries(rows.map(({ id, reading }) => [id, reading]));
}

export async function readSnapshot(
  tx: Transaction,
  haulerId: string,
  now: string,
): Promise<Snapshot> {
  const dairy = await readDairy(tx);
  const today = dayOf(now, dairy.timeZone);
  const held = await tx
    .select()
    .from(operations)
    .where(and(eq(operations.state, "held"), eq(operations.authorId, haulerId)))
    .orderBy(operations.arrival);
  const haul = await readHaul(
    tx,
    haulerId,
    held.flatMap(({ loadId }) => loadId ?? []),
  );

  const plans = await tx
    .select()
    .from(routes)
    .where(
      and(
        eq(routes.haulerId, haulerId),
        eq(routes.active, true),
        between(routes.date, plusDays(today, -1), plusDays(today, DAYS_AHEAD)),
      ),
    )
    .orderBy(routes.date, routes.name);
  const { pickups, marks } = await readProgress(tx, idsOf(plans));
  const ticketIds = new Set(idsOf(haul.tickets));
  const producerIds = [
    ...plans.flatMap(({ stops }) => stops),
    ...[...marks, ...haul.tickets].map(({ producerId }) => producerId),
  ];

  return {
    ...haul,
    dairy,
    user: only(await tx.select().from(users).where(eq(users.id, haulerId))),
    routes: plans,
    stopMarks: marks,
    otherPickups: pickups.filter(({ id }) => !ticketIds.has(id)),
    tankHistories: await readTankHistories(tx, [...new Set(producerIds)]),
    odometers: await readOdometers(tx),
    held: held.flatMap(({ id, kind, body, code, message, subjectId }) =>
      // A handed-over item that cannot be read has no subject, and a phone could not show it.
      isOperationKind(kind) && subjectId && code && message
        ? { id, kind, body, code, message }
        : [],
    ),
  };
}
