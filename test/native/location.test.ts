import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Linking, Platform } from "react-native";
import { createRuntime } from "@/runtime/createRuntime";
import { deviceLocation, LOCATION_TASK } from "@/services/deviceLocation";
import type { SignInService } from "@/services/signIn";
import { defineLocationTask } from "@/tracking/locationTask";
import { hauler, masters } from "./dairy";
import { standInServices } from "./services";

jest.mock("expo-location");
jest.mock("expo-task-manager");
const location = jest.mocked(Location);

type Permission = Location.LocationPermissionResponse;
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
const granted: Permission = {
  status: GRANTED,
  granted: true,
  canAskAgain: true,
  expires: "never",
};
const unasked: Permission = {
  ...granted,
  status: UNDETERMINED,
  granted: false,
};
const blocked: Permission = { ...unasked, status: DENIED, canAskAgain: false };
const approximate: Permission =
  Platform.OS === "ios"
    ? { ...granted, ios: { scope: "whenInUse", accuracy: "reduced" } }
    : { ...granted, android: { accuracy: "coarse" } };

function setPermissions(foreground: Permission, background = unasked) {
  location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe("getPermission", () => {
  test.each([
    ["unasked", unasked, unasked],
    ["denied", blocked, blocked],
    ["whileOpen", granted, blocked],
    ["always", granted, granted],
  ])("returns %s", async (expected, foreground, background) => {
    setPermissions(foreground, background);
    expect(await deviceLocation.getPermission()).toBe(expected);
  });

  test("treats approximate location as denied", async () => {
    setPermissions(approximate, granted);
    expect(await deviceLocation.getPermission()).toBe("denied");
  });

  test("treats disabled location services as denied", async () => {
    setPermissions(granted, granted);
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await deviceLocation.getPermission()).toBe("denied");
  });
});

describe("requestPermission", () => {
  test("requests only foreground permission at first", async () => {
    setPermissions(unasked);
    await deviceLocation.requestPermission();
    expect(location.requestForegroundPermissionsAsync).toHaveBeenCalled();
    expect(location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("requests background permission once foreground is granted", async () => {
    setPermissions(granted);
    await deviceLocation.requestPermission();
    expect(location.requestBackgroundPermissionsAsync).toHaveBeenCalled();
  });

  test.each([
    ["foreground permission is blocked", blocked, blocked],
    ["background permission is blocked", granted, blocked],
    ["location is approximate", approximate, unasked],
  ])("opens the settings when %s", async (_case, foreground, background) => {
    setPermissions(foreground, background);
    await deviceLocation.requestPermission();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("start", () => {
  test("requests continuous updates with a foreground service", async () => {
    await deviceLocation.start(jest.fn());
    expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK,
      expect.objectContaining({
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: 10_000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({
          notificationTitle: "On shift",
        }),
      }),
    );
  });

  test("starts from the background on iOS only", async () => {
    AppState.currentState = "background";
    await deviceLocation.start(jest.fn());
    expect(location.startLocationUpdatesAsync).toHaveBeenCalledTimes(
      Platform.OS === "ios" ? 1 : 0,
    );
  });

  test("watches in the foreground until stop when background updates are unavailable", async () => {
    const remove = jest.fn();
    location.startLocationUpdatesAsync.mockRejectedValueOnce(
      new Error("Unavailable"),
    );
    location.watchPositionAsync.mockResolvedValueOnce({ remove });
    await deviceLocation.start(jest.fn());
    await deviceLocation.stop();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("the location task", () => {
  async function runTask(cachedUser: SignInService["cachedUser"]) {
    const services = standInServices(hauler, masters, undefined);
    const runtime = createRuntime({
      ...services,
      signIn: { ...services.signIn, cachedUser },
    });
    defineLocationTask(runtime);
    const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
    await executeTask({
      data: { locations: [] },
      error: null,
      executionInfo: { taskName, eventId: "1" },
    });
    await runtime.stop();
  }

  beforeEach(() => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  });

  test("stops updates when nobody is signed in", async () => {
    await runTask(async () => null);
    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK,
    );
  });

  test("keeps updates running while storage is unreadable", async () => {
    await runTask(() => Promise.reject(new Error("The device is locked")));
    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
