import type { Point } from "@milkshed/domain/geo";
import type { Operation } from "@milkshed/domain/operations";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { isSameEntry } from "@/forms/ticket/isSameEntry";
import type { HaulView } from "@/sync/views";
import type { OpenPickup } from "./openPickup";
import { isSentBack } from "./visit";

interface Saving {
  haul: Pick<HaulView, "shift" | "load">;
  routeId: string | null;
  position: Point | null;
  at: string;
  newId: () => string;
}

/** What Save records: a correction, or a ticket with the load that its first ticket opens. */
export function pickupOperations(
  { id, before }: Pick<OpenPickup, "id" | "before">,
  entry: Omit<TicketEntry, "pickedAt">,
  { haul, routeId, position, at, newId }: Saving,
): Operation[] {
  if (before) {
    const { id: ticketId, version: baseVersion, pickedAt } = before;
    const corrected = { ...entry, pickedAt };
    // An edit that changes nothing must not send an approved ticket back to review.
    if (!isSentBack(before) && isSameEntry(before, corrected)) return [];
    return [
      {
        kind: "ticketRevision",
        body: { id, ticketId, baseVersion, at, entry: corrected },
      },
    ];
  }
  if (!haul.shift) throw new Error("Start a shift before saving a ticket.");

  const loadId = haul.load?.id ?? newId();
  const lat = position?.lat ?? null;
  const lng = position?.lng ?? null;
  const ticket: Operation = {
    kind: "ticket",
    body: { ...entry, id, loadId, routeId, lat, lng, pickedAt: at },
  };
  if (haul.load) return [ticket];
  return [
    {
      kind: "load",
      body: { id: loadId, shiftId: haul.shift.id, routeId, createdAt: at },
    },
    ticket,
  ];
}
