import Constants from "expo-constants";
import { Platform } from "react-native";
import { crashCode } from "./crashCode";
import type { CrashReportService } from "./crashReports";

async function start(): Promise<CrashReportService> {
  // Imported late, because it throws where its native part is missing, as in Expo Go.
  const { getCrashlytics, recordError } =
    await import("@react-native-firebase/crashlytics");
  const instance = getCrashlytics();

  // Crashlytics has just taken over uncaught errors, and would send their messages.
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    send(crashCode("uncaught", error), fatal),
  );
  return { record: (error) => recordError(instance, error) };
}

/** Absent in a build made without the dairy's Google services file. */
export function crashlytics(): CrashReportService | undefined {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  if (!Constants.expoConfig?.[platform]?.googleServicesFile) return undefined;
  const started = start().catch(() => undefined);
  return {
    record: (error) => void started.then((reports) => reports?.record(error)),
  };
}
