import type { Point } from "@milkshed/domain/geo";
import { SECOND } from "@milkshed/domain/time";
import type { LocationPermission, LocationService } from "@/services/location";
import { roadBetween } from "../fleet/roads";
import { onCondition, useConditions } from "./conditions";

const FIX_EVERY = 2 * SECOND;
const MOVE_EVERY = SECOND / 4;

let stops: (() => void)[] = [];

/** The GPS of a truck that goes where it is told. */
export const truckLocation: LocationService = {
  getPermission: async (): Promise<LocationPermission> =>
    useConditions.getState().locationDenied ? "denied" : "always",

  async requestPermission() {
    useConditions.setState({ locationDenied: false });
    return "always";
  },

  async start(onFixes) {
    await truckLocation.stop();
    function report(): void {
      const { place, locationDenied } = useConditions.getState();
      onFixes(
        locationDenied
          ? []
          : [{ ...place, at: Date.now(), speed: null, accuracy: 5 }],
      );
    }
    const timer = setInterval(report, FIX_EVERY);
    stops = [() => clearInterval(timer), onCondition("place", report)];
    report();
  },

  stop: async () => stops.splice(0).forEach((stop) => stop()),
};

/** Drives there in the given time, however far it is. */
export async function drive(to: Point, seconds: number): Promise<void> {
  const road = roadBetween(useConditions.getState().place, to);
  const start = Date.now();
  for (let share = 0; share < 1;) {
    await new Promise((resolve) => setTimeout(resolve, MOVE_EVERY));
    share = (Date.now() - start) / (seconds * SECOND);
    useConditions.setState({ place: road.at(share * road.metres) });
  }
}

/** Where this site has been allowed the browser's position, as for its developer tools' sensors, each change moves the truck. */
export async function followBrowserPosition(): Promise<void> {
  const permission = await navigator.permissions?.query({
    name: "geolocation",
  });
  if (permission?.state !== "granted") return;
  navigator.geolocation.watchPosition(({ coords }) =>
    useConditions.setState({
      place: { lat: coords.latitude, lng: coords.longitude },
    }),
  );
}
