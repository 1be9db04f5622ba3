import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { NotificationBell } from "@/features/notifications/notification-bell";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { getFirstName, joinDetails } from "@/lib/text-format";

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

interface TabHeaderProps {
  title: string;
  /** A line of context above the title. */
  caption?: string;
  hasSettingsButton?: boolean;
}

export function TabHeader({ title, caption, hasSettingsButton = true }: TabHeaderProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <View className="flex-1">
        {caption ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        ) : null}
        <Text variant={caption ? "heading" : "title"} role="heading" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <NotificationBell />
      {hasSettingsButton && (
        <Touchable aria-label={t("settings.title")} onPress={() => router.push("/settings")}>
          <Avatar name={user.name} tone="accent" />
        </Touchable>
      )}
    </View>
  );
}

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
  if (hour < AFTERNOON_START_HOUR) return "morning";
  return hour < EVENING_START_HOUR ? "afternoon" : "evening";
}

export function GreetingHeader() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const dayPeriod = getDayPeriod(useEstateTime().getNow().getHours());
  return (
    <TabHeader
      caption={joinDetails(user.estate.name, user.unitLabel)}
      title={t(`greetings.${dayPeriod}`, { name: getFirstName(user.name) })}
    />
  );
}
