import type { ComponentType } from "react";

/** "unasked" also covers a refusal after which the system would ask again. */
export type CameraPermission = "granted" | "denied" | "unasked";

export interface ViewfinderProps {
  torch: boolean;
  /** Called for as long as a label is in view, often many times. */
  onCode: (code: string) => void;
  /** There is no camera, or it would not start. */
  onUnavailable: () => void;
}

/** The camera, as far as reading labels goes. */
export interface ScannerService {
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Loads whatever decoding needs, so that scanning works after the signal goes. */
  prepare(): Promise<void>;
  /** Rejects on a device with no camera. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Absent where an app cannot open its own settings, as in a browser. */
  openSettings?(): Promise<void>;
}
