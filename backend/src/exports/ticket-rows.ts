import { sql } from "drizzle-orm";
import { among } from "../db/columns";
import type { Transaction } from "../db/database";
import { tickets } from "../db/schema/tickets";
import {
  type Cells,
  localDate,
  localTime,
  namesOf,
  plainText,
  reversalOfPaid,
  selectList,
  utcTime,
} from "./cells";
import { changedAfterExport, isDue, joinPaid, kindOf, type Span } from "./due";

function cellsOf(span: Span): Cells {
  const pickedAt = sql`t.picked_at`;
  return {
    kind: kindOf(span),
    ticket_id: sql`t.id`,
    version: sql`t.version`,
    producer_id: sql`t.producer_id`,
    producer_no: plainText(sql`producers.producer_no`),
    producer_name: plainText(sql`producers.name`),
    tank: plainText(sql`tanks.name`),
    pickup_date: localDate(pickedAt, span.timeZone),
    pickup_time: localTime(pickedAt, span.timeZone),
    picked_at_utc: utcTime(pickedAt),
    reading: sql`t.reading::numeric`,
    end_reading: sql`t.end_reading::numeric`,
    lbs: sql`t.lbs`,
    temp_c: sql`trim_scale(round(t.temp_c::numeric, 2))`,
    sample: plainText(sql`t.sample_barcode`),
    hauler: plainText(sql`users.name`),
    hauler_licence: plainText(sql`users.licence_no`),
    truck: plainText(sql`trucks.code`),
    load_id: sql`t.load_id`,
    plants: plainText(sql`delivered.plants`),
    note: plainText(sql`t.note`),
    edit_reason: plainText(sql`t.edit_reason`),
    earlier_batch: sql`null::integer`,
  };
}

// Outer joins, so that a missing record would fail the export and not drop a farmer's row.
const joinNames = sql`
  left join producers on producers.id = t.producer_id
  left join tanks on tanks.id = t.tank_id
  left join loads on loads.id = t.load_id
  left join shifts on shifts.id = loads.shift_id
  left join users on users.id = shifts.hauler_id
  left join trucks on trucks.id = shifts.truck_id
  left join lateral (
    select string_agg(distinct plants.name, '; ' order by plants.name) as plants
    from deliveries d join plants on plants.id = d.plant_id
    where d.load_id = t.load_id and not d.voided
  ) delivered on true`;

/** Marks the due tickets and writes their rows in one statement, so that an edit falls wholly before it or after. */
export async function writeTicketRows(
  tx: Transaction,
  batch: number,
  span: Span,
): Promise<void> {
  const cells = cellsOf(span);
  const { rows: corrected } = await tx.execute<{ id: string }>(sql`
    with taken as (
      update tickets t set review_state = 'exported' where ${isDue(span)} returning t.*
    ), entries as (
      select ${selectList(cells)} from taken t ${joinNames} where not t.voided
      union all
      select ${reversalOfPaid(cells, sql`t.edit_reason`)} from taken t ${joinPaid}
    ), written as (
      insert into export_rows (batch, line, ${namesOf(cells)})
      select ${batch}, row_number() over (
        order by producer_no collate "C", picked_at_utc collate "C", ticket_id, kind <> 'reversal'
      ), * from entries
    )
    select id from taken t where ${changedAfterExport}`);

  await tx
    .update(tickets)
    .set({ flags: sql`array_remove(${tickets.flags}, 'changed_after_export')` })
    .where(
      among(
        tickets.id,
        corrected.map(({ id }) => id),
      ),
    );
}
