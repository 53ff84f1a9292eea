import type {
  NewTruck,
  TruckChange,
} from "@milkshed/domain/records/master-inputs";
import type { Truck } from "@milkshed/domain/records/masters";
import { eq, sql } from "drizzle-orm";
import { only, type Queryable } from "../db/database";
import { trucks } from "../db/schema/masters";
import { claimBarcode } from "./labels";
import { found, type MastersWrite } from "./writing";

/** Shorter codes come first, which puts truck 7 before truck 12. */
export function readTrucks(db: Queryable): Promise<Truck[]> {
  return db
    .select()
    .from(trucks)
    .orderBy(sql`length(${trucks.code})`, trucks.code);
}

export async function addTruck(
  write: MastersWrite,
  truck: NewTruck,
): Promise<Truck> {
  const { tx, stamp } = write;
  const barcodeKey = await claimBarcode(write, truck.barcode);
  return only(
    await tx
      .insert(trucks)
      .values({ ...truck, barcodeKey, stamp })
      .returning(),
  );
}

export async function changeTruck(
  write: MastersWrite,
  id: string,
  change: TruckChange,
): Promise<Truck> {
  const { tx, stamp } = write;
  const { capacityLbs, pastCapacities } = found(
    await tx.select().from(trucks).where(eq(trucks.id, id)),
  );
  const barcodeKey =
    change.barcode && (await claimBarcode(write, change.barcode, id));
  if ((change.capacityLbs ?? capacityLbs) !== capacityLbs)
    pastCapacities.push(capacityLbs);
  return only(
    await tx
      .update(trucks)
      .set({ ...change, barcodeKey, pastCapacities, stamp })
      .where(eq(trucks.id, id))
      .returning(),
  );
}
