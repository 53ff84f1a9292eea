import {
  checkHaulerMayChange,
  checkWeights,
  statusAfterDelivery,
} from "@milkshed/domain/loads";
import {
  type DeliveryEntry,
  type DeliveryInput,
  deliveryInputSchema,
  type DeliveryRevision,
} from "@milkshed/domain/records/delivery";
import { Refusal, refuseOn } from "@milkshed/domain/refusals";
import { eq } from "drizzle-orm";
import { only } from "../db/database";
import { deliveries, loads } from "../db/schema/hauling";
import { plants } from "../db/schema/masters";
import { type LockedLoad, lockLoad } from "../loads/lock";
import { unknownMaster } from "../sync/guards";
import { recordChange } from "../sync/history";
import { revise, type Revising, type Subject } from "../sync/revisions";
import { synced } from "../sync/synced";
import { type Applied, byOffice, officeBacks, type Work } from "../sync/work";

type DeliveryRow = typeof deliveries.$inferSelect;
type Fields = Pick<DeliveryRow, keyof DeliveryEntry>;

function fieldsOf({
  plantId,
  scaleLbs,
  grossLbs = null,
  tareLbs = null,
  unloadedAt,
}: DeliveryEntry): Fields {
  return { plantId, scaleLbs, grossLbs, tareLbs, unloadedAt };
}

async function checked({ tx }: Work, entry: DeliveryEntry): Promise<Fields> {
  refuseOn(checkWeights(entry));
  if (!(await tx.$count(plants, eq(plants.id, entry.plantId))))
    throw unknownMaster("plant", "plantId");
  return fieldsOf(entry);
}

async function addToScale(
  { tx }: Work,
  load: LockedLoad,
  lbs: number,
): Promise<void> {
  const scaleLbs = load.scaleLbs + lbs;
  await tx
    .update(loads)
    .set({ scaleLbs, status: statusAfterDelivery(load.status, scaleLbs) })
    .where(eq(loads.id, load.id));
}

async function create(
  work: Work,
  load: LockedLoad,
  id: string,
  entry: DeliveryEntry,
  mending?: Revising,
): Promise<DeliveryRow> {
  if (!officeBacks(work) && !mending?.mayBeLate)
    refuseOn(checkHaulerMayChange(load.status));
  const fields = await checked(work, entry);
  const rows = await work.tx
    .insert(deliveries)
    .values({
      id,
      loadId: load.id,
      receivedAt: work.receivedAt,
      version: id,
      ...fields,
      ...mending?.edit,
    })
    .returning();
  await addToScale(work, load, entry.scaleLbs);
  return only(rows);
}

async function change(
  work: Work,
  load: LockedLoad,
  before: DeliveryRow,
  entry: DeliveryEntry | null,
  { edit, mayBeLate }: Revising,
): Promise<DeliveryRow> {
  if (!mayBeLate) refuseOn(checkHaulerMayChange(load.status));
  if (before.voided) throw new Refusal("already_voided");
  const columns = entry ? await checked(work, entry) : { voided: true };
  const rows = await work.tx
    .update(deliveries)
    .set({ ...columns, ...edit })
    .where(eq(deliveries.id, before.id))
    .returning();
  await addToScale(work, load, (entry?.scaleLbs ?? 0) - before.scaleLbs);
  return only(rows);
}

const deliverySubject: Subject<DeliveryInput, DeliveryEntry, DeliveryRow> = {
  kind: "delivery",
  inputSchema: deliveryInputSchema,
  fieldsOf,
  change,
  // The lock on its load is enough: nothing else writes to a delivery.
  lock: async ({ tx }, id) =>
    (await tx.select().from(deliveries).where(eq(deliveries.id, id)))[0],
  mend: async (work, { id, loadId }, entry, revising) =>
    create(work, await lockLoad(work, loadId), id, entry, revising),
};

export async function addDelivery(
  work: Work,
  input: DeliveryInput,
): Promise<Applied> {
  const load = await lockLoad(work, input.loadId);
  const delivery = await create(work, load, input.id, input);
  if (byOffice(work)) {
    await recordChange(work, {
      subjectId: delivery.id,
      action: "keyed",
      reason: input.reason,
      after: fieldsOf(delivery),
    });
  }
  return { reply: synced(delivery), haulerId: load.haulerId };
}

export async function reviseDelivery(
  work: Work,
  revision: DeliveryRevision,
): Promise<Applied> {
  return {
    reply: revision,
    haulerId: await revise(
      work,
      deliverySubject,
      revision.deliveryId,
      revision,
    ),
  };
}
