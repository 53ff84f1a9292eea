import { plural } from "@milkshed/domain/format";
import type {
  Plant,
  Producer,
  RoutePlan,
} from "@milkshed/domain/records/masters";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { formatDay, plusDays } from "@milkshed/domain/time";
import { byId } from "./fold";
import { heldSteps } from "./unsettled";

/** Something that the office did. It is put in words only when shown, since a new farm's name may come later. */
export interface OfficeChange {
  type: keyof typeof wordings;
  /** The day that it concerns. */
  date: string;
  routeName?: string;
  producerIds?: string[];
  plantId?: string | null;
}

export type StoredNotice = OfficeChange & { id: string };

type Names = Record<"route" | "day" | "farms" | "plant", string>;

const wordings = {
  assigned: ({ route, day }) => `You have a new route for ${day}: ${route}.`,
  withdrawn: ({ route, day }) => `The office took you off ${route} for ${day}.`,
  withdrawnAfterPickup: ({ route, day }) =>
    `The office took you off ${route} for ${day}. Your tickets on it are kept.`,
  moved: ({ route, day }) => `The office moved ${route} to ${day}.`,
  added: ({ route, farms }) => `The office added ${farms} to ${route}.`,
  removed: ({ route, farms }) => `The office removed ${farms} from ${route}.`,
  removedAfterPickup: ({ route, farms }) =>
    `The office removed ${farms} from ${route}, but you have picked up there. Your ticket is kept.`,
  reordered: ({ route }) =>
    `The office changed the order of stops on ${route}.`,
  plant: ({ route, plant }) => `${route} now goes to ${plant}.`,
  accepted: ({ farms }) => `The office accepted your held ticket for ${farms}.`,
  dismissed: ({ farms }) =>
    `The office dismissed your held ticket for ${farms}. It no longer counts in the load.`,
} satisfies Record<string, (names: Names) => string>;

const MOST_FARMS_NAMED = 3;

export function wordNotice(
  change: OfficeChange,
  producers: Record<string, Producer>,
  plants: readonly Plant[],
): string {
  const farms = (change.producerIds ?? []).map(
    (id) => producers[id]?.name ?? "a new farm",
  );
  const named = [farms.slice(0, -1).join(", "), ...farms.slice(-1)].filter(
    Boolean,
  );
  return wordings[change.type]({
    route: change.routeName ?? "",
    day: formatDay(change.date),
    farms:
      farms.length > MOST_FARMS_NAMED
        ? plural(farms.length, "farm")
        : named.join(" and "),
    plant:
      plants.find(({ id }) => id === change.plantId)?.name ?? "another plant",
  });
}

export function ownRoutes({ routes, user }: Snapshot): RoutePlan[] {
  return routes.filter(
    ({ active, haulerId }) => active && haulerId === user.id,
  );
}

type RouteChange = Omit<OfficeChange, "date">;

function routeChanges(
  before: RoutePlan | undefined,
  after: RoutePlan | undefined,
  pickedIds: readonly string[],
): RouteChange[] {
  if (!before) return [{ type: "assigned" }];
  if (!after)
    return [
      { type: pickedIds.length > 0 ? "withdrawnAfterPickup" : "withdrawn" },
    ];

  const added = after.stops.filter((id) => !before.stops.includes(id));
  const gone = before.stops.filter((id) => !after.stops.includes(id));
  const removed = gone.filter((id) => !pickedIds.includes(id));
  const orderBefore = before.stops.filter((id) => !gone.includes(id));
  const orderAfter = after.stops.filter((id) => !added.includes(id));

  const changes = gone
    .filter((id) => pickedIds.includes(id))
    .map((id): RouteChange => ({
      type: "removedAfterPickup",
      producerIds: [id],
    }));
  if (removed.length > 0)
    changes.push({ type: "removed", producerIds: removed });
  if (added.length > 0) changes.push({ type: "added", producerIds: added });
  if (orderBefore.join() !== orderAfter.join())
    changes.push({ type: "reordered" });
  if (after.date !== before.date) changes.push({ type: "moved" });
  if (after.plantId && after.plantId !== before.plantId)
    changes.push({ type: "plant", plantId: after.plantId });
  return changes;
}

/** What the office did between two snapshots to the hauler's held tickets, and to the routes of last night and today. */
export function officeChanges(
  before: Snapshot,
  after: Snapshot,
  tickets: readonly Ticket[],
  today: string,
): OfficeChange[] {
  const routesBefore = ownRoutes(before);
  const routesAfter = ownRoutes(after);
  const days = [plusDays(today, -1), today];
  const current = new Map(
    [...routesBefore, ...routesAfter]
      .filter(({ date }) => days.includes(date))
      .map((route) => [route.id, route]),
  );

  const onRoutes = [...current.values()].flatMap((route) => {
    const was = byId(routesBefore, route.id);
    const now = byId(routesAfter, route.id);
    if (!was && route.date < today) return [];
    const { name, date } = now ?? route;
    const pickedIds = tickets
      .filter(({ routeId, voided }) => routeId === route.id && !voided)
      .map(({ producerId }) => producerId);
    return routeChanges(was, now, pickedIds).map((change) => ({
      ...change,
      date,
      routeName: name,
    }));
  });

  const onHeld = heldSteps(before).flatMap(({ kind, body }): OfficeChange[] => {
    if (kind !== "ticket" || byId(after.held, body.id)) return [];
    // Without its load, the snapshot cannot say how the ticket was settled.
    if (!byId(after.loads, body.loadId)) return [];
    const type =
      byId(after.tickets, body.id)?.voided === false ? "accepted" : "dismissed";
    return [{ type, date: today, producerIds: [body.producerId] }];
  });

  return [...onRoutes, ...onHeld];
}
