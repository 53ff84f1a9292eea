import {
  checkHaulerMayChange,
  checkTakesTickets,
} from "@milkshed/domain/loads";
import type { ChangedFields } from "@milkshed/domain/records/revision";
import {
  type TicketEntry,
  type TicketInput,
  ticketInputSchema,
  type TicketRevision,
} from "@milkshed/domain/records/ticket";
import { Refusal, refuseOn } from "@milkshed/domain/refusals";
import { mergeFlags } from "@milkshed/domain/ticket-flags";
import { eq } from "drizzle-orm";
import { only } from "../db/database";
import { type TicketRow, tickets } from "../db/schema/tickets";
import { type LockedLoad, lockLoad } from "../loads/lock";
import { recordChange } from "../sync/history";
import { revise, type Revising, type Subject } from "../sync/revisions";
import { synced } from "../sync/synced";
import { type Applied, byOffice, officeBacks, type Work } from "../sync/work";
import { judgeTicket } from "./judge";
import { addToTotal, insertTicket } from "./store";

function fieldsOf(ticket: TicketInput | TicketRow): ChangedFields {
  const {
    producerId,
    tankId,
    reading,
    endReading = null,
    lbs = null,
    tempC,
    sampleBarcode,
    pickedAt,
    note = null,
  } = ticket;
  return {
    producerId,
    tankId,
    reading,
    endReading,
    lbs,
    tempC,
    sampleBarcode,
    pickedAt,
    note,
  };
}

async function create(
  work: Work,
  load: LockedLoad,
  input: TicketInput,
  mending?: Revising,
): Promise<TicketRow> {
  if (!officeBacks(work) && !mending?.mayBeLate)
    refuseOn(checkTakesTickets(load.status));
  const { receivedAt } = work;
  const keyed = byOffice(work) && !mending;
  const flags = mergeFlags([], {
    keyed,
    released: officeBacks(work) && !keyed,
  });
  const judged = await judgeTicket(work, load, input, {
    lbs: 0,
    flags,
    receivedAt,
  });

  const { id, loadId, lat = null, lng = null } = input;
  const edit = mending?.edit ?? {
    version: id,
    editedBy: null,
    editReason: null,
  };
  return insertTicket(work.tx, {
    id,
    loadId,
    lat,
    lng,
    receivedAt,
    ...judged,
    ...edit,
  });
}

async function updateTicket(
  work: Work,
  load: LockedLoad,
  before: TicketRow,
  entry: TicketEntry | null,
  { edit, mayBeLate }: Revising,
): Promise<TicketRow> {
  if (!mayBeLate)
    refuseOn(checkHaulerMayChange(load.status, entry ? before : undefined));
  // Only the office undoes a void: by an edit, or by rejecting it back to the hauler.
  const restores =
    entry && (officeBacks(work) || before.reviewState === "rejected");
  if (before.voided && !restores) throw new Refusal("already_voided");

  const { id, loadId, routeId, lat, lng } = before;
  const lbs = before.voided ? 0 : before.lbs;
  const flags = mergeFlags(before.flags, {
    changed_after_export: before.reviewState === "exported" || undefined,
    // Keeps the answer to a rejection out of the bulk approval of unflagged tickets.
    resubmitted:
      (before.reviewState === "rejected" && !byOffice(work)) || undefined,
  });
  const columns = entry
    ? await judgeTicket(
        work,
        load,
        { id, loadId, routeId, lat, lng, ...entry },
        { ...before, lbs, flags },
      )
    : { sampleKey: null, flags: mergeFlags(flags, { voided: true }) };

  const rows = await work.tx
    .update(tickets)
    .set({
      ...columns,
      ...edit,
      voided: !entry,
      reviewState: "new",
      rejectReason: null,
    })
    .where(eq(tickets.id, id))
    .returning();
  const after = only(rows);
  await addToTotal(work.tx, loadId, (entry ? after.lbs : 0) - lbs);
  return after;
}

const ticketSubject: Subject<TicketInput, TicketEntry, TicketRow> = {
  kind: "ticket",
  inputSchema: ticketInputSchema,
  fieldsOf,
  change: updateTicket,
  lock: async ({ tx }, id) =>
    (
      await tx.select().from(tickets).where(eq(tickets.id, id)).for("update")
    )[0],
  mend: async (work, { id, loadId, routeId, lat, lng }, entry, revising) =>
    create(
      work,
      await lockLoad(work, loadId),
      { id, loadId, routeId, lat, lng, ...entry },
      revising,
    ),
};

export async function addTicket(
  work: Work,
  input: TicketInput,
): Promise<Applied> {
  const load = await lockLoad(work, input.loadId);
  const ticket = await create(work, load, input);
  if (byOffice(work)) {
    await recordChange(work, {
      subjectId: ticket.id,
      action: "keyed",
      reason: input.reason,
      after: fieldsOf(ticket),
    });
  }
  return { reply: synced(ticket), haulerId: load.haulerId };
}

export async function reviseTicket(
  work: Work,
  revision: TicketRevision,
): Promise<Applied> {
  return {
    reply: revision,
    haulerId: await revise(work, ticketSubject, revision.ticketId, revision),
  };
}
