import { beforeEach, expect, jest, test } from "@jest/globals";
import * as Firebase from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { crashlytics } from "@/services/crashlytics";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock(
  "@react-native-firebase/crashlytics",
  (): Partial<typeof Firebase> => ({
    getCrashlytics: jest.fn(),
    recordError: jest.fn(),
  }),
);
const firebase = jest.mocked(Firebase);

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig[Platform.OS] = { googleServicesFile: "./services-file" };
});

test("the service is absent without a Google services file", () => {
  Constants.expoConfig[Platform.OS] = {};
  expect(crashlytics()).toBeUndefined();
});

test("a report recorded during start-up reaches Crashlytics", async () => {
  const report = new Error("sync.ticket: timeout");
  crashlytics().record(report);
  await flushPromises();
  expect(firebase.recordError.mock.calls[0][1]).toBe(report);
});

test("reports are dropped when Firebase fails to start", async () => {
  firebase.getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  crashlytics().record(new Error("sync.ticket: timeout"));
  await flushPromises();
  expect(firebase.recordError).not.toHaveBeenCalled();
});

test("an uncaught error reaches the Crashlytics handler without its message", async () => {
  const firebaseHandler = jest.fn<(error: Error, isFatal?: boolean) => void>();
  firebase.getCrashlytics.mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(firebaseHandler);
    return {} as Firebase.Crashlytics;
  });
  crashlytics();
  await flushPromises();

  ErrorUtils.getGlobalHandler()(new TypeError("Bad sample S-1001"), true);

  const [report, isFatal] = firebaseHandler.mock.calls[0];
  expect(report.message).toBe("uncaught: TypeError");
  expect(report.stack).not.toContain("S-1001");
  expect(isFatal).toBe(true);
});
