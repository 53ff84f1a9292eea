import * as Location from "expo-location";
import { AppState, Linking, Platform } from "react-native";
import { palette } from "@/constants/palette";
import type { Fix, LocationPermission, LocationService } from "./location";

export const LOCATION_TASK = "milkshed.location";

const updates: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 10_000,
  // A parked truck must keep reporting, or it would look as if it had no signal.
  distanceInterval: 0,
};

const backgroundUpdates: Location.LocationTaskOptions = {
  ...updates,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "On shift",
    notificationBody: "Dispatch can see your truck until you end your shift.",
    notificationColor: palette.day.brand,
  },
};

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, speed, accuracy } = coords;
  return { lat, lng, speed, accuracy, at: Math.round(timestamp) };
}

/** An approximate position is accurate to kilometres, so the tracker would discard every fix. */
function isPrecise({
  granted,
  ios,
  android,
}: Location.LocationPermissionResponse): boolean {
  return (
    granted && ios?.accuracy !== "reduced" && android?.accuracy !== "coarse"
  );
}

async function getPermission(): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return "denied";
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status === "undetermined") return "unasked";
  if (!isPrecise(foreground)) return "denied";
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? "always" : "whileOpen";
}

async function requestNextPermission(): Promise<unknown> {
  if (!(await Location.hasServicesEnabledAsync())) {
    return Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings();
  }
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted && foreground.canAskAgain)
    return Location.requestForegroundPermissionsAsync();
  if (!isPrecise(foreground)) return Linking.openSettings();
  const background = await Location.getBackgroundPermissionsAsync();
  return background.canAskAgain
    ? Location.requestBackgroundPermissionsAsync()
    : Linking.openSettings();
}

let foregroundWatch: Location.LocationSubscription | null = null;

function stopForegroundWatch(): void {
  foregroundWatch?.remove();
  foregroundWatch = null;
}

export const deviceLocation: LocationService = {
  getPermission,

  async requestPermission() {
    await requestNextPermission();
    return getPermission();
  },

  async start(onFixes) {
    // Android refuses to start the service from the background. The next return to the app does it.
    if (Platform.OS === "android" && AppState.currentState === "background")
      return;
    try {
      // A task that the system has stopped still counts as registered, so register it again.
      await Location.startLocationUpdatesAsync(
        LOCATION_TASK,
        backgroundUpdates,
      );
      stopForegroundWatch();
    } catch {
      // Where there is no background location, as in Expo Go, track while the app is open.
      foregroundWatch ??= await Location.watchPositionAsync(
        updates,
        (location) => onFixes([toFix(location)]),
      );
    }
  },

  async stop() {
    stopForegroundWatch();
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },
};
