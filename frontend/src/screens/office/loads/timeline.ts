import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import type { StopProgress } from "@milkshed/domain/endpoints/routes";

export type TimelineEntry = { key: string; at: string | null } & (
  | { ticket: LoadDetail["tickets"][number] }
  | { delivery: LoadDetail["deliveries"][number] }
  | { stop: StopProgress; number: number }
);

/** A load's tickets and skips in the order that they happened, then its stops to come or its deliveries. */
export function timelineOf({
  tickets,
  deliveries,
  route,
  status,
  closedAt,
}: LoadDetail): TimelineEntry[] {
  const stops = (route?.progress ?? []).map((stop, index) => ({
    key: stop.producerId,
    at: stop.skip?.at ?? null,
    stop,
    number: index + 1,
  }));
  const skipped = stops.filter(({ at }) => at && (!closedAt || at <= closedAt));
  const visited = [
    ...tickets.map((ticket) => ({
      key: ticket.id,
      at: ticket.pickedAt,
      ticket,
    })),
    ...skipped,
  ];
  return [
    ...visited.sort((a, b) => String(a.at).localeCompare(String(b.at))),
    ...stops.filter(
      ({ stop }) => status === "open" && stop.status === "pending",
    ),
    ...deliveries.map((delivery) => ({
      key: delivery.id,
      at: delivery.unloadedAt,
      delivery,
    })),
  ];
}
