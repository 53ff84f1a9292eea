import type { ExportPreview } from "@milkshed/domain/endpoints/exports";
import type { Period } from "@milkshed/domain/pay-periods";
import type { ReviewState } from "@milkshed/domain/records/ticket";
import { dayOf } from "@milkshed/domain/time";
import { count, inArray, type SQL, sql } from "drizzle-orm";
import { only, type Transaction } from "../db/database";
import { operations } from "../db/schema/operations";
import { readHeld } from "../held/list";
import { beginSpan, isDue, joinPaid, kindOf, type Span, within } from "./due";
import { totals } from "./totals";

async function countHeld(tx: Transaction, span: Span): Promise<number> {
  const held = await readHeld(
    tx,
    inArray(operations.kind, ["ticket", "ticketRevision"]),
  );
  return held.filter(({ ticket, receivedAt }) => {
    const day = dayOf(ticket?.pickedAt ?? receivedAt, span.timeZone);
    return day >= span.from && day <= span.to;
  }).length;
}

async function countTickets(
  tx: Transaction,
  state: ReviewState,
  condition: SQL,
): Promise<number> {
  const rows = await tx
    .select({ tickets: count() })
    .from(sql`tickets t`)
    .where(sql`t.review_state = ${state} and ${condition}`);
  return only(rows).tickets;
}

export async function readPreview(
  tx: Transaction,
  period: Period,
): Promise<ExportPreview> {
  const span = await beginSpan(tx, period);
  const due = await tx.select(totals).from(sql`(
    select ${kindOf(span)} as kind, t.id as ticket_id, t.lbs
    from tickets t where ${isDue(span)} and not t.voided
    union all
    select 'reversal', t.id, -paid.lbs from tickets t ${joinPaid} where ${isDue(span)}
  ) entries`);

  const passedOver = sql`t.picked_at < ${span.start} and not t.voided and not ${isDue(span)}`;
  return {
    ...only(due),
    leftOut: {
      unreviewed: await countTickets(tx, "new", within(span)),
      rejected: await countTickets(tx, "rejected", within(span)),
      held: await countHeld(tx, span),
      earlier: await countTickets(tx, "approved", passedOver),
    },
  };
}
