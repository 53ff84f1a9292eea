import { joinWithDots } from "@milkshed/domain/format";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { formatMoment, formatTime } from "@milkshed/domain/time";
import type { HaulView } from "@/sync/views";
import { isSentBack } from "./visit";

interface Subject {
  before: Ticket | null;
  routeId: string | null;
  producerId: string | undefined;
  now: string;
}

export function pickupHeading(
  haul: HaulView,
  { before, routeId, producerId, now }: Subject,
): { title: string; subtitle: string } {
  const { timeZone } = haul.dairy;
  if (before) {
    return {
      title: isSentBack(before) ? "Fix ticket" : "Edit ticket",
      subtitle: `Picked up ${formatMoment(before.pickedAt, timeZone)}`,
    };
  }
  const stops = haul.routes.find(({ id }) => id === routeId)?.stops ?? [];
  const place = stops.findIndex((stop) => stop.producerId === producerId) + 1;
  const stop =
    place > 0
      ? `Stop ${place} of ${stops.length}`
      : producerId && "Unplanned stop";
  return {
    title: "Pickup ticket",
    subtitle: joinWithDots(stop, formatTime(now, timeZone)),
  };
}
