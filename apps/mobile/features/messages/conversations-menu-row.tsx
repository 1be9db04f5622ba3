import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/components/ui/list-row";

import { useUnreadMessageCount } from "./queries";

export function ConversationsMenuRow() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <MenuRow
      icon="chat-bubble-outline"
      title={t("conversations.title")}
      subtitle={unreadCount > 0 ? t("conversations.unread", { count: unreadCount }) : null}
      onPress={() => router.push("/conversations")}
    />
  );
}
