import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { ScannerService } from "@/services/scanner";

export type CameraAccess = "checking" | "ready" | "denied" | "unavailable";

async function findAccess(
  scanner: ScannerService,
  mayAsk: boolean,
): Promise<CameraAccess> {
  try {
    let permission = await scanner.getPermission();
    if (permission === "unasked" && mayAsk)
      permission = await scanner.requestPermission();
    if (permission !== "granted") return "denied";
    await scanner.prepare();
    return "ready";
  } catch {
    return "unavailable";
  }
}

/** Asks for the camera once, and after a refusal looks again each time the hauler comes back from Settings. */
export function useCameraAccess(scanner: ScannerService): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>("checking");

  useEffect(() => {
    void findAccess(scanner, true).then(setAccess);
  }, [scanner]);

  useEffect(() => {
    if (access !== "denied") return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void findAccess(scanner, false).then(setAccess);
    });
    return () => subscription.remove();
  }, [scanner, access]);

  return access;
}
