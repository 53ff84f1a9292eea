import type {
  NewPlant,
  PlantChange,
} from "@milkshed/domain/records/master-inputs";
import type { Plant } from "@milkshed/domain/records/masters";
import { eq } from "drizzle-orm";
import { only, type Queryable } from "../db/database";
import { plants } from "../db/schema/masters";
import { claimBarcode } from "./labels";
import { found, type MastersWrite } from "./writing";

export function readPlants(db: Queryable): Promise<Plant[]> {
  return db.select().from(plants).orderBy(plants.name, plants.id);
}

export async function addPlant(
  write: MastersWrite,
  plant: NewPlant,
): Promise<Plant> {
  const { tx, stamp } = write;
  const barcodeKey = await claimBarcode(write, plant.barcode);
  return only(
    await tx
      .insert(plants)
      .values({ ...plant, barcodeKey, stamp })
      .returning(),
  );
}

export async function changePlant(
  write: MastersWrite,
  id: string,
  change: PlantChange,
): Promise<Plant> {
  const { tx, stamp } = write;
  const barcodeKey =
    change.barcode && (await claimBarcode(write, change.barcode, id));
  return found(
    await tx
      .update(plants)
      .set({ ...change, barcodeKey, stamp })
      .where(eq(plants.id, id))
      .returning(),
  );
}
