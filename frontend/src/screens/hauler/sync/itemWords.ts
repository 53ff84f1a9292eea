import { formatLbs, formatTruck, joinWithDots } from "@milkshed/domain/format";
import { nameOfOperation } from "@milkshed/domain/operation-names";
import type { Operation } from "@milkshed/domain/operations";
import type { IconName } from "@/components/Icon";
import { findTicket } from "@/day/loads";
import { byId } from "@/sync/fold";
import type { HaulView, QueueItem } from "@/sync/views";

export const itemIcons: Record<QueueItem["kind"], IconName> = {
  shift: "play-outline",
  shiftEvent: "time-outline",
  stopEvent: "trail-sign-outline",
  load: "water-outline",
  loadEvent: "water-outline",
  seals: "lock-closed-outline",
  ticket: "receipt-outline",
  ticketRevision: "receipt-outline",
  delivery: "business-outline",
  deliveryRevision: "business-outline",
  message: "chatbubble-outline",
};

/** The farm, plant or truck that an operation concerns, and its pounds. */
function factsOf(
  { kind, body }: Operation,
  haul: HaulView,
): { name?: string; lbs?: number } {
  switch (kind) {
    case "shift": {
      const truck = byId(haul.trucks, body.truckId);
      return { name: truck && formatTruck(truck.code) };
    }
    case "stopEvent":
      return { name: haul.producers[body.producerId]?.name };
    case "ticket":
      return { name: haul.producers[body.producerId]?.name, lbs: body.lbs };
    case "ticketRevision": {
      const entry = body.entry ?? findTicket(haul, body.ticketId)?.ticket;
      return {
        name: entry && haul.producers[entry.producerId]?.name,
        lbs: entry?.lbs,
      };
    }
    case "delivery":
      return {
        name: byId(haul.plants, body.plantId)?.name,
        lbs: body.scaleLbs,
      };
    case "deliveryRevision": {
      const entry =
        body.entry ??
        byId(
          haul.loads.flatMap(({ deliveries }) => deliveries),
          body.deliveryId,
        );
      return {
        name: byId(haul.plants, entry?.plantId)?.name,
        lbs: entry?.scaleLbs,
      };
    }
    default:
      return {};
  }
}

export function describeOperation(
  operation: Operation,
  haul: HaulView,
): { title: string; detail?: string } {
  const { name, lbs } = factsOf(operation, haul);
  return {
    title: joinWithDots(nameOfOperation(operation), name),
    detail: lbs === undefined ? undefined : formatLbs(lbs),
  };
}
