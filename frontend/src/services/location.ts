import type { Point } from "@milkshed/domain/geo";

export interface Fix extends Point {
  /** Milliseconds since 1970. */
  at: number;
  /** Metres a second. */
  speed: number | null;
  /** Metres. */
  accuracy: number | null;
}

/** A browser's permission counts as "always": it tracks for as long as its page is open. */
export type LocationPermission = "always" | "whileOpen" | "denied" | "unasked";

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Asks for the next step up, or opens the system's settings when it may no longer ask. */
  requestPermission(): Promise<LocationPermission>;
  /** Starts the flow of fixes, if it is not running. Background fixes come through the location task. */
  start(onFixes: (fixes: Fix[]) => void): Promise<void>;
  stop(): Promise<void>;
}
