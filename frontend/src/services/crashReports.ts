export interface CrashReportService {
  /** Never throws. The error must hold no user's data. */
  record(error: Error): void;
}
