import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";

import { useIsCompactScreen } from "./use-is-compact-screen";

const ON_FILL = { textColor: "fill-foreground", circleClassName: "bg-fill-foreground" } as const;

const APPEARANCES = {
  valid: {
    ...ON_FILL,
    backgroundClassName: "bg-success-fill",
    icon: "check",
    color: "success-fill",
  },
  rejected: {
    ...ON_FILL,
    backgroundClassName: "bg-danger-fill",
    icon: "close",
    color: "danger-fill",
  },
  unchecked: {
    textColor: "foreground",
    circleClassName: "bg-warning-tint",
    backgroundClassName: "bg-background",
    icon: "cloud-off",
    color: "warning",
  },
} as const;

interface ResultLayoutProps extends PropsWithChildren {
  outcome: keyof typeof APPEARANCES;
  title: string;
  description: string;
  footer: ReactNode;
}

/** The full-screen frame of a gate result. */
export function ResultLayout({ outcome, title, description, footer, children }: ResultLayoutProps) {
  const { backgroundClassName, circleClassName, icon, color, textColor } = APPEARANCES[outcome];
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactScreen() || isLargeText;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${description}`);
  }, [title, description]);

  return (
    <Screen backgroundClassName={backgroundClassName} banner={null} footer={footer}>
      {isFocused && outcome !== "unchecked" && <StatusBar style="light" />}
      <ScrollBody>
        <View className={`grow justify-center pt-4 ${isCompact ? "gap-3" : "gap-6"}`}>
          {!isKeyboardVisible && (
            <View className="items-center gap-1">
              <View
                className={`items-center justify-center rounded-full ${isCompact ? "mb-1 h-16 w-16" : "mb-4 h-28 w-28"} ${circleClassName}`}
              >
                <Icon name={icon} size={isCompact ? 44 : 76} color={color} />
              </View>
              <Text variant="display" color={textColor} role="heading" className="text-center">
                {title}
              </Text>
              <Text variant="emphasis" color={textColor} className="text-center">
                {description}
              </Text>
            </View>
          )}
          {children}
        </View>
      </ScrollBody>
    </Screen>
  );
}
