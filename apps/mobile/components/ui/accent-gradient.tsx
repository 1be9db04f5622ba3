import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";

export function AccentGradient({
  children,
  className = "",
}: Pick<ViewProps, "children" | "className">) {
  const colors = useThemeColors();
  return (
    <View className={`overflow-hidden bg-accent ${className}`}>
      <LinearGradient
        colors={[colors.accent, colors["accent-gradient-end"]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
