import type { ParsedOf, ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import type {
  approveTickets,
  approveUnflagged,
  previewUnflagged,
  rejectTicket,
  TicketFilter,
} from "@milkshed/domain/endpoints/review";
import { Refusal } from "@milkshed/domain/refusals";
import { isAsSeen, mayApprove, mayReject } from "@milkshed/domain/review";
import { and, eq, lte, type SQL, sql } from "drizzle-orm";
import { among } from "../db/columns";
import { only, type Queryable, type Transaction } from "../db/database";
import { loads, shifts } from "../db/schema/hauling";
import { type TicketRow, tickets } from "../db/schema/tickets";
import { recordChange } from "../sync/history";
import type { Work } from "../sync/work";
import { awaitsReview, conditionOf, isUnflagged } from "./filter";

export type Reviewing = Pick<Work, "tx" | "author" | "now">;

type Locked = Pick<
  TicketRow,
  "id" | "version" | "flags" | "reviewState" | "rejectReason"
> & {
  haulerId: string;
};
type Summary = ReplyOf<typeof previewUnflagged>;

const rejectedMeanwhile = (): Refusal =>
  new Refusal("stale_version", {
    message: "Someone else rejected this first. Look at it again.",
  });

function lockTickets(tx: Transaction, ids: string[]): Promise<Locked[]> {
  const { id, version, flags, reviewState, rejectReason } = tickets;
  return tx
    .select({
      id,
      version,
      flags,
      reviewState,
      rejectReason,
      haulerId: shifts.haulerId,
    })
    .from(tickets)
    .innerJoin(loads, eq(loads.id, tickets.loadId))
    .innerJoin(shifts, eq(shifts.id, loads.shiftId))
    .where(among(id, ids))
    .orderBy(id)
    .for("no key update", { of: tickets });
}

const summary = sql`count(*)::integer as count, coalesce(sum(lbs), 0)::float8 as lbs,
  json_build_object(
    'lastArrival', coalesce(max(arrival), 0),
    'digest', encode(sha256(coalesce(string_agg(uuid_send(version), '' order by version), '')), 'hex')
  ) as pin`;

/** Approves tickets, notes that in the history of each, and sums up what it approved. */
async function approveWhere(
  { tx, author, now }: Reviewing,
  which: SQL | undefined,
): Promise<Summary> {
  const { rows } = await tx.execute<Summary>(sql`
    with approved as (
      update tickets set review_state = 'approved', reject_reason = null where ${which}
      returning id, version, arrival, lbs
    ), noted as (
      insert into changes (subject_id, action, author_id, at)
      select id, 'approved', ${author.id}, ${now} from approved
    )
    select ${summary} from approved`);
  return only(rows);
}

/** Approving a ticket again changes nothing. `haulerIds` are those whose rejected ticket was taken back. */
export async function approve(
  reviewing: Reviewing,
  {
    ids,
    versions,
    flags,
    evenIfRejected,
  }: ParsedOf<typeof approveTickets>["body"],
): Promise<{ approved: number; haulerIds: string[] }> {
  const seen = new Map(
    ids.map((id, index) => [
      id,
      Array.isArray(versions) ? versions[index] : versions?.[id],
    ]),
  );
  const found = await lockTickets(reviewing.tx, ids);
  if (found.length < seen.size) throw new Refusal("not_found");
  const asSeen = found.every((ticket) =>
    isAsSeen(ticket, {
      version: versions ? (seen.get(ticket.id) ?? "") : ticket.version,
      flags: flags?.[ticket.id] ?? ticket.flags,
    }),
  );
  if (!asSeen) throw new Refusal("stale_version");
  const rejected = found.filter(
    ({ reviewState }) => reviewState === "rejected",
  );
  if (rejected.length > 0 && !evenIfRejected) throw rejectedMeanwhile();

  const waiting = found
    .filter(({ reviewState }) => mayApprove(reviewState))
    .map(({ id }) => id);
  const { count } = await approveWhere(reviewing, among(tickets.id, waiting));
  return {
    approved: count,
    haulerIds: [...new Set(rejected.map(({ haulerId }) => haulerId))],
  };
}

async function unflagged(
  db: Queryable,
  filter: TicketFilter,
): Promise<SQL | undefined> {
  return and(awaitsReview, isUnflagged, await conditionOf(db, filter));
}

export async function pinUnflagged(
  db: Queryable,
  filter: TicketFilter,
): Promise<Summary> {
  const { rows } = await db.execute<Summary>(
    sql`select ${summary} from tickets where ${await unflagged(db, filter)}`,
  );
  return only(rows);
}

export async function approvePinned(
  reviewing: Reviewing,
  { pin, ...filter }: ParsedOf<typeof approveUnflagged>["body"],
): Promise<number> {
  const approved = await approveWhere(
    reviewing,
    and(
      await unflagged(reviewing.tx, filter),
      lte(tickets.arrival, pin.lastArrival),
    ),
  );
  if (approved.pin.digest === pin.digest) return approved.count;
  throw new Refusal("stale_version", {
    message:
      "Some of these tickets have just changed, so none was approved. Check the new figures.",
  });
}

/** Returns the id of the hauler who gets the ticket back. */
export async function reject(
  reviewing: Reviewing,
  id: string,
  { reason, version }: ParsedOf<typeof rejectTicket>["body"],
): Promise<string> {
  const [ticket] = await lockTickets(reviewing.tx, [id]);
  if (!ticket) throw new Refusal("not_found");
  if (version && version !== ticket.version) throw new Refusal("stale_version");
  if (ticket.reviewState === "rejected") {
    if (ticket.rejectReason === reason) return ticket.haulerId;
    throw rejectedMeanwhile();
  }
  if (!mayReject(ticket.reviewState)) throw new Refusal("already_exported");

  await reviewing.tx
    .update(tickets)
    .set({ reviewState: "rejected", rejectReason: reason })
    .where(eq(tickets.id, id));
  await recordChange(reviewing, { subjectId: id, action: "rejected", reason });
  return ticket.haulerId;
}
