import { codeKey } from "@milkshed/domain/barcodes";
import { metresBetween, pointOf } from "@milkshed/domain/geo";
import { roomFor } from "@milkshed/domain/loads";
import type { TicketInput } from "@milkshed/domain/records/ticket";
import { Refusal } from "@milkshed/domain/refusals";
import { checkTicket } from "@milkshed/domain/ticket-checks";
import {
  type FlagVerdicts,
  isOddTime,
  judgePickup,
  mergeFlags,
} from "@milkshed/domain/ticket-flags";
import { usualWeight } from "@milkshed/domain/usual-weight";
import { among } from "../db/columns";
import { type TicketRow, tickets } from "../db/schema/tickets";
import type { LockedLoad } from "../loads/lock";
import { officeBacks, type Work } from "../sync/work";
import { addFlag } from "./add-flag";
import { readSurroundings, readTank, type Surroundings } from "./facts";

/** The columns that follow from a ticket's entry. */
export type Judged = Pick<
  TicketRow,
  | "routeId"
  | "producerId"
  | "tankId"
  | "chartId"
  | "reading"
  | "endReading"
  | "lbs"
  | "tempC"
  | "sampleBarcode"
  | "sampleKey"
  | "pickedAt"
  | "note"
  | "flags"
>;

/** How the ticket stood before this entry. A new one has no chart yet, and no pounds. */
type Before = Pick<TicketRow, "lbs" | "flags" | "receivedAt"> & {
  chartId?: string;
};

function leftTheRoute(
  route: Surroundings["route"],
  haulerId: string,
  producerId: string,
): boolean {
  if (!route) return false;
  const removed =
    route.formerStops.includes(producerId) && !route.stops.includes(producerId);
  return removed || !route.active || route.haulerId !== haulerId;
}

/** Applies the ticket rules: refuses what they refuse, and works out the pounds and the flags. */
export async function judgeTicket(
  work: Work,
  load: LockedLoad,
  input: TicketInput,
  before: Before,
): Promise<Judged> {
  const { tx, release } = work;
  const { id, producerId, tankId, reading, tempC, pickedAt } = input;
  const sampleBarcode = release?.withoutSample ? null : input.sampleBarcode;
  if (
    !sampleBarcode &&
    !officeBacks(work) &&
    !before.flags.includes("no_sample")
  ) {
    throw new Refusal("sample_required", { field: "sampleBarcode" });
  }
  const sampleKey = sampleBarcode && codeKey(sampleBarcode);

  const tank = await readTank(tx, input);
  const routeId = input.routeId === undefined ? load.routeId : input.routeId;
  const { recentLbs, repeatIds, sampleOn, route } = await readSurroundings(tx, {
    id,
    tankId,
    pickedAt,
    sampleKey,
    routeId,
  });

  const roomLbs = release ? Infinity : roomFor(load, before.lbs);
  const { weighed, problems } = checkTicket(input, {
    chart: tank.chart.rows,
    stickUnit: tank.stickUnit,
    roomLbs,
    sampleOn,
  });
  const [problem] = problems;
  if (problem || !weighed)
    throw new Refusal(problem?.code ?? "invalid", problem);
  const { lbs, tankLbs } = weighed;

  const position = pointOf(input);
  const pickup: FlagVerdicts = {
    ...judgePickup({
      tankLbs,
      tempC,
      maxLbs: tank.maxLbs,
      usual: usualWeight(recentLbs),
      metresFromFarm: position && metresBetween(position, tank.farm),
    }),
    voided: false,
    no_sample: !sampleBarcode,
    repeat_pickup: repeatIds.length > 0,
    pounds_differ: (input.lbs ?? lbs) !== lbs,
    odd_time: isOddTime(pickedAt, before.receivedAt),
    load_cancelled: load.status === "cancelled",
  };
  // A correction on the same chart is not blamed for what the office has changed since.
  const masters = before.chartId !== tank.chart.id && {
    chart_changed: tank.chart.id !== tank.currentChartId,
    route_changed: leftTheRoute(route, load.haulerId, producerId),
    master_changed:
      !(tank.active && tank.farm.active && load.truck.active) ||
      (!release && lbs > roomFor({ ...load, ...load.truck }, before.lbs)),
  };
  // A paper ticket has no position, and is keyed in late, by its nature.
  const paper = before.flags.includes("keyed") && {
    no_position: false,
    odd_time: false,
  };

  if (repeatIds.length > 0)
    await addFlag(tx, "repeat_pickup", among(tickets.id, repeatIds));
  return {
    routeId: route?.id ?? null,
    producerId,
    tankId,
    chartId: tank.chart.id,
    reading,
    endReading: input.endReading ?? null,
    lbs,
    tempC,
    sampleBarcode,
    sampleKey,
    pickedAt,
    note: input.note || null,
    flags: mergeFlags(before.flags, { ...pickup, ...masters, ...paper }),
  };
}
