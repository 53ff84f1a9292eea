import {
  checkHaulerMayChange,
  getUndeliveredLbs,
  scaleTotal,
} from "@milkshed/domain/loads";
import type { Delivery } from "@milkshed/domain/records/delivery";
import type { Plant } from "@milkshed/domain/records/masters";
import type { Ticket } from "@milkshed/domain/records/ticket";
import type { HaulView, LoadView } from "@/sync/views";

/** The tickets or deliveries that have not been voided. */
export function standing<Item extends { voided: boolean }>(
  items: readonly Item[],
): Item[] {
  return items.filter(({ voided }) => !voided);
}

/** Each producer's pounds on a load, in the order they came aboard. */
export function lbsByProducer(load: LoadView): Map<string, number> {
  const shares = new Map<string, number>();
  for (const { producerId, lbs } of standing(load.tickets))
    shares.set(producerId, (shares.get(producerId) ?? 0) + lbs);
  return shares;
}

/** The plant that the load's route usually goes to. */
export function usualPlant(
  { routes, plants }: Pick<HaulView, "routes" | "plants">,
  load: LoadView,
): Plant | undefined {
  const routeId =
    load.routeId ?? load.tickets.find((ticket) => ticket.routeId)?.routeId;
  const plantId = routes.find(({ id }) => id === routeId)?.plantId;
  return plants.find(({ id, active }) => active && id === plantId);
}

/** The ticket total less what has been unloaded. */
export function getLbsAboard(load: LoadView): number {
  return getUndeliveredLbs({
    totalLbs: load.totalLbs,
    scaleLbs: scaleTotal(load.deliveries),
  });
}

export interface SavedTicket {
  ticket: Ticket;
  load: LoadView;
}

/** Finds one of the hauler's own recent tickets, with its load. */
export function findTicket(
  { loads }: Pick<HaulView, "loads">,
  ticketId: string,
): SavedTicket | null {
  for (const load of loads) {
    const ticket = load.tickets.find(({ id }) => id === ticketId);
    if (ticket) return { ticket, load };
  }
  return null;
}

/** A delivery can be corrected until its load closes, and a refused one until it is settled. */
export function mayCorrect(load: LoadView, delivery: Delivery): boolean {
  return !checkHaulerMayChange(load.status) || delivery.syncState === "error";
}

/** Whether `scaleLbs` is below the ticket total by more than the variance limit. */
export function isShortDelivery(load: LoadView, scaleLbs: number): boolean {
  return getUndeliveredLbs({ totalLbs: load.totalLbs, scaleLbs }) > 0;
}

/** Whether a split load has more left aboard than shrink explains. That is no variance until it closes. */
export function isPartDelivered(load: LoadView): boolean {
  return (
    load.status === "delivering" &&
    isShortDelivery(load, scaleTotal(load.deliveries))
  );
}
