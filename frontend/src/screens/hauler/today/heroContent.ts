import { formatLbs, joinWithDots, plural } from "@milkshed/domain/format";
import { roomFor, scaleTotal } from "@milkshed/domain/loads";
import type { Action } from "@/components/ActionButton";
import { usualPlant } from "@/day/loads";
import { producerName } from "@/day/names";
import type { NextStep, RouteStop } from "@/day/nextStep";
import type { HaulView, RouteView } from "@/sync/views";
import type { HaulerNavigation } from "../useHaulerNavigation";

export interface HeroContent {
  title: string;
  detail: string;
  action: Action;
  /** A quieter way on, for when the day goes otherwise. */
  aside?: Action;
}

interface Scene {
  haul: HaulView;
  routes: RouteView[];
  /** How far the next stop is, in words. */
  distance: string | null;
  navigation: HaulerNavigation;
}

function offShiftTitle(routes: RouteView[]): string {
  if (routes.length === 0) return "No routes today";
  return routes.every(({ status }) => status === "done")
    ? "All done for today"
    : `${plural(routes.length, "route")} today`;
}

/** The next step in the hauler's words, with the button that takes it. */
export function heroContent(
  step: NextStep,
  { haul, routes, distance, navigation }: Scene,
): HeroContent {
  const pickUp = (label: string, next?: RouteStop): Action => ({
    label,
    icon: "barcode-outline",
    onPress: () =>
      navigation.navigate(
        "Pickup",
        next && { producerId: next.stop.producerId, routeId: next.route.id },
      ),
  });
  const deliver = (label: string): Action => ({
    label,
    icon: "business-outline",
    onPress: () => navigation.navigate("Delivery"),
  });
  const anotherFarm = pickUp("Start pickup at another farm");

  switch (step.kind) {
    case "startShift":
      return {
        title: offShiftTitle(routes),
        detail: routes.some(({ status }) => status !== "done")
          ? "Scan your truck to get going"
          : "You can still pick up at any farm",
        action: {
          label: "Start shift",
          icon: "play",
          onPress: () => navigation.navigate("StartShift"),
        },
      };
    case "pickUp": {
      const { route, stop } = step.next;
      return {
        title: `Next: ${producerName(haul, stop.producerId)}`,
        detail: joinWithDots(
          `Stop ${route.stops.indexOf(stop) + 1} of ${route.stops.length}`,
          routes.length > 1 && route.name,
          distance,
        ),
        action: pickUp("Start pickup", step.next),
      };
    }
    case "pickUpAnywhere":
      return {
        title: "Ready for a pickup",
        detail: "Scan the tank at any farm",
        action: pickUp("Start pickup"),
        aside: haul.load?.totalLbs ? deliver("Deliver this load") : undefined,
      };
    case "makeRoom": {
      const { producerId, expectedLbs } = step.next.stop;
      const room = roomFor(step.load);
      return {
        title: "Next: deliver this load",
        detail:
          room > 0 && expectedLbs
            ? `${producerName(haul, producerId)} usually has ${formatLbs(expectedLbs)}, and there is room for ${formatLbs(room)}.`
            : "The truck is full.",
        action: deliver("Deliver"),
        aside: room > 0 ? pickUp("Start pickup anyway", step.next) : undefined,
      };
    }
    case "deliver":
      return {
        title: `Next: ${usualPlant(haul, step.load)?.name ?? "deliver this load"}`,
        detail: `${formatLbs(step.load.totalLbs)} to deliver`,
        action: deliver("Deliver"),
        aside: roomFor(step.load) > 0 ? anotherFarm : undefined,
      };
    case "finishDelivery":
      return {
        title: "Next: finish the delivery",
        detail: `${formatLbs(scaleTotal(step.load.deliveries))} of ${formatLbs(step.load.totalLbs)} unloaded`,
        action: deliver("Finish delivery"),
      };
    case "cancelEmptyLoad":
      return {
        title: "The open load is empty",
        detail: "Cancel it before you end the shift",
        action: {
          label: "Go to the load",
          icon: "water-outline",
          onPress: () => navigation.navigate("Tabs", { screen: "Load" }),
        },
        aside: anotherFarm,
      };
    case "endShift":
      return {
        title: "Every stop is done",
        detail: "The truck is empty",
        action: {
          label: "End shift",
          icon: "log-out-outline",
          onPress: () => navigation.navigate("EndShift"),
        },
        aside: anotherFarm,
      };
  }
}
