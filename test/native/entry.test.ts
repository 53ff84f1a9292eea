import { expect, jest, test } from "@jest/globals";
import { isTaskDefined } from "expo-task-manager";
import { LOCATION_TASK } from "@/services/deviceLocation";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@/services/serverUrl", () => ({
  serverUrl: () => "https://milk.example.com",
}));

test("importing the entry defines the location task without rendering a screen", async () => {
  expect(isTaskDefined(LOCATION_TASK)).toBe(false);
  await import("../../frontend/index");
  expect(isTaskDefined(LOCATION_TASK)).toBe(true);
});
