import { randomUUID } from "node:crypto";
import { sameChart } from "@milkshed/domain/chart-checks";
import type {
  NewTank,
  TankChange,
} from "@milkshed/domain/records/master-inputs";
import type {
  Chart,
  ChartedTank,
  ChartRow,
  Tank,
} from "@milkshed/domain/records/masters";
import { Refusal } from "@milkshed/domain/refusals";
import { nextTankName } from "@milkshed/domain/tanks";
import { eq } from "drizzle-orm";
import { selectChartRows, toChartColumns } from "../db/chart-rows";
import { only, type Queryable } from "../db/database";
import { charts, producers, tanks } from "../db/schema/masters";
import { claimBarcode } from "./labels";
import { found, type MastersWrite } from "./writing";

export async function readChart(db: Queryable, id: string): Promise<Chart> {
  const { tankId, version, createdAt } = charts;
  return found(
    await db
      .select({
        id: charts.id,
        tankId,
        version,
        createdAt,
        rows: selectChartRows(),
      })
      .from(charts)
      .where(eq(charts.id, id)),
  );
}

export async function addTank(
  write: MastersWrite,
  { chart, maxLbs, ...tank }: NewTank,
): Promise<ChartedTank> {
  const { tx, stamp } = write;
  if ((await tx.$count(producers, eq(producers.id, tank.producerId))) === 0) {
    throw new Refusal("unknown_master", {
      field: "producerId",
      message: "There is no such producer.",
    });
  }
  const siblings = await tx
    .select()
    .from(tanks)
    .where(eq(tanks.producerId, tank.producerId));
  const name = tank.name ?? nextTankName(siblings);
  const barcodeKey = await claimBarcode(write, tank.barcode);
  const added = only(
    await tx
      .insert(tanks)
      .values({ ...tank, name, barcodeKey, stamp })
      .returning(),
  );
  // A chart points at its tank, so it can only be added second.
  return applyChange(write, added, { chart, maxLbs });
}

export async function changeTank(
  write: MastersWrite,
  id: string,
  change: TankChange,
): Promise<ChartedTank> {
  const before = found(
    await write.tx.select().from(tanks).where(eq(tanks.id, id)),
  );
  if (change.producerId && change.producerId !== before.producerId) {
    throw new Refusal("tank_cannot_move", { field: "producerId" });
  }
  return applyChange(write, before, change);
}

async function applyChange(
  write: MastersWrite,
  before: typeof tanks.$inferSelect,
  {
    chart: rows,
    maxLbs = before.maxLbsByHand ? before.maxLbs : null,
    ...change
  }: TankChange,
): Promise<ChartedTank> {
  const barcodeKey =
    change.barcode && (await claimBarcode(write, change.barcode, before.id));
  const chart = await saveChartIfChanged(write, before, rows);
  const changed = await write.tx
    .update(tanks)
    .set({
      ...change,
      barcodeKey,
      chartId: chart?.id,
      chartRowCount: chart?.rows.length,
      maxLbs: maxLbs ?? chart?.rows.at(-1)?.lbs ?? null,
      maxLbsByHand: maxLbs !== null,
      stamp: write.stamp,
    })
    .where(eq(tanks.id, before.id))
    .returning();
  return { ...only(changed), chart: chart?.rows ?? [] };
}

/** The same rows again make no new version, which would flag the tickets on phones that are offline. */
async function saveChartIfChanged(
  { tx, at }: MastersWrite,
  tank: Tank,
  rows: ChartRow[] | undefined,
): Promise<Chart | null> {
  const current = tank.chartId ? await readChart(tx, tank.chartId) : null;
  if (!rows || sameChart(rows, current?.rows)) return current;
  const version = (current?.version ?? 0) + 1;
  const chart = { id: randomUUID(), tankId: tank.id, version, createdAt: at };
  await tx.insert(charts).values({ ...chart, ...toChartColumns(rows) });
  return { ...chart, rows };
}
