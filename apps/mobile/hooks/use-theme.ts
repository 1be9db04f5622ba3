import { createContext, use } from "react";

import { type ColorName, THEME_COLORS, type ThemeName } from "@/lib/theme";

export const ThemeContext = createContext<ThemeName>("dark");

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

/** For props that take a color value. Prefer a class such as `bg-surface` where one works. */
export function useThemeColors(): Record<ColorName, string> {
  return THEME_COLORS[useThemeName()];
}
