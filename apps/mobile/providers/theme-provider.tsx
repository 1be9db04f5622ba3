import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { type PropsWithChildren, useEffect } from "react";
import { useColorScheme } from "react-native";

import { ThemeRoot } from "@/components/ui/theme-root";
import { ThemeContext } from "@/hooks/use-theme";
import { THEME_COLORS } from "@/lib/theme";
import { useSessionStore } from "@/stores/session-store";

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useSessionStore((state) => state.themePreference);
  const systemThemeName = useColorScheme() === "light" ? "light" : "dark";
  const themeName = preference === "system" ? systemThemeName : preference;

  // Native dialogs and Android's navigation bar would otherwise follow the phone's theme.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={themeName}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[themeName]}>
        <StatusBar style={themeName === "dark" ? "light" : "dark"} />
        <ThemeRoot>{children}</ThemeRoot>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
