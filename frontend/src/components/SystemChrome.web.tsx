import { useEffect, type ReactElement } from "react";
import { palette } from "@/constants/palette";
import { useThemeName } from "@/hooks/useTheme";

/** Carries the theme to what the browser draws: its toolbar, scroll bars, pickers and the page behind the app. */
export function SystemChrome(): ReactElement | null {
  const theme = useThemeName();

  useEffect(() => {
    const { page, edge } = palette[theme];
    const { style } = document.documentElement;
    style.colorScheme = theme === "night" ? "dark" : "light";
    style.backgroundColor = page;
    style.scrollbarColor = `${edge} transparent`;
    for (const tag of document.querySelectorAll("meta[name=theme-color]"))
      tag.setAttribute("content", page);
  }, [theme]);

  return null;
}
