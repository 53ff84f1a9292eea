import { codeKey, type LabelKind } from "@milkshed/domain/barcodes";
import { formatTruck } from "@milkshed/domain/format";
import { Refusal } from "@milkshed/domain/refusals";
import { eq, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { among } from "../db/columns";
import type { Queryable } from "../db/database";
import { plants, producers, tanks, trucks } from "../db/schema/masters";
import type { MastersWrite } from "./writing";

interface LabelOwner {
  kind: LabelKind;
  id: string;
  key: string;
  name: string;
}

/** The tanks, trucks and plants that carry any of these barcode keys. */
export async function labelOwners(
  db: Queryable,
  keys: readonly string[],
): Promise<LabelOwner[]> {
  const owners = await unionAll(
    db
      .select({
        kind: sql<LabelKind>`'tank'`,
        id: tanks.id,
        key: tanks.barcodeKey,
        name: sql<string>`${tanks.name} || ' at ' || ${producers.name}`,
      })
      .from(tanks)
      .innerJoin(producers, eq(producers.id, tanks.producerId))
      .where(among(tanks.barcodeKey, keys)),
    db
      .select({
        kind: sql<LabelKind>`'truck'`,
        id: trucks.id,
        key: trucks.barcodeKey,
        name: trucks.code,
      })
      .from(trucks)
      .where(among(trucks.barcodeKey, keys)),
    db
      .select({
        kind: sql<LabelKind>`'plant'`,
        id: plants.id,
        key: plants.barcodeKey,
        name: plants.name,
      })
      .from(plants)
      .where(among(plants.barcodeKey, keys)),
  );
  return owners.map((owner) =>
    owner.kind === "truck"
      ? { ...owner, name: formatTruck(owner.name) }
      : owner,
  );
}

/** The key to store for a barcode, once it is known to be on no other tank, truck or plant. */
export async function claimBarcode(
  { tx }: MastersWrite,
  barcode: string,
  ownId?: string,
): Promise<string> {
  const key = codeKey(barcode);
  const other = (await labelOwners(tx, [key])).find(({ id }) => id !== ownId);
  if (other) {
    throw new Refusal("already_taken", {
      field: "barcode",
      message: `${other.name} has this barcode`,
    });
  }
  return key;
}
