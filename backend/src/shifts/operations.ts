import type { ShiftEvent, ShiftInput } from "@milkshed/domain/records/shift";
import { Refusal, refuseOn } from "@milkshed/domain/refusals";
import { checkEndOdometer } from "@milkshed/domain/shifts";
import { and, eq, inArray } from "drizzle-orm";
import { only } from "../db/database";
import { users } from "../db/schema/accounts";
import { loads, shifts } from "../db/schema/hauling";
import { trucks } from "../db/schema/masters";
import { missingParent, requireOwner, unknownMaster } from "../sync/guards";
import { type Applied, officeBacks, type Work } from "../sync/work";

type ShiftRow = typeof shifts.$inferSelect;

/** Checks that the author may work on the shift. Word from its hauler shows that it was not abandoned. */
export async function workOn(
  work: Work,
  shift: Pick<ShiftRow, "id" | "haulerId" | "abandonedAt">,
): Promise<void> {
  requireOwner(work, shift.haulerId);
  if (shift.abandonedAt && !officeBacks(work)) {
    await work.tx
      .update(shifts)
      .set({ abandonedAt: null })
      .where(eq(shifts.id, shift.id));
  }
}

export async function lockShift(work: Work, id: string): Promise<ShiftRow> {
  const [shift] = await work.tx
    .select()
    .from(shifts)
    .where(eq(shifts.id, id))
    .for("no key update");
  if (!shift) throw await missingParent(work, id);
  await workOn(work, shift);
  return shift;
}

export async function startShift(
  work: Work,
  input: ShiftInput,
): Promise<Applied> {
  const { tx, receivedAt } = work;
  const haulerId = input.haulerId ?? work.author.id;
  requireOwner(work, haulerId);
  if (
    !(await tx.$count(
      users,
      and(eq(users.id, haulerId), eq(users.role, "hauler")),
    ))
  ) {
    throw unknownMaster("hauler", "haulerId");
  }
  const [truck] = await tx
    .select()
    .from(trucks)
    .where(eq(trucks.id, input.truckId));
  if (!truck) throw unknownMaster("truck", "truckId");
  refuseOn(checkEndOdometer(input.startOdo, input.endOdo ?? input.startOdo));

  // The phone's figure counts only if it has really been this truck's.
  const capacityLbs =
    truck.pastCapacities.find((past) => past === input.capacityLbs) ??
    truck.capacityLbs;
  const rows = await tx
    .insert(shifts)
    .values({ ...input, haulerId, capacityLbs, receivedAt })
    .returning();
  return { reply: only(rows), haulerId };
}

export async function applyShiftEvent(
  work: Work,
  event: ShiftEvent,
): Promise<Applied> {
  const { tx } = work;
  const shift = await lockShift(work, event.shiftId);
  const thisShift = eq(shifts.id, shift.id);

  if (event.type === "location") {
    await tx
      .update(shifts)
      .set({ locationAllowed: event.allowed })
      .where(thisShift);
  } else if (!shift.endedAt) {
    const underway = and(
      eq(loads.shiftId, shift.id),
      inArray(loads.status, ["open", "delivering"]),
    );
    if (await tx.$count(loads, underway)) throw new Refusal("load_still_open");
    refuseOn(checkEndOdometer(shift.startOdo, event.endOdo));
    await tx
      .update(shifts)
      .set({ endOdo: event.endOdo, endedAt: event.at })
      .where(thisShift);
  }
  return { reply: event, haulerId: shift.haulerId };
}
