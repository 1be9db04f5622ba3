import { View } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";
import type { ColorName } from "@/lib/theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = "success" }: ProgressBarProps) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2.5 overflow-hidden rounded-full bg-surface-raised"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: useThemeColors()[color] }}
      />
    </View>
  );
}
