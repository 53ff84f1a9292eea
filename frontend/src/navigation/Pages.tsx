import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { palette, type ThemeName } from "@/constants/palette";
import { useThemeName } from "@/hooks/useTheme";
import { pageTitle } from "./linking";

function navigationTheme(name: ThemeName): Theme {
  const p = palette[name];
  return {
    ...DefaultTheme,
    dark: name === "night",
    colors: {
      primary: p.link,
      background: p.page,
      card: p.card,
      text: p.ink,
      border: p.line,
      notification: p.alarm,
    },
  };
}

/** Gives one side of the app its addresses, page titles and colours. Its child is that side's navigator. */
export function Pages<Params extends object>({
  linking,
  children,
}: {
  linking: LinkingOptions<Params>;
  children: ReactNode;
}): ReactElement {
  const name = useThemeName();
  const theme = useMemo(() => navigationTheme(name), [name]);
  const navigation = useNavigationContainerRef<Params>();

  // The container's own titles miss the first page of a navigator that mounts after it.
  function showTitle(): void {
    if (Platform.OS === "web")
      document.title = pageTitle(navigation.getCurrentRoute()?.name);
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      ref={navigation}
      documentTitle={{ enabled: false }}
      onReady={showTitle}
      onStateChange={showTitle}
    >
      {children}
    </NavigationContainer>
  );
}
