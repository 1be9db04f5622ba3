import { View } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";
import { type Tone, TONE_COLORS } from "@/lib/theme";

import { Text } from "./text";

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className="rounded-full px-2.5 py-1"
      style={{ backgroundColor: useThemeColors()[background] }}
    >
      <Text variant="pill" color={foreground}>
        {label}
      </Text>
    </View>
  );
}
