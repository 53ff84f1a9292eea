import { jest } from "@jest/globals";
import { TurboModuleRegistry } from "react-native";

// Each library's own mock, for the native modules that jest-expo does not cover.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "react-native-safe-area-context",
  () =>
    jest.requireActual<{ default: object }>(
      "react-native-safe-area-context/jest/mock",
    ).default,
);

// datetimepicker's Jest helpers replace its Android dialogs, but not the modules that it requires on import.
const requireTurboModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockImplementation((name) =>
    /^RNC\w*(Date|Time)Picker$/.test(name) ? {} : requireTurboModule(name),
  );
