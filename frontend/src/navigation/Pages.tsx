import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";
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
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (_options, route) => pageTitle(route?.name) }}
    >
      {children}
    </NavigationContainer>
  );
}
