import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { AppState, Platform } from "react-native";
import { useStore } from "zustand";
import { CrashGuard } from "@/components/CrashGuard";
import { useAppFonts } from "@/hooks/useAppFonts";
import { useRuntime } from "@/hooks/useRuntime";
import { UserContext } from "@/hooks/useUser";
import { createLazyScreen } from "@/lazy/createLazyScreen";
import { loadRoleApps } from "@/lazy/loaders";
import { ScreenSuspense } from "@/lazy/ScreenSuspense";
import type { SessionState } from "@/runtime/runtime";
import { AuthApp } from "@/screens/auth/AuthApp";
import { dismissToast } from "@/stores/toast";
import { chooseLandingPage } from "./landingPage";
import { authLinking, haulerLinking, officeLinking } from "./linking";
import { Pages } from "./Pages";

const HaulerApp = createLazyScreen(
  async () => (await loadRoleApps()).HaulerApp,
);
const OfficeApp = createLazyScreen(
  async () => (await loadRoleApps()).OfficeApp,
);

void preventAutoHideAsync();

function useSessionState(): SessionState {
  const { session } = useRuntime();
  useEffect(() => {
    const unsubscribe = session.store.subscribe((state, before) => {
      if (before.ready && state.user?.id === before.user?.id) return;
      dismissToast();
      if (Platform.OS === "web") chooseLandingPage(state, before);
    });
    const returns = AppState.addEventListener(
      "change",
      () => void session.restore(),
    );
    void session.restore();
    return () => {
      unsubscribe();
      returns.remove();
    };
  }, [session]);
  return useStore(session.store);
}

/** Shows Sign-in, or the side of the app that belongs to the user's role. */
export function Root(): ReactElement | null {
  const { ready, user } = useSessionState();
  const loaded = useAppFonts() && ready;

  useEffect(() => {
    if (loaded) hide();
  }, [loaded]);

  if (!loaded) return null;
  return (
    <CrashGuard key={user?.id}>
      {user ? (
        <UserContext value={user}>
          <ScreenSuspense>
            {user.role === "hauler" ? (
              <Pages linking={haulerLinking}>
                <HaulerApp />
              </Pages>
            ) : (
              <Pages linking={officeLinking}>
                <OfficeApp />
              </Pages>
            )}
          </ScreenSuspense>
        </UserContext>
      ) : (
        <Pages linking={authLinking}>
          <AuthApp />
        </Pages>
      )}
    </CrashGuard>
  );
}
