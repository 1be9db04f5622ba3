import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useThemeColors } from "@/hooks/use-theme";
import { type Tone, TONE_COLORS } from "@/lib/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function Banner({ tone, icon, message, actionLabel, onAction }: BannerProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  return (
    <View
      className="flex-row items-center gap-2 rounded-input px-3.5"
      style={{ backgroundColor: useThemeColors()[background] }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View className={`flex-1 ${isLargeText ? "" : "flex-row items-center gap-2"}`}>
        <Text
          variant="label"
          color={foreground}
          className={`py-2.5 ${isLargeText ? "" : "flex-1"}`}
        >
          {message}
        </Text>
        {onAction && (
          <Touchable
            onPress={() => onAction()}
            className={`min-h-11 min-w-11 justify-center ${isLargeText ? "pb-2.5" : ""}`}
          >
            <Text variant="label" color={foreground} className="underline">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
