import type { RouteStatus } from "./records/masters";
import type { Pickup, StopEvent, StopMark } from "./records/stop";

export const skipReasonLabels = {
  milk_refused: "Milk refused",
  still_milking: "Still milking",
  no_milk: "No milk",
  road_closed: "Road closed",
  truck_full: "Truck full",
  other: "Other",
} as const;

export type SkipReason = keyof typeof skipReasonLabels;
export const skipReasons = Object.keys(skipReasonLabels) as [
  SkipReason,
  ...SkipReason[],
];

export const stopStatuses = ["pending", "picked_up", "skipped"] as const;
export type StopStatus = (typeof stopStatuses)[number];

export interface Stop {
  producerId: string;
  status: StopStatus;
  /** False for a stop that the hauler added, or picked up after the office took it off. */
  planned: boolean;
  pickups: Pickup[];
  skip: StopMark | null;
}

/** A route's stops in order, planned ones first. Pickups and marks of other routes are ignored. */
export function stopsOf(
  route: { id: string; stops: readonly string[] },
  allPickups: readonly Pickup[],
  allMarks: readonly StopMark[],
): Stop[] {
  const routePickups = allPickups.filter(({ routeId }) => routeId === route.id);
  const marks = allMarks.filter(({ routeId }) => routeId === route.id);
  const extras = [...marks.filter(({ added }) => added), ...routePickups];
  const producerIds = new Set([
    ...route.stops,
    ...extras.map(({ producerId }) => producerId),
  ]);

  return [...producerIds].map((producerId) => {
    const pickups = routePickups.filter(
      (pickup) => pickup.producerId === producerId,
    );
    const stop = {
      producerId,
      planned: route.stops.includes(producerId),
      pickups,
    };
    if (pickups.length > 0) return { ...stop, status: "picked_up", skip: null };
    const skip =
      marks.find((mark) => mark.producerId === producerId && mark.skipReason) ??
      null;
    return { ...stop, status: skip ? "skipped" : "pending", skip };
  });
}

export function routeStatusOf(
  stops: readonly { status: StopStatus }[],
): RouteStatus {
  const pending = stops.filter(({ status }) => status === "pending").length;
  if (pending === stops.length) return "planned";
  return pending === 0 ? "done" : "active";
}

/** A stop's mark after one more event. Adding a skipped stop makes it pending again. */
export function markAfter(
  before: StopMark | undefined,
  event: StopEvent,
): StopMark {
  const skip = event.type === "skip" ? event : null;
  return {
    routeId: event.routeId,
    producerId: event.producerId,
    added: event.type === "add" || (before?.added ?? false),
    skipReason: skip?.reason ?? null,
    tempC: skip?.tempC ?? null,
    note: skip?.note || null,
    at: event.at,
  };
}
