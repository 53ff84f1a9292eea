import { scaleTotal, ticketTotal } from "@milkshed/domain/loads";
import type { Shift } from "@milkshed/domain/records/shift";
import type { HaulView, LoadView } from "@/sync/views";
import { standing } from "./loads";

export interface ShiftSummary {
  loads: LoadView[];
  tickets: number;
  farms: number;
  skipped: number;
  pickedUpLbs: number;
  deliveredLbs: number;
  milliseconds: number;
  /** In the odometer's unit. Null until the shift ends. */
  distance: number | null;
}

export function summarizeShift(
  haul: Pick<HaulView, "loads" | "routes">,
  shift: Shift,
  now: number,
): ShiftSummary {
  const start = Date.parse(shift.startedAt);
  const end = shift.endedAt ? Date.parse(shift.endedAt) : null;
  const loads = haul.loads.filter(({ shiftId }) => shiftId === shift.id);
  const tickets = standing(loads.flatMap((load) => load.tickets));
  const skipTimes = haul.routes.flatMap(({ stops }) =>
    stops.flatMap(({ skip }) => (skip ? Date.parse(skip.at) : [])),
  );
  return {
    loads,
    tickets: tickets.length,
    farms: new Set(tickets.map(({ producerId }) => producerId)).size,
    skipped: skipTimes.filter((at) => at >= start && at <= (end ?? Infinity))
      .length,
    pickedUpLbs: ticketTotal(tickets),
    deliveredLbs: scaleTotal(loads.flatMap((load) => load.deliveries)),
    milliseconds: (end ?? now) - start,
    distance: shift.endOdo === null ? null : shift.endOdo - shift.startOdo,
  };
}
