import {
  Camera,
  CameraView,
  type BarcodeSettings,
  type PermissionResponse,
} from "expo-camera";
import type { ReactElement } from "react";
import { Linking, Platform, StyleSheet } from "react-native";
import type {
  CameraPermission,
  ScannerService,
  ViewfinderProps,
} from "@/services/scanner";
import { loadDecoder } from "@/services/scannerDecoder";

// "itf14" reads Interleaved 2 of 5 of other lengths too.
const labels: BarcodeSettings = {
  barcodeTypes: ["code128", "code39", "itf14", "datamatrix", "qr"],
};

function Viewfinder({
  torch,
  onCode,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={labels}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

function toPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return status === "undetermined" || canAskAgain ? "unasked" : "denied";
}

export const cameraScanner: ScannerService = {
  Viewfinder,
  prepare: loadDecoder,
  async getPermission() {
    // A browser would report a missing camera as a refusal.
    if (Platform.OS === "web" && !(await CameraView.isAvailableAsync()))
      throw new Error("This device has no camera");
    return toPermission(await Camera.getCameraPermissionsAsync());
  },
  async requestPermission() {
    return toPermission(await Camera.requestCameraPermissionsAsync());
  },
  openSettings:
    Platform.OS === "web" ? undefined : () => Linking.openSettings(),
};
