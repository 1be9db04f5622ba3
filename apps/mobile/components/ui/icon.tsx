import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { useThemeColors } from "@/hooks/use-theme";
import type { ColorName } from "@/lib/theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = "foreground" }: IconProps) {
  return <MaterialIcons name={name} size={size} color={useThemeColors()[color]} aria-hidden />;
}
