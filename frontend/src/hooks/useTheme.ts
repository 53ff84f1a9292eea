import { createContext, useContext } from "react";
import { Appearance } from "react-native";
import { create } from "zustand";
import { metrics, type Metrics } from "@/constants/metrics";
import { palette, type Palette, type ThemeName } from "@/constants/palette";
import { useDensity } from "@/hooks/useDensity";
import { usePreferences } from "@/stores/preferences";

/** Nearly every component reads the theme, and a context costs far less per render than a store subscription. */
export const ThemeContext = createContext<ThemeName>("day");

// `useColorScheme` asks the browser on each render, and Chromium then skips the event for a change it has already told of.
const useDeviceIsDark = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) =>
    set(colorScheme === "dark"),
  );
  return Appearance.getColorScheme() === "dark";
});

/** Follows the device unless Settings says otherwise. */
export function usePreferredTheme(): ThemeName {
  const device = useDeviceIsDark() ? "night" : "day";
  const chosen = usePreferences((preferences) => preferences.theme);
  return chosen === "system" ? device : chosen;
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return palette[useThemeName()];
}

/** Makes a hook for a style sheet that is built once for each theme and density. */
export function themedStyles<Styles>(
  build: (colors: Palette, sizes: Metrics) => Styles,
): () => Styles {
  const sheets = new Map<string, Styles>();
  return function useStyles() {
    const theme = useThemeName();
    const density = useDensity();
    const key = `${theme} ${density}`;
    const sheet = sheets.get(key) ?? build(palette[theme], metrics[density]);
    sheets.set(key, sheet);
    return sheet;
  };
}
