import {
  checkHaulerMayChange,
  checkTakesTickets,
} from "@milkshed/domain/loads";
import type {
  ChartRow,
  Producer,
  Tank,
} from "@milkshed/domain/records/masters";
import type { Pickup } from "@milkshed/domain/records/stop";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { refusals } from "@milkshed/domain/refusals";
import { isRepeatPickup } from "@milkshed/domain/ticket-flags";
import type { SavedTicket } from "@/day/loads";
import { routesInTurn } from "@/day/routes";
import type { HaulView, RouteView, StopView } from "@/sync/views";

/** Where a ticket is being written. Each part is missing until it has been chosen. */
export interface Place {
  producer: Producer | null;
  tanks: Tank[];
  tank: Tank | null;
  chart: { id: string; rows: ChartRow[] } | null;
}

/** When the tank's milk was taken, if that is close enough to `at` to make another ticket a repeat. */
export function takenAt(
  haul: HaulView,
  tankId: string,
  at: string,
  exceptTicketId?: string,
): string | null {
  const tickets = haul.loads
    .flatMap((load) => load.tickets)
    .filter((ticket) => ticket.tankId === tankId);
  const last = haul.tankHistories[tankId]?.lastPickup;
  const pickups: Pick<Pickup, "id" | "pickedAt">[] = [
    ...tickets.filter(({ voided }) => !voided),
    ...(last ? [last] : []),
  ];
  const times = pickups
    .filter(
      ({ id, pickedAt }) =>
        id !== exceptTicketId && isRepeatPickup(at, pickedAt),
    )
    .map(({ pickedAt }) => pickedAt);
  return times.sort().at(-1) ?? null;
}

/** The tanks that have a chart and no pickup within the repeat window of `at`. */
export function findUnpumpedTanks(
  haul: HaulView,
  tanks: readonly Tank[],
  at: string,
): Tank[] {
  return tanks.filter(
    ({ id, chartId }) => chartId && takenAt(haul, id, at) === null,
  );
}

/** The route that a pickup counts on: the one it was opened from, unless the farm waits on another of today's. */
export function routeFor(
  haul: HaulView,
  producerId: string | undefined,
  openedFrom: string | undefined,
  at: string,
): string | null {
  const stopOn = ({ stops }: RouteView): StopView | undefined =>
    stops.find((stop) => stop.producerId === producerId);
  const withFarm = routesInTurn(haul, Date.parse(at)).filter(stopOn);
  const route =
    withFarm.find(({ id }) => id === openedFrom) ??
    withFarm.find((other) => stopOn(other)?.status !== "picked_up");
  return route?.id ?? openedFrom ?? withFarm[0]?.id ?? null;
}

/** Why the hauler may not correct or void a ticket, or null if they may. A refused one can always be fixed. */
export function whyLocked(
  haul: HaulView,
  { ticket, load }: SavedTicket,
): string | null {
  // The office undoes a void by returning the ticket.
  if (ticket.voided && ticket.reviewState !== "rejected")
    return refusals.already_voided[1];
  if (haul.refusals[ticket.id]) return null;
  return checkHaulerMayChange(load.status, ticket)?.message ?? null;
}

/** Why the truck cannot take a new ticket now, or null if it can. */
export function whyNoPickups({
  shift,
  load,
}: HaulView): "off_shift" | "delivering" | null {
  if (!shift) return "off_shift";
  return load && checkTakesTickets(load.status) ? "delivering" : null;
}

/** Whether the server refused the ticket or the office returned it, so that it waits for a fix. */
export function isSentBack({
  voided,
  reviewState,
  syncState,
}: Ticket): boolean {
  return reviewState === "rejected" || (syncState === "error" && !voided);
}

/** The next tank to pump, while the hauler is still at the farm of the load's newest ticket. */
export function nextTank(
  haul: HaulView,
  { ticket, load }: SavedTicket,
  tanks: readonly Tank[],
): Tank | null {
  if (
    load.status !== "open" ||
    ticket.voided ||
    load.tickets.at(-1)?.id !== ticket.id
  )
    return null;
  return findUnpumpedTanks(haul, tanks, ticket.pickedAt)[0] ?? null;
}
