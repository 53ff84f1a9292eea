import type { DeliveryEntry } from "./records/delivery";
import type { LoadEvent, LoadStatus } from "./records/load";
import type { ReviewState } from "./records/ticket";
import { type Problem, problem } from "./refusals";

export const VARIANCE_LIMIT_PERCENT = 2;

/** A load with milk aboard. It blocks a new load and the end of its shift. */
export function isUnderway(status: LoadStatus): boolean {
  return status === "open" || status === "delivering";
}

export function ticketTotal(
  tickets: readonly { lbs: number; voided: boolean }[],
): number {
  return tickets.reduce((sum, { lbs, voided }) => sum + (voided ? 0 : lbs), 0);
}

export function scaleTotal(
  deliveries: readonly { scaleLbs: number; voided: boolean }[],
): number {
  return deliveries.reduce(
    (sum, { scaleLbs, voided }) => sum + (voided ? 0 : scaleLbs),
    0,
  );
}

/** The most pounds that a ticket may hold. One being corrected may always keep its own. */
export function roomFor(
  load: { capacityLbs: number; totalLbs: number },
  ownLbs = 0,
): number {
  return Math.max(0, load.capacityLbs - load.totalLbs) + ownLbs;
}

export interface Variance {
  /** Scale less tickets: negative when the scale is under. */
  lbs: number;
  percent: number;
  flagged: boolean;
}

export function varianceOf(ticketLbs: number, scaleLbs: number): Variance {
  const lbs = scaleLbs - ticketLbs;
  return {
    lbs,
    percent: ticketLbs === 0 ? 100 * Math.sign(lbs) : (100 * lbs) / ticketLbs,
    flagged: 100 * Math.abs(lbs) > VARIANCE_LIMIT_PERCENT * ticketLbs,
  };
}

/** The pounds still to deliver. A remainder within the variance limit is shrink, and counts as 0. */
export function getUndeliveredLbs(load: {
  totalLbs: number;
  scaleLbs: number;
}): number {
  const { lbs, flagged } = varianceOf(load.totalLbs, load.scaleLbs);
  return flagged && lbs < 0 ? -lbs : 0;
}

export function checkTakesTickets(status: LoadStatus): Problem | null {
  if (status === "open") return null;
  return problem(
    "loadId",
    status === "delivering" ? "load_delivering" : "load_closed",
  );
}

/** Resubmitting a rejected ticket is the one change that a hauler may make to a finished load. */
export function checkHaulerMayChange(
  status: LoadStatus,
  resubmitted?: { reviewState: ReviewState },
): Problem | null {
  return isUnderway(status) || resubmitted?.reviewState === "rejected"
    ? null
    : problem("loadId", "load_closed");
}

export function checkWeights({
  scaleLbs,
  grossLbs,
  tareLbs,
}: DeliveryEntry): Problem | null {
  const agree =
    grossLbs && tareLbs
      ? grossLbs - tareLbs === scaleLbs
      : !grossLbs && !tareLbs;
  return agree ? null : problem("scaleLbs", "weights_disagree");
}

/** Whether a load may take the status that an event asks for. Asking for the one it has is harmless. */
export function checkLoadEvent(
  load: { status: LoadStatus; totalLbs: number; scaleLbs: number },
  { status, reason }: Pick<LoadEvent, "status" | "reason">,
): Problem | null {
  if (status === load.status) return null;
  if (!isUnderway(load.status)) return problem("status", "load_closed");
  if (status === "open") return problem("status", "load_delivering");
  if (status === "closed" && load.scaleLbs === 0)
    return problem("status", "no_delivery");
  if (status === "cancelled" && load.totalLbs > 0 && !reason)
    return problem("reason", "reason_required");
  return null;
}

/** A load underway is delivering for as long as it has a standing delivery. */
export function statusAfterDelivery(
  status: LoadStatus,
  scaleLbs: number,
): LoadStatus {
  if (!isUnderway(status)) return status;
  return scaleLbs > 0 ? "delivering" : "open";
}
