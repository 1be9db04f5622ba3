import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { closeScreen } from "@/lib/navigation";

import { IconButton } from "./ui/icon-button";
import { Text } from "./ui/text";

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** `back` for a pushed screen, `close` for a modal. */
  navigation?: "back" | "close";
  onNavigate?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  navigation = "back",
  onNavigate = closeScreen,
  trailing,
}: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <IconButton
        icon={navigation === "back" ? "arrow-back" : "close"}
        label={t(`common.${navigation}`)}
        onPress={onNavigate}
      />
      <View className="flex-1">
        <Text variant="heading" role="heading" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
