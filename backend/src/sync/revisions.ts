import type {
  ChangedFields,
  Revision,
} from "@milkshed/domain/records/revision";
import { Refusal, type RefusalCode } from "@milkshed/domain/refusals";
import { and, eq } from "drizzle-orm";
import type * as z from "zod";
import { among } from "../db/columns";
import { type OperationRow, operations } from "../db/schema/operations";
import { type LockedLoad, lockLoad } from "../loads/lock";
import { missingParent, requireOwner, requireReason } from "./guards";
import { recordChange } from "./history";
import { byOffice, officeBacks, type Work } from "./work";

/** The columns that say which revision made a record what it is. */
export interface Edit {
  version: string;
  editedBy: string | null;
  editReason: string | null;
}

export interface Revising {
  edit: Edit;
  /** Whether the load's status is no bar: the office backs the change, or it mends one that came in time. */
  mayBeLate: boolean;
}

/** What differs between revising a ticket and revising a delivery. */
export interface Subject<Input, Entry, Row> {
  kind: "ticket" | "delivery";
  inputSchema: z.ZodType<Input>;
  fieldsOf(record: Input | Row): ChangedFields;
  lock(work: Work, id: string): Promise<Row | undefined>;
  /** Stores a held record at last, with its corrected entry. */
  mend(work: Work, held: Input, entry: Entry, revising: Revising): Promise<Row>;
  change(
    work: Work,
    load: LockedLoad,
    row: Row,
    entry: Entry | null,
    revising: Revising,
  ): Promise<Row>;
}

// Any other refusal is made after the load's status has passed, so it shows that the operation came in time.
const mayHaveComeLate: (RefusalCode | null)[] = [
  "load_closed",
  "load_delivering",
  "changed_meanwhile",
  "handed_over",
  "parent_dismissed",
  "invalid",
];

/** The record's held operations that came before this one, oldest first. */
async function heldBefore(
  { tx }: Work,
  subjectId: string,
  revisionId: string,
): Promise<OperationRow[]> {
  const held = await tx
    .select()
    .from(operations)
    .where(
      and(eq(operations.state, "held"), eq(operations.subjectId, subjectId)),
    )
    .orderBy(operations.arrival);
  const own = held.findIndex(({ id }) => id === revisionId);
  return own < 0 ? held : held.slice(0, own);
}

/** The held revisions that a version was built on, and the stored version beneath them. */
function unwind(
  held: OperationRow[],
  version: string,
): { chain: OperationRow[]; base: unknown } {
  const chain: OperationRow[] = [];
  let base: unknown = version;
  for (const operation of held.toReversed()) {
    if (operation.id !== base) continue;
    chain.push(operation);
    base = (operation.body as Partial<Revision> | null)?.baseVersion;
  }
  return { chain, base };
}

async function versionConflict(
  work: Work,
  baseVersion: string,
): Promise<Refusal> {
  if (byOffice(work)) return new Refusal("stale_version");
  const arrived = await work.tx.$count(
    operations,
    eq(operations.id, baseVersion),
  );
  return new Refusal(arrived ? "changed_meanwhile" : "parent_missing");
}

async function setState(
  { tx }: Work,
  which: OperationRow[],
  state: OperationRow["state"],
): Promise<void> {
  if (which.length === 0) return;
  await tx
    .update(operations)
    .set({ state })
    .where(
      among(
        operations.id,
        which.map(({ id }) => id),
      ),
    );
}

/** Corrects or voids a ticket or a delivery, whether it is stored or still held. Returns its hauler's id. */
export async function revise<
  Input extends { loadId: string },
  Entry,
  Row extends { version: string },
>(
  work: Work,
  subject: Subject<Input, Entry, Row>,
  subjectId: string,
  revision: Revision & { entry: Entry | null },
): Promise<string> {
  const { entry, reason } = revision;
  // The record's first operation is the lock that its revisions and its release queue on.
  const [origin] = await work.tx
    .select()
    .from(operations)
    .where(eq(operations.id, subjectId))
    .for("update");
  if (origin?.kind !== subject.kind) throw await missingParent(work, subjectId);
  const sent = subject.inputSchema.safeParse(origin.body).data;
  if (!sent) throw new Refusal("invalid");

  const load =
    origin.state === "applied" ? await lockLoad(work, sent.loadId) : null;
  const haulerId = load?.haulerId ?? origin.authorId;
  requireOwner(work, haulerId);

  const held = await heldBefore(work, subjectId, revision.id);
  const { chain, base } = unwind(held, revision.baseVersion);
  const revising = {
    edit: {
      version: revision.id,
      editedBy: work.author.id,
      editReason: reason || null,
    },
    mayBeLate:
      officeBacks(work) ||
      held.some(({ code }) => !mayHaveComeLate.includes(code)),
  };

  const row = load && (await subject.lock(work, subjectId));
  let revised: Row | null = null;
  if (load && row) {
    const overrules =
      work.release !== undefined || (byOffice(work) && chain.length > 0);
    if (base !== row.version && !overrules)
      throw await versionConflict(work, revision.baseVersion);
    revised = await subject.change(work, load, row, entry, revising);
    await setState(work, byOffice(work) ? chain : held, "replaced");
  } else {
    if (origin.state !== "held" && byOffice(work))
      throw new Refusal("not_held");
    if (origin.state !== "held" && entry && !work.release)
      throw new Refusal("parent_dismissed");
    const asFirstSent = { ...work, receivedAt: origin.receivedAt };
    if (entry) revised = await subject.mend(asFirstSent, sent, entry, revising);
    await setState(work, held, "replaced");
    await setState(work, [origin], entry ? "applied" : "dismissed");
  }

  if (byOffice(work) || !entry) requireReason(reason);
  await recordChange(work, {
    subjectId,
    action: entry ? "edited" : "voided",
    reason,
    before: subject.fieldsOf(row ?? sent),
    after: entry && revised ? subject.fieldsOf(revised) : null,
  });
  return haulerId;
}
