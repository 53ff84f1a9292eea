import { checkHaulerMayChange, checkLoadEvent } from "@milkshed/domain/loads";
import type {
  LoadEvent,
  LoadInput,
  SealsEvent,
} from "@milkshed/domain/records/load";
import { refuseOn } from "@milkshed/domain/refusals";
import { and, eq, not, sql } from "drizzle-orm";
import { only } from "../db/database";
import { loads } from "../db/schema/hauling";
import { routes } from "../db/schema/masters";
import { operations } from "../db/schema/operations";
import { tickets } from "../db/schema/tickets";
import { lockShift } from "../shifts/operations";
import { HeldBack } from "../sync/guards";
import { recordChange } from "../sync/history";
import { type Applied, officeBacks, type Work } from "../sync/work";
import { addFlag } from "../tickets/add-flag";
import { lockLoad } from "./lock";

export async function openLoad(work: Work, input: LoadInput): Promise<Applied> {
  const { haulerId } = await lockShift(work, input.shiftId);
  // A route that the office does not know is no reason to refuse milk.
  const routeId = sql`(select id from ${routes} where id = ${input.routeId ?? null})`;
  const rows = await work.tx
    .insert(loads)
    .values({ ...input, routeId, receivedAt: work.receivedAt })
    .returning();
  return { reply: only(rows), haulerId };
}

async function waitForHeldDelivery(
  { tx }: Work,
  loadId: string,
): Promise<void> {
  const [delivery] = await tx
    .select({ id: operations.id })
    .from(operations)
    .where(
      and(
        eq(operations.state, "held"),
        eq(operations.loadId, loadId),
        eq(operations.kind, "delivery"),
      ),
    );
  if (delivery) throw new HeldBack(delivery.id);
}

export async function applyLoadEvent(
  work: Work,
  event: LoadEvent,
): Promise<Applied> {
  const load = await lockLoad(work, event.loadId);
  const applied = { reply: event, haulerId: load.haulerId };
  const { status, reason } = event;
  if (status === load.status) return applied;

  const problem = checkLoadEvent(load, event);
  if (problem?.code === "no_delivery") await waitForHeldDelivery(work, load.id);
  refuseOn(problem);

  const finished = status === "closed" || status === "cancelled";
  const cancelReason = (status === "cancelled" && reason) || null;
  await work.tx
    .update(loads)
    .set({ status, cancelReason, closedAt: finished ? event.at : null })
    .where(eq(loads.id, load.id));
  if (status === "cancelled") {
    const aboard = and(eq(tickets.loadId, load.id), not(tickets.voided));
    await addFlag(work.tx, "load_cancelled", aboard);
  }
  if (finished)
    await recordChange(work, { subjectId: load.id, action: status, reason });
  return applied;
}

export async function setSeals(
  work: Work,
  event: SealsEvent,
): Promise<Applied> {
  const load = await lockLoad(work, event.loadId);
  if (!officeBacks(work)) refuseOn(checkHaulerMayChange(load.status));
  await work.tx
    .update(loads)
    .set({ seals: event.seals })
    .where(eq(loads.id, load.id));
  return { reply: event, haulerId: load.haulerId };
}
