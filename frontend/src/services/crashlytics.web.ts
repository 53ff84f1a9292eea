import type { CrashReportService } from "./crashReports";

/** Crashlytics has no browser edition. */
export function crashlytics(): CrashReportService | undefined {
  return undefined;
}
