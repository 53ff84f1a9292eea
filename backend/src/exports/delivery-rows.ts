import { sql } from "drizzle-orm";
import type { Transaction } from "../db/database";
import {
  type Cells,
  copyOfPaid,
  localDate,
  localTime,
  namesOf,
  plainText,
  reversalOfPaid,
  selectList,
  utcTime,
} from "./cells";
import { hasLedgerRow } from "./due";

const ledgerRows = sql`export_deliveries r where r.delivery_id = d.id and r.kind <> 'repeat'`;

const joinPaid = sql`join lateral (
    select * from ${ledgerRows} order by r.batch desc, r.kind = 'reversal' limit 1
  ) paid on paid.kind <> 'reversal'`;

function cellsOf(timeZone: string): Cells {
  const unloadedAt = sql`d.unloaded_at`;
  return {
    kind: sql`case when exists (select from ${ledgerRows}) then 'replacement' else 'delivery' end`,
    delivery_id: sql`d.id`,
    version: sql`d.version`,
    load_id: sql`d.load_id`,
    plant: plainText(sql`plants.name`),
    unload_date: localDate(unloadedAt, timeZone),
    unload_time: localTime(unloadedAt, timeZone),
    unloaded_at_utc: utcTime(unloadedAt),
    lbs: sql`d.scale_lbs`,
    scale_lbs: sql`d.scale_lbs`,
    gross_lbs: sql`d.gross_lbs`,
    tare_lbs: sql`d.tare_lbs`,
    hauler: plainText(sql`users.name`),
    truck: plainText(sql`trucks.code`),
    edit_reason: plainText(sql`d.edit_reason`),
    earlier_batch: sql`null::integer`,
  };
}

/**
 * Writes the deliveries of the batch's loads, and any that were added, corrected or voided on a load
 * of an earlier batch. Over all batches, the `lbs` column counts each delivery once.
 */
export async function writeDeliveryRows(
  tx: Transaction,
  batch: number,
  timeZone: string,
): Promise<void> {
  const cells = cellsOf(timeZone);
  await tx.execute(sql`
    with uncounted as materialized (
      select * from deliveries d
      where not exists (select from ${ledgerRows} and r.version = d.version)
    ), due as (
      select * from uncounted d where (
        select true from tickets t where t.load_id = d.load_id and ${hasLedgerRow} limit 1)
    ), entries as (
      select ${selectList(cells)} from due d
        join plants on plants.id = d.plant_id
        join loads on loads.id = d.load_id
        join shifts on shifts.id = loads.shift_id
        join users on users.id = shifts.hauler_id
        join trucks on trucks.id = shifts.truck_id
      where not d.voided
      union all
      select ${reversalOfPaid(cells, sql`d.edit_reason`)} from due d ${joinPaid}
      union all
      select ${copyOfPaid(cells, { kind: sql`'repeat'`, lbs: sql`0` })} from deliveries d ${joinPaid}
      where paid.version = d.version
        and d.load_id = any(array(select distinct load_id from export_rows where batch = ${batch}))
    )
    insert into export_deliveries (batch, line, ${namesOf(cells)})
    select ${batch}, row_number() over (
      order by unloaded_at_utc collate "C", delivery_id, kind <> 'reversal'
    ), * from entries`);
}
