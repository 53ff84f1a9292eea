import { type Operation, readOperation } from "@milkshed/domain/operations";
import { enqueue } from "@/storage/outbox";
import { draft } from "@/storage/values";
import type { Books } from "./books";
import { leaveSuperseded } from "./settlement";
import type { SyncContext } from "./syncContext";
import { idOf, isRevision } from "./unsettled";
import type { Sendable } from "./views";

function onlyNew(
  entries: readonly Sendable[],
  { stored, items }: Books,
): Sendable[] {
  const { shifts, loads, tickets, deliveries, held } = stored;
  const known = new Set([
    ...items.map(idOf),
    ...[...shifts, ...loads, ...tickets, ...deliveries, ...held].map(
      ({ id }) => id,
    ),
    ...[...tickets, ...deliveries].map(({ version }) => version),
  ]);
  // A first ticket saved twice must not open a second, empty load.
  for (const { kind, body } of entries)
    if (kind === "ticket" && known.has(body.id)) known.add(body.loadId);
  return entries.filter((entry) => !known.has(idOf(entry)));
}

/** Commits to the outbox, or rejects with a sentence and changes nothing. */
export async function save(
  { ledger, user, now, report }: SyncContext,
  entries: readonly Sendable[],
  draftKey?: string,
): Promise<void> {
  try {
    await ledger.change(async (tx, books) => {
      await enqueue(tx, user.id, onlyNew(entries, books), now());
      if (entries.some(isRevision)) await leaveSuperseded(tx, user.id);
      if (draftKey) await draft(draftKey).erase(tx);
    });
  } catch (cause) {
    report("storage.save", cause);
    throw new Error(
      "Not saved: this phone could not store it. Free some space or reopen the app, then try again.",
      { cause },
    );
  }
}

/** The server could not even hold a malformed operation, so one is refused while the form is still open. */
export function wellFormed(operation: Operation): Operation {
  const read = readOperation(operation);
  if (!read)
    throw new Error(
      "Not saved: check the entries and this phone's date, then try again.",
    );
  return read;
}
