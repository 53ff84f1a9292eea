import { createContext, useContext, useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { metrics, type Metrics } from "@/constants/metrics";
import { palette, type Palette, type ThemeName } from "@/constants/palette";
import { useDensity } from "@/hooks/useDensity";
import { usePreferences } from "@/stores/preferences";

/** Holds what is inside it to one theme, as the scanner is always dark. */
export const FixedTheme = createContext<ThemeName | null>(null);

// In a browser `useColorScheme` listens anew on each render, and so can miss the change itself.
function watchDevice(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function deviceTheme(): ThemeName {
  return Appearance.getColorScheme() === "dark" ? "night" : "day";
}

/** Follows the device unless Settings says otherwise. */
export function useThemeName(): ThemeName {
  const device = useSyncExternalStore(watchDevice, deviceTheme);
  const chosen = usePreferences((preferences) => preferences.theme);
  return useContext(FixedTheme) ?? (chosen === "system" ? device : chosen);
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
