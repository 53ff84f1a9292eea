import type { NewRoute, RouteChange } from "@milkshed/domain/endpoints/routes";
import { Refusal } from "@milkshed/domain/refusals";
import {
  checkRepeatUntil,
  type Repeat,
  repeatDates,
} from "@milkshed/domain/route-repeats";
import { stopsOf } from "@milkshed/domain/stops";
import { and, eq, gt } from "drizzle-orm";
import { difference, isEqual, pickBy, union } from "es-toolkit";
import { among } from "../db/columns";
import { only, type Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { stopMarks } from "../db/schema/hauling";
import { plants, producers, routes } from "../db/schema/masters";
import { found, type MastersWrite } from "../masters/writing";
import { unknownMaster } from "../sync/guards";
import { readProgress } from "./progress";

type RouteRow = typeof routes.$inferSelect;
type RouteFields = Omit<RouteChange, "version" | "laterToo">;

async function readRoute(db: Queryable, id: string): Promise<RouteRow> {
  return found(await db.select().from(routes).where(eq(routes.id, id)));
}

async function checkNames(
  db: Queryable,
  { haulerId, plantId, stops }: RouteFields,
): Promise<void> {
  if (
    haulerId &&
    !(await db.$count(
      users,
      and(
        eq(users.id, haulerId),
        eq(users.role, "hauler"),
        eq(users.active, true),
      ),
    ))
  ) {
    throw new Refusal("unknown_master", {
      field: "haulerId",
      message: "Pick an active hauler.",
    });
  }
  if (plantId && !(await db.$count(plants, eq(plants.id, plantId))))
    throw unknownMaster("plant", "plantId");
  if (
    stops &&
    (await db.$count(producers, among(producers.id, stops))) < stops.length
  )
    throw unknownMaster("farm", "stops");
}

export async function addRepeats(
  { tx, stamp }: MastersWrite,
  id: string,
  repeat: Repeat,
): Promise<number> {
  const { name, date, haulerId, plantId, stops, seriesId } = await readRoute(
    tx,
    id,
  );
  const message = checkRepeatUntil(date, repeat);
  if (message) throw new Refusal("invalid", { field: "until", message });

  const planned = await tx
    .select({ date: routes.date })
    .from(routes)
    .where(and(eq(routes.seriesId, seriesId), eq(routes.active, true)));
  const dates = difference(
    repeatDates(date, repeat),
    planned.map((route) => route.date),
  );
  if (dates.length > 0) {
    await tx.insert(routes).values(
      dates.map((day) => ({
        name,
        haulerId,
        plantId,
        stops,
        seriesId,
        stamp,
        date: day,
      })),
    );
  }
  return dates.length;
}

export async function addRoute(
  write: MastersWrite,
  { repeat, ...route }: NewRoute,
): Promise<string> {
  await checkNames(write.tx, route);
  const { id } = only(
    await write.tx
      .insert(routes)
      .values({ ...route, stamp: write.stamp })
      .returning(),
  );
  if (repeat) await addRepeats(write, id, repeat);
  return id;
}

/** Keeps who and what has left the route, since an offline phone may still be working to the old plan. */
async function rewrite(
  { tx, stamp }: MastersWrite,
  before: RouteRow,
  fields: RouteFields,
): Promise<void> {
  const { haulerId = before.haulerId, stops = before.stops } = fields;
  await tx
    .update(routes)
    .set({
      ...fields,
      stamp,
      formerHaulerIds: difference(
        union(before.formerHaulerIds, [before.haulerId]),
        [haulerId],
      ),
      formerStops: difference(union(before.formerStops, before.stops), stops),
    })
    .where(eq(routes.id, before.id));
}

export async function changeRoute(
  write: MastersWrite,
  id: string,
  { version, laterToo, ...fields }: RouteChange,
): Promise<void> {
  const before = await readRoute(write.tx, id);
  if (version !== undefined && version !== before.stamp)
    throw new Refusal("stale_version");
  // Only what differs is carried forward, so that a repeat keeps its own relief driver.
  const changed: RouteFields = pickBy(
    fields,
    (value, name) => value !== undefined && !isEqual(value, before[name]),
  );
  await checkNames(write.tx, changed);
  await rewrite(write, before, changed);
  if (!laterToo) return;

  const later = await write.tx
    .select()
    .from(routes)
    .where(
      and(eq(routes.seriesId, before.seriesId), gt(routes.date, before.date)),
    );
  for (const repeat of later) {
    if (repeat.id !== id && repeat.active)
      await rewrite(write, repeat, { ...changed, date: undefined });
  }
}

export async function moveStopBetween(
  write: MastersWrite,
  fromId: string,
  toId: string,
  producerId: string,
): Promise<void> {
  const { tx } = write;
  const from = await readRoute(tx, fromId);
  const to = await readRoute(tx, toId);
  if (!to.active || to.stops.includes(producerId) || fromId === toId) {
    throw new Refusal("invalid", {
      field: "toRouteId",
      message: "Pick an active route that does not have this farm yet.",
    });
  }
  const { pickups, marks } = await readProgress(tx, [fromId]);
  const stop = stopsOf(from, pickups, marks).find(
    (each) => each.producerId === producerId,
  );
  if (stop?.status !== "pending") throw new Refusal("stop_not_pending");

  await tx
    .update(stopMarks)
    .set({ added: false })
    .where(
      and(eq(stopMarks.routeId, fromId), eq(stopMarks.producerId, producerId)),
    );
  await rewrite(write, from, { stops: difference(from.stops, [producerId]) });
  await rewrite(write, to, { stops: [...to.stops, producerId] });
}
