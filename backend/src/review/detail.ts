import { poundsAt } from "@milkshed/domain/chart";
import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { Refusal } from "@milkshed/domain/refusals";
import { REPEAT_WINDOW } from "@milkshed/domain/ticket-flags";
import { USUAL_PICKUPS, usualWeight } from "@milkshed/domain/usual-weight";
import { eq, type SQL, sql } from "drizzle-orm";
import { selectChartRowsAround } from "../db/chart-rows";
import { only, type Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { exportBatches, exportRows } from "../db/schema/exports";
import { loads, shifts } from "../db/schema/hauling";
import { charts, tanks, trucks } from "../db/schema/masters";
import { tickets } from "../db/schema/tickets";
import { readHistory } from "../sync/history";
import { recentLbs } from "../tickets/tank-history";
import { readListedTickets } from "./listed";
import { readNames } from "./names";

const earlier = sql`t.id <> tickets.id and t.picked_at <= tickets.picked_at`;
const repeatWindow = sql.raw(`interval '${REPEAT_WINDOW} milliseconds'`);
const nearby = sql`t.id <> tickets.id
  and t.picked_at between tickets.picked_at - ${repeatWindow} and tickets.picked_at + ${repeatWindow}`;

/** The tank's latest pickups `t` that meet a condition, newest first, leaving room for the ticket itself. */
function otherPickups(condition: SQL): SQL<TicketDetail["pickups"]> {
  return sql`to_json(array(
    select json_build_object('id', t.id, 'pickedAt', t.picked_at, 'lbs', t.lbs) from tickets t
    where t.tank_id = tanks.id and not t.voided and ${condition}
    order by t.picked_at desc limit ${USUAL_PICKUPS - 1}))`;
}

const surroundings = {
  receivedAt: tickets.receivedAt,
  haulerName: users.name,
  truckCode: trucks.code,
  tank: { name: tanks.name, stickUnit: tanks.stickUnit, maxLbs: tanks.maxLbs },
  chart: { version: charts.version, createdAt: charts.createdAt },
  chartRows: selectChartRowsAround([sql`tickets.reading`]),
  earlierLbs: recentLbs(earlier),
  pickups: otherPickups(earlier),
  repeats: otherPickups(nearby),
  load: {
    status: loads.status,
    totalLbs: loads.totalLbs,
    cancelReason: loads.cancelReason,
    plantNames: sql<string[]>`array(
      select distinct plants.name from deliveries d join plants on plants.id = d.plant_id
      where d.load_id = loads.id and not d.voided order by 1)`,
  },
};

function readPayments(
  db: Queryable,
  { id }: Ticket,
): Promise<TicketDetail["payments"]> {
  const { batch, line, kind, lbs, ticketId } = exportRows;
  const { number, authorName, createdAt } = exportBatches;
  return db
    .select({ batch, kind, lbs, authorName, at: createdAt })
    .from(exportRows)
    .innerJoin(exportBatches, eq(number, batch))
    .where(eq(ticketId, id))
    .orderBy(batch, sql`${kind} <> 'reversal'`, line);
}

/** Call it inside `readTogether`, so that all that it shows belongs to the version that it names. */
export async function readTicketDetail(
  db: Queryable,
  id: string,
): Promise<TicketDetail> {
  const onLoad = await readListedTickets(
    db,
    sql`${tickets.loadId} = (select t.load_id from tickets t where t.id = ${id})`,
  );
  const ticket = onLoad.find((each) => each.id === id);
  if (!ticket) throw new Refusal("not_found");

  const { tank, load, pickups, earlierLbs, chartRows, ...facts } = only(
    await db
      .select(surroundings)
      .from(tickets)
      .innerJoin(tanks, eq(tanks.id, tickets.tankId))
      .innerJoin(charts, eq(charts.id, tickets.chartId))
      .innerJoin(loads, eq(loads.id, tickets.loadId))
      .innerJoin(shifts, eq(shifts.id, loads.shiftId))
      .innerJoin(users, eq(users.id, shifts.haulerId))
      .innerJoin(trucks, eq(trucks.id, shifts.truckId))
      .where(eq(tickets.id, id)),
  );
  const history = await readHistory(db, [id]);
  return {
    ...ticket,
    ...facts,
    tank: { ...tank, usualLbs: usualWeight(earlierLbs)?.typical ?? null },
    tankLbs: poundsAt(chartRows, ticket.reading) ?? ticket.lbs,
    pickups: [...pickups.toReversed(), ticket],
    load: { ...load, tickets: onLoad },
    history,
    names: await readNames(db, history),
    payments: await readPayments(db, ticket),
  };
}
