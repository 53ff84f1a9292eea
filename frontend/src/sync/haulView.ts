import { isUnderway } from "@milkshed/domain/loads";
import { subjectOf } from "@milkshed/domain/operations";
import type {
  Haul,
  Snapshot,
  TankHistory,
} from "@milkshed/domain/records/snapshot";
import { routeStatusOf, stopsOf } from "@milkshed/domain/stops";
import { expectedLbs } from "@milkshed/domain/usual-weight";
import { byId } from "./fold";
import type { NamedMasters } from "./namedMasters";
import { ownRoutes, type StoredNotice, wordNotice } from "./notices";
import type { UnsettledStep } from "./unsettled";
import type { HaulView, LoadView, RouteView } from "./views";

function loadViews({ shifts, loads, tickets, deliveries }: Haul): LoadView[] {
  return loads.map((load) => {
    const shift = byId(shifts, load.shiftId);
    return {
      ...load,
      truckId: shift?.truckId ?? "",
      capacityLbs: shift?.capacityLbs ?? 0,
      tickets: tickets.filter(({ loadId }) => loadId === load.id),
      deliveries: deliveries.filter(({ loadId }) => loadId === load.id),
    };
  });
}

/** A tank's last pickup counts the tickets on this phone, so that a repeat is noticed with no signal. */
function tankHistoriesOf({
  tankHistories,
  tickets,
}: Snapshot): Record<string, TankHistory> {
  const histories: Record<string, TankHistory> = {};
  for (const history of tankHistories) {
    const isHere = byId(tickets, history.lastPickup?.id);
    histories[history.tankId] = isHere
      ? { ...history, lastPickup: null }
      : history;
  }
  for (const { id, tankId, pickedAt, voided } of tickets) {
    const { recentLbs = [], lastPickup } = histories[tankId] ?? {};
    const isLatest =
      !lastPickup || Date.parse(pickedAt) >= Date.parse(lastPickup.pickedAt);
    if (isLatest && !voided)
      histories[tankId] = { tankId, recentLbs, lastPickup: { id, pickedAt } };
  }
  return histories;
}

function routeViews(
  shown: Snapshot,
  { tankIds }: NamedMasters,
  histories: Record<string, TankHistory>,
): RouteView[] {
  const pickups = [
    ...shown.otherPickups.filter(({ id }) => !byId(shown.tickets, id)),
    ...shown.tickets.filter(({ voided }) => !voided),
  ];
  return ownRoutes(shown)
    .map((route) => {
      const stops = stopsOf(route, pickups, shown.stopMarks).map((stop) => {
        const tanks = tankIds[stop.producerId] ?? [];
        return {
          ...stop,
          tankCount: tanks.length,
          expectedLbs: expectedLbs(tanks.flatMap((id) => histories[id] ?? [])),
        };
      });
      return { ...route, stops, status: routeStatusOf(stops) };
    })
    .sort(
      (a, b) => a.date.localeCompare(b.date) || a.name.localeCompare(b.name),
    );
}

function refusalsOf(steps: readonly UnsettledStep[]): Record<string, string> {
  const refusals: Record<string, string> = {};
  for (const step of steps) {
    if (step.refusal) refusals[subjectOf(step)] = step.refusal;
    else delete refusals[subjectOf(step)];
  }
  return refusals;
}

function odometersOf(
  shown: Snapshot,
  steps: readonly UnsettledStep[],
): Record<string, number> {
  const odometers = { ...shown.odometers };
  for (const step of steps) {
    const shift = byId(shown.shifts, subjectOf(step));
    if (shift && !step.refusal)
      odometers[shift.truckId] = shift.endOdo ?? shift.startOdo;
  }
  return odometers;
}

/** Arranges the folded rows for the screens. */
export function haulViewOf(
  shown: Snapshot,
  steps: readonly UnsettledStep[],
  masters: NamedMasters,
  notices: readonly StoredNotice[],
): Omit<HaulView, "ready"> {
  const { producers, trucks, plants } = masters;
  const loads = loadViews(shown);
  const shift = shown.shifts.filter(({ endedAt }) => !endedAt).pop() ?? null;
  const tankHistories = tankHistoriesOf(shown);
  return {
    user: shown.user,
    dairy: shown.dairy,
    shift,
    load:
      loads
        .filter(
          ({ shiftId, status }) => shiftId === shift?.id && isUnderway(status),
        )
        .pop() ?? null,
    shifts: shown.shifts,
    loads,
    routes: routeViews(shown, masters, tankHistories),
    returned: shown.tickets.filter(
      ({ reviewState, voided }) => reviewState === "rejected" && !voided,
    ),
    refusals: refusalsOf(steps),
    producers,
    tankHistories,
    trucks,
    plants,
    odometers: odometersOf(shown, steps),
    notices: notices.map((notice) => ({
      id: notice.id,
      text: wordNotice(notice, producers, plants),
    })),
  };
}
