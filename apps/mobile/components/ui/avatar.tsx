import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";
import { getInitials } from "@/lib/text-format";
import { type Tone, TONE_COLORS } from "@/lib/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const LARGE_AVATAR_SIZE = 64;

interface CircleProps {
  tone?: Tone;
  size?: number;
}

export function TintedCircle({
  tone = "neutral",
  size = 44,
  children,
}: PropsWithChildren<CircleProps>) {
  const backgroundColor = useThemeColors()[TONE_COLORS[tone].background];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      {children}
    </View>
  );
}

export function Avatar({ name, tone = "info", size = 44 }: CircleProps & { name: string }) {
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        variant={size >= LARGE_AVATAR_SIZE ? "title" : "rowTitle"}
        color={TONE_COLORS[tone].foreground}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}

export function IconBadge({ icon, tone = "accent" }: { icon: IconName; tone?: Tone }) {
  return (
    <TintedCircle tone={tone}>
      <Icon name={icon} size={22} color={TONE_COLORS[tone].foreground} />
    </TintedCircle>
  );
}
