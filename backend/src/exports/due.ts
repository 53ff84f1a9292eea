import type { Period } from "@milkshed/domain/pay-periods";
import { spanOf } from "@milkshed/domain/time";
import { type SQL, sql } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { readDairy } from "../masters/dairy";

/** What an export takes, as SQL on a ticket `t`. The preview and the export both go by it. */

export interface Span extends Period {
  timeZone: string;
  start: string;
  end: string;
}

/** Readies a transaction for the export's queries, and places the dates in the dairy's zone. */
export async function beginSpan(
  tx: Transaction,
  { from, to }: Period,
): Promise<Span> {
  // Compiling these wide statements takes longer than running them.
  await tx.execute(sql`set local jit = off; set local work_mem = '64MB'`);
  const { timeZone } = await readDairy(tx);
  return { from, to, timeZone, ...spanOf(from, to, timeZone) };
}

export function within({ start, end }: Span): SQL {
  return sql`(t.picked_at >= ${start} and t.picked_at < ${end})`;
}

export const changedAfterExport = sql`'changed_after_export' = any(t.flags)`;

// Not EXISTS: for rows that this transaction inserted there are no statistics, and the planner would scan the table.
export const hasLedgerRow = sql`(select count(*) from export_rows r where r.ticket_id = t.id) > 0`;

// Only a change brings a paid ticket back, so its flag spares all the others a look in the ledger.
const paidBefore = sql`(${changedAfterExport} and ${hasLedgerRow})`;

function inEarlierBatch(until: SQL): SQL {
  return sql`t.picked_at <@ (
    select coalesce(range_agg(tstzrange(starts_at, ${until})), '{}') from export_batches)`;
}

export function isDue(span: Span): SQL {
  return sql`(t.review_state = 'approved'
    and (${within(span)} or ${inEarlierBatch(sql`ends_at`)} or ${paidBefore}))`;
}

/** The kind of the row that pays a due ticket. */
export function kindOf(span: Span): SQL {
  // A period may be exported while it still runs. A pickup made after that did not miss it.
  const missed = inEarlierBatch(
    sql`least(ends_at, greatest(starts_at, created_at))`,
  );
  return sql`case
    when ${paidBefore} then 'replacement'
    when ${missed} or not ${within(span)} then 'late'
    else 'ticket' end`;
}

/** Joins the ledger row `paid` that stands for the ticket, and leaves out a ticket that has none. */
export const joinPaid = sql`join lateral (
    select * from export_rows r where ${changedAfterExport} and r.ticket_id = t.id
    order by r.batch desc, r.kind = 'reversal' limit 1
  ) paid on ${changedAfterExport} and paid.kind <> 'reversal'`;
