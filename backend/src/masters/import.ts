import { createHash, randomUUID } from "node:crypto";
import { codeKey } from "@milkshed/domain/barcodes";
import type { ImportPreview } from "@milkshed/domain/endpoints/master-files";
import type { FarmFile } from "@milkshed/domain/files/farm-file";
import {
  changedFields,
  planImport,
  type PlannedFarm,
} from "@milkshed/domain/files/farm-import";
import {
  describeImport,
  listImportWarnings,
} from "@milkshed/domain/files/farm-preview";
import { refuseFile } from "@milkshed/domain/files/table";
import { Refusal } from "@milkshed/domain/refusals";
import { sql } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { producers, tanks } from "../db/schema/masters";
import { readDairy } from "./dairy";
import { readAllFarms } from "./farms";
import { labelOwners } from "./labels";
import { producerRow } from "./producers";
import type { MastersWrite } from "./writing";

/** Keeps a statement under PostgreSQL's limit on parameters. */
const ROWS_PER_STATEMENT = 1000;

export async function prepareImport(
  db: Queryable,
  file: FarmFile,
): Promise<{ farms: PlannedFarm[]; preview: ImportPreview }> {
  const existing = await readAllFarms(db);
  const owners = await labelOwners(
    db,
    file.lines.flatMap(({ barcode }) => (barcode ? [codeKey(barcode)] : [])),
  );
  const labels = new Map(owners.map(({ key, name }) => [key, name]));
  const { farms, problems } = planImport(file.lines, {
    farms: existing,
    labels,
  });
  const changes = describeImport(farms);
  const { timeZone } = await readDairy(db);
  return {
    farms,
    preview: {
      changes,
      problems: [...file.problems, ...problems].sort((a, b) => a.line - b.line),
      notes: [...listImportWarnings(farms, existing, timeZone), ...file.notes],
      fingerprint: createHash("sha256")
        .update(JSON.stringify(changes))
        .digest("base64url"),
    },
  };
}

export async function applyImport(
  write: MastersWrite,
  file: FarmFile,
  fingerprint?: string,
): Promise<{ added: number; changed: number }> {
  const { farms, preview } = await prepareImport(write.tx, file);
  const [problem] = preview.problems;
  if (problem)
    refuseFile(
      `Line ${problem.line}: ${problem.message} Nothing was imported.`,
    );
  if (fingerprint && fingerprint !== preview.fingerprint) {
    throw new Refusal("stale_version", {
      message:
        "Someone changed these producers after the preview. Nothing was imported. Check the preview again.",
    });
  }
  await store(write, farms);
  const added = preview.changes.filter((change) => change.added).length;
  return { added, changed: preview.changes.length - added };
}

function* batchesOf<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
}

/** What has not changed keeps its stamp, so phones do not fetch it again. */
function differs({
  before,
  after,
}: {
  before: object | null;
  after: object;
}): boolean {
  return changedFields(before, after).length > 0;
}

async function store(
  { tx, stamp }: MastersWrite,
  planned: PlannedFarm[],
): Promise<void> {
  const farms = planned.map((farm) => ({
    ...farm,
    id: farm.before?.id ?? randomUUID(),
  }));
  const producerRows = farms
    .filter(differs)
    .map(({ id, after }) => producerRow({ id, ...after }, stamp));
  const tankRows = farms.flatMap((farm) =>
    farm.tanks.filter(differs).map(({ before, after }) => ({
      ...after,
      id: before?.id,
      producerId: farm.id,
      barcodeKey: codeKey(after.barcode),
      maxLbsByHand: after.maxLbs !== (before?.maxLbs ?? null),
      stamp,
    })),
  );

  for (const batch of batchesOf(producerRows)) {
    await tx
      .insert(producers)
      .values(batch)
      .onConflictDoUpdate({
        target: producers.id,
        set: {
          name: sql`excluded.name`,
          lat: sql`excluded.lat`,
          lng: sql`excluded.lng`,
          searchKey: sql`excluded.search_key`,
          stamp,
        },
      });
  }
  for (const batch of batchesOf(tankRows)) {
    await tx
      .insert(tanks)
      .values(batch)
      .onConflictDoUpdate({
        target: tanks.id,
        set: {
          name: sql`excluded.name`,
          barcode: sql`excluded.barcode`,
          barcodeKey: sql`excluded.barcode_key`,
          stickUnit: sql`excluded.stick_unit`,
          maxLbs: sql`excluded.max_lbs`,
          maxLbsByHand: sql`${tanks.maxLbsByHand} or excluded.max_lbs_by_hand`,
          stamp,
        },
      });
  }
}
