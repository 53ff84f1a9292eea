import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppInFront } from "@/hooks/useAppInFront";

type Answer = "granted" | "denied" | "unasked";
export type PermissionStatus = Answer | "checking" | "unavailable";

interface Guarded {
  getPermission(): Promise<Answer>;
  requestPermission(): Promise<Answer>;
}

/** A permission, read again each time the hauler comes back to the screen or to the app. */
export function usePermission(service: Guarded): {
  status: PermissionStatus;
  request: () => Promise<void>;
} {
  const [status, setStatus] = useState<PermissionStatus>("checking");
  const focused = useIsFocused();
  const showing = useAppInFront() && focused;

  useEffect(() => {
    if (showing)
      service.getPermission().then(setStatus, () => setStatus("unavailable"));
  }, [service, showing]);

  return { status, request: () => service.requestPermission().then(setStatus) };
}
