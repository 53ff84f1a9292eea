import type { StopEvent } from "@milkshed/domain/records/stop";
import { Refusal } from "@milkshed/domain/refusals";
import { markAfter } from "@milkshed/domain/stops";
import { and, eq } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import { stopMarks } from "../db/schema/hauling";
import { producers, routes } from "../db/schema/masters";
import { unknownMaster } from "../sync/guards";
import type { Applied, Work } from "../sync/work";
import { lockShift } from "./operations";

export async function applyStopEvent(
  work: Work,
  event: StopEvent,
): Promise<Applied> {
  const { tx } = work;
  const { haulerId } = await lockShift(work, event.shiftId);
  const [stop] = await tx
    .select({
      route: routes,
      mark: stopMarks,
      producerName: producers.name,
      haulerName: users.name,
    })
    .from(routes)
    .innerJoin(producers, eq(producers.id, event.producerId))
    .innerJoin(users, eq(users.id, haulerId))
    .leftJoin(
      stopMarks,
      and(
        eq(stopMarks.routeId, routes.id),
        eq(stopMarks.producerId, producers.id),
      ),
    )
    .where(eq(routes.id, event.routeId));
  if (!stop) throw unknownMaster("stop", "routeId");

  const { route, producerName, haulerName } = stop;
  if (![route.haulerId, ...route.formerHaulerIds].includes(haulerId))
    throw new Refusal("not_allowed");

  const mark = markAfter(stop.mark ?? undefined, event);
  await tx
    .insert(stopMarks)
    .values(mark)
    .onConflictDoUpdate({
      target: [stopMarks.routeId, stopMarks.producerId],
      set: mark,
    });

  if (event.type !== "skip") return { reply: event, haulerId };
  const data = { haulerName, producerName, reason: event.reason };
  return { reply: event, haulerId, news: { type: "stop.skipped", data } };
}
