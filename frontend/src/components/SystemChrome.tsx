import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { Appearance } from "react-native";
import { palette } from "@/constants/palette";
import { useThemeName } from "@/hooks/useTheme";
import { usePreferences } from "@/stores/preferences";

const schemes = { system: "unspecified", day: "light", night: "dark" } as const;

/** Carries the theme to what the system draws: the status bar, keyboard, pickers and the window behind the app. */
export function SystemChrome(): ReactElement | null {
  const chosen = usePreferences((preferences) => preferences.theme);
  const theme = useThemeName();

  useEffect(() => {
    Appearance.setColorScheme(schemes[chosen]);
  }, [chosen]);

  useEffect(() => {
    void setBackgroundColorAsync(palette[theme].page);
  }, [theme]);

  return <StatusBar style={theme === "night" ? "light" : "dark"} />;
}
