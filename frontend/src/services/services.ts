import type { BatteryService } from "./battery";
import type { ConnectivityService } from "./connectivity";
import type { CrashReportService } from "./crashReports";
import type { LocalDatabase } from "./localDatabase";
import type { LocationService } from "./location";
import type { NotificationService } from "./notifications";
import type { RealtimeService } from "./realtime";
import type { ScannerService } from "./scanner";
import type { ServerService } from "./server";
import type { SignInService } from "./signIn";

/** What only a hauler needs. */
export interface DeviceServices {
  openDatabase(): Promise<LocalDatabase>;
  newId(): string;
  location: LocationService;
  scanner: ScannerService;
  notifications: NotificationService;
  battery: BatteryService;
}

/** The outside things that the app needs. Its entry point hands them in. */
export interface Services {
  server: ServerService;
  signIn: SignInService;
  realtime: RealtimeService;
  connectivity: ConnectivityService;
  /** Milliseconds since 1970, by the device's clock. */
  now(): number;
  /** Absent in a browser, and in a build without Firebase. */
  crashReports?: CrashReportService;
  /** Called when a hauler signs in, so that Sign-in and the portal load none of it. */
  loadDevice(): Promise<DeviceServices>;
}
