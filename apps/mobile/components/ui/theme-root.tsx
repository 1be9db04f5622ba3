import { vars } from "nativewind";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useThemeName } from "@/hooks/use-theme";
import { buildColorVariables } from "@/lib/theme";

const THEME_VARIABLES = {
  dark: vars(buildColorVariables("dark")),
  light: vars(buildColorVariables("light")),
};

/** Defines the color variables. A Modal's content is a separate tree and needs its own. */
export function ThemeRoot({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={THEME_VARIABLES[useThemeName()]}>
      {children}
    </View>
  );
}
