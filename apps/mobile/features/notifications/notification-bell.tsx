import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/count-badge";
import { IconButton } from "@/components/ui/icon-button";

import { useUnreadNotificationCount } from "./queries";

export function NotificationBell() {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="notifications-none"
        label={t("inbox.bell", { count: unreadCount })}
        onPress={() => router.push("/notifications")}
      />
      <View aria-hidden pointerEvents="none" className="absolute -right-1 -top-1">
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}
