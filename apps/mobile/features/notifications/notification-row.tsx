import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { NotificationCategory, NotificationResponse } from "@/lib/api/types";
import type { IllustrationName } from "@/lib/illustrations";

const CATEGORY_ILLUSTRATIONS: Record<NotificationCategory, IllustrationName> = {
  entryRequests: "bell",
  visitors: "guest",
  parcels: "delivery",
  payments: "card",
  maintenance: "tools",
  announcements: "announcement",
  forum: "chat",
  messages: "envelope",
  bookings: "calendar",
  account: "key",
  emergency: "alarm",
};

interface NotificationRowProps {
  notification: NotificationResponse;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const isLargeText = useIsLargeText();
  const isUnread = notification.readAt === null;
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 px-4 py-3.5">
      {!isLargeText && <Illustration name={CATEGORY_ILLUSTRATIONS[notification.category]} />}
      <View className="flex-1">
        <Text variant={isUnread ? "rowTitle" : "body"} numberOfLines={isLargeText ? 4 : 2}>
          {notification.title}
        </Text>
        <Text variant="secondary" numberOfLines={isLargeText ? 6 : 3}>
          {notification.body}
        </Text>
        <Text variant="caption" className="pt-0.5">
          {estateTime.formatTime(notification.createdAt)}
        </Text>
      </View>
      {isUnread && (
        <View
          role="img"
          aria-label={t("inbox.unread")}
          className="h-2.5 w-2.5 rounded-full bg-accent"
        />
      )}
    </Touchable>
  );
}
