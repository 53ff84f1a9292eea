import type { Point } from "@milkshed/domain/geo";
import { roomFor } from "@milkshed/domain/loads";
import type { LoadView, RouteView, StopView } from "@/sync/views";
import { standing } from "./loads";
import { type Day, nextStop, routesInTurn, workedAt } from "./routes";

export interface RouteStop {
  route: RouteView;
  stop: StopView;
}

export type NextStep =
  | { kind: "startShift" | "pickUpAnywhere" | "cancelEmptyLoad" | "endShift" }
  | { kind: "pickUp"; next: RouteStop }
  | { kind: "deliver" | "finishDelivery"; load: LoadView }
  | { kind: "makeRoom"; load: LoadView; next: RouteStop };

/** The stop to go to, among all of today's routes. */
export function nextRouteStop(
  day: Day,
  now: number,
  position: Point | null,
): RouteStop | null {
  const routes = routesInTurn(day, now);
  const stop = nextStop(
    day,
    routes.flatMap(({ stops }) => stops),
    position,
  );
  const route = stop && routes.find(({ stops }) => stops.includes(stop));
  return stop && route ? { route, stop } : null;
}

/** Whether the route of the load's newest ticket is done and `nextRoute` goes to a different plant. */
function isPlantChanging(
  day: Day,
  load: LoadView,
  nextRoute: RouteView,
): boolean {
  const routeId = standing(load.tickets).at(-1)?.routeId;
  const route = day.routes.find(({ id }) => id === routeId);
  if (route?.status !== "done" || !route.plantId || !nextRoute.plantId)
    return false;
  return route.plantId !== nextRoute.plantId;
}

/** The one thing that the hauler should do now. */
export function nextStep(day: Day, next: RouteStop | null): NextStep {
  const { shift, load } = day;
  if (!shift) return { kind: "startShift" };
  if (load?.status === "delivering") return { kind: "finishDelivery", load };

  const laden = load && load.totalLbs > 0 ? load : null;
  if (laden && next && isPlantChanging(day, laden, next.route))
    return { kind: "deliver", load: laden };

  const tooFull =
    laden !== null && roomFor(laden) < (next?.stop.expectedLbs ?? 1);
  if (next)
    return tooFull
      ? { kind: "makeRoom", load: laden, next }
      : { kind: "pickUp", next };

  const ranARoute = day.routes.some((route) => workedAt(day, route) > 0);
  if (!ranARoute && !tooFull) return { kind: "pickUpAnywhere" };
  if (laden) return { kind: "deliver", load: laden };
  return { kind: load ? "cancelEmptyLoad" : "endShift" };
}
