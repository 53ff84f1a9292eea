import type { ChartRow } from "@milkshed/domain/records/masters";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { Refusal } from "@milkshed/domain/refusals";
import type { TicketFacts } from "@milkshed/domain/ticket-checks";
import { REPEAT_WINDOW } from "@milkshed/domain/ticket-flags";
import type { StickUnit } from "@milkshed/domain/units";
import { and, eq, sql } from "drizzle-orm";
import { selectChartRowsAround } from "../db/chart-rows";
import { only, prepared, type Transaction } from "../db/database";
import { charts, producers, routes, tanks } from "../db/schema/masters";
import { unknownMaster } from "../sync/guards";
import { recentLbs } from "./tank-history";

/** What the database knows that bears on one ticket. */

const given = sql.placeholder;

export interface TankFacts {
  active: boolean;
  stickUnit: StickUnit;
  maxLbs: number | null;
  currentChartId: string | null;
  farm: { id: string; active: boolean; lat: number; lng: number };
  /** `rows` has only the rows that the entry's readings need. */
  chart: { id: string; rows: ChartRow[] };
}

const lockTank = prepared((db) =>
  db
    .select({
      active: tanks.active,
      stickUnit: tanks.stickUnit,
      maxLbs: tanks.maxLbs,
      currentChartId: tanks.chartId,
      farm: {
        id: producers.id,
        active: producers.active,
        lat: producers.lat,
        lng: producers.lng,
      },
      chart: {
        id: charts.id,
        rows: selectChartRowsAround([given("reading"), given("endReading")]),
      },
    })
    .from(tanks)
    .innerJoin(producers, eq(producers.id, tanks.producerId))
    .leftJoin(
      charts,
      and(
        eq(charts.tankId, tanks.id),
        eq(charts.id, sql`coalesce(${given("chartId")}, ${tanks.chartId})`),
      ),
    )
    .where(eq(tanks.id, given("tankId")))
    // Two tickets for one tank take turns, so that the second sees the first.
    .for("no key update", { of: tanks })
    .prepare("lock_tank"),
);

export async function readTank(
  tx: Transaction,
  entry: TicketEntry,
): Promise<TankFacts> {
  const [tank] = await lockTank(tx).execute({
    tankId: entry.tankId,
    chartId: entry.chartId ?? null,
    reading: entry.reading,
    endReading: entry.endReading ?? null,
  });
  if (!tank) throw unknownMaster("tank", "tankId");
  if (tank.farm.id !== entry.producerId)
    throw new Refusal("wrong_farm", { field: "tankId" });
  const { chart } = tank;
  if (chart) return { ...tank, chart };
  throw entry.chartId
    ? unknownMaster("chart", "chartId")
    : new Refusal("no_chart", { field: "tankId" });
}

export interface Surroundings {
  recentLbs: number[];
  /** Other tickets for the tank at about the same time. */
  repeatIds: string[];
  sampleOn: TicketFacts["sampleOn"];
  route: {
    id: string;
    active: boolean;
    haulerId: string;
    stops: string[];
    formerStops: string[];
  } | null;
}

const lookAround = prepared((db) => {
  const others = sql`t.id <> ${given("id")}`;
  const pickedAt = sql`${given("pickedAt")}::timestamptz`;
  const window = sql.raw(`interval '${REPEAT_WINDOW} milliseconds'`);
  const sample = given("sampleKey");
  return db
    .select({
      recentLbs: recentLbs(sql`${others} and t.picked_at <= ${pickedAt}`),
      repeatIds: sql<string[]>`array(
        select t.id from tickets t
        where t.tank_id = tanks.id and not t.voided and ${others}
          and t.picked_at between ${pickedAt} - ${window} and ${pickedAt} + ${window})`,
      sampleOn: sql<Surroundings["sampleOn"]>`case
        when exists (select from tickets t where t.sample_key = ${sample} and ${others}) then 'ticket'
        when exists (select from tanks l where l.barcode_key = ${sample}) then 'tank'
        when exists (select from trucks l where l.barcode_key = ${sample}) then 'truck'
        when exists (select from plants l where l.barcode_key = ${sample}) then 'plant' end`,
      route: {
        id: routes.id,
        active: routes.active,
        haulerId: routes.haulerId,
        stops: routes.stops,
        formerStops: routes.formerStops,
      },
    })
    .from(tanks)
    .leftJoin(routes, eq(routes.id, given("routeId")))
    .where(eq(tanks.id, given("tankId")))
    .prepare("ticket_surroundings");
});

export async function readSurroundings(
  tx: Transaction,
  ticket: {
    id: string;
    tankId: string;
    pickedAt: string;
    sampleKey: string | null;
    routeId: string | null;
  },
): Promise<Surroundings> {
  const pickedAt = new Date(ticket.pickedAt).toISOString();
  return only(await lookAround(tx).execute({ ...ticket, pickedAt }));
}
