import { codeKey } from "@milkshed/domain/barcodes";
import {
  type Operation,
  type OperationKind,
  parentOf,
  subjectOf,
} from "@milkshed/domain/operations";
import type { Haul } from "@milkshed/domain/records/snapshot";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { byId } from "./fold";

/** The server's rows, and the same with the queue folded over them. */
export interface Standing {
  stored: Haul;
  shown: Haul;
}

/** For each kind, the earlier operations on its load that the server would judge differently if it went first. */
const followsOnLoad: Partial<Record<OperationKind, OperationKind[]>> = {
  // Voiding a load's only delivery opens it to tickets again.
  ticket: ["deliveryRevision"],
  delivery: ["ticket", "ticketRevision"],
  loadEvent: ["ticket", "ticketRevision", "delivery", "deliveryRevision"],
};

function loadIdOf({ kind, body }: Operation, shown: Haul): string | undefined {
  if (kind === "load") return body.id;
  if (kind === "ticketRevision")
    return byId(shown.tickets, body.ticketId)?.loadId;
  if (kind === "deliveryRevision")
    return byId(shown.deliveries, body.deliveryId)?.loadId;
  return "loadId" in body ? body.loadId : undefined;
}

function follows(
  operation: Operation,
  earlier: Operation,
  shown: Haul,
): boolean {
  if (parentOf(operation) === earlier.body.id) return true;
  if (subjectOf(operation) === subjectOf(earlier)) return true;

  const { kind, body } = operation;
  if (followsOnLoad[kind]?.includes(earlier.kind))
    return loadIdOf(operation, shown) === loadIdOf(earlier, shown);

  const needsEmptyTruck =
    kind === "load" || (kind === "shiftEvent" && body.type === "end");
  return (
    needsEmptyTruck &&
    earlier.kind === "loadEvent" &&
    byId(shown.loads, earlier.body.loadId)?.shiftId === parentOf(operation)
  );
}

/** A version of a ticket, as far as it takes up room and a vial. */
type Claim = Pick<TicketEntry, "lbs" | "sampleBarcode"> & {
  id: string;
  loadId?: string;
};

function claimOf(operation: Operation, shown: Haul): Claim | null {
  const { kind, body } = operation;
  if (kind === "ticket") return body;
  if (kind !== "ticketRevision" || !body.entry) return null;
  return {
    ...body.entry,
    id: body.ticketId,
    loadId: loadIdOf(operation, shown),
  };
}

/** What a load would weigh with each of its tickets at its heaviest version. */
function heaviestTotal(claims: readonly Claim[]): number {
  const heaviest = new Map<string, number>();
  for (const { id, lbs = 0 } of claims)
    heaviest.set(id, Math.max(lbs, heaviest.get(id) ?? 0));
  return [...heaviest.values()].reduce((sum, lbs) => sum + lbs, 0);
}

/** Whether a ticket counts on room or a vial that an earlier correction or void has yet to free. */
function needsFreeing(
  operation: Operation,
  earlier: readonly Operation[],
  { stored, shown }: Standing,
): boolean {
  const claim = claimOf(operation, shown);
  const revisedIds = earlier
    .filter(({ kind }) => kind === "ticketRevision")
    .map(subjectOf);
  if (!claim || revisedIds.length === 0) return false;

  // Any unanswered version may be the one that the server has.
  const possible: Claim[] = [
    ...stored.tickets.filter(({ voided }) => !voided),
    ...earlier.flatMap((other) => claimOf(other, shown) ?? []),
  ];
  const beingRevised = possible.filter(({ id }) => revisedIds.includes(id));
  const vial = codeKey(claim.sampleBarcode ?? "");
  if (
    beingRevised.some(
      ({ sampleBarcode }) => sampleBarcode && codeKey(sampleBarcode) === vial,
    )
  )
    return true;

  const aboard = ({ loadId }: Claim): boolean => loadId === claim.loadId;
  const shift = byId(shown.shifts, byId(shown.loads, claim.loadId)?.shiftId);
  return (
    beingRevised.some(aboard) &&
    heaviestTotal([...possible.filter(aboard), claim]) >
      (shift?.capacityLbs ?? 0)
  );
}

/** Whether an operation must wait for any of the earlier ones, which the server has neither stored nor held. */
export function mustWait(
  operation: Operation,
  earlier: readonly Operation[],
  standing: Standing,
): boolean {
  return (
    earlier.some((other) => follows(operation, other, standing.shown)) ||
    needsFreeing(operation, earlier, standing)
  );
}
