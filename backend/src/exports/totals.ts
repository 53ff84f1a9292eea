import { sql } from "drizzle-orm";

/** The control totals of ledger rows, or of rows that would be: any with a `kind`, a `ticket_id` and `lbs`. */
export const totals = {
  rowCount: sql`count(*)`.mapWith(Number),
  totalLbs: sql`coalesce(sum(lbs), 0)`.mapWith(Number),
  ticketCount: sql`count(*) filter (where kind in ('ticket', 'late'))`.mapWith(
    Number,
  ),
  lateCount: sql`count(*) filter (where kind = 'late')`.mapWith(Number),
  correctionCount:
    sql`count(distinct ticket_id) filter (where kind in ('reversal', 'replacement'))`.mapWith(
      Number,
    ),
};
