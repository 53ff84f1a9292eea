import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False while the phone is locked, another app is in front or the browser's tab is hidden. */
export function useAppInFront(): boolean {
  return useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === "active",
  );
}
