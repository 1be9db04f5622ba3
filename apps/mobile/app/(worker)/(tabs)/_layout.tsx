import { useTranslation } from "react-i18next";

import { useUnreadMessageCount } from "@/features/messages/queries";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function WorkerTabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <RoleTabs
      tabs={[
        { name: "jobs", label: t("tabs.jobs"), icon: "handyman" },
        {
          name: "messages",
          label: t("conversations.title"),
          icon: "forum",
          badgeCount: unreadCount,
        },
        { name: "worker-settings", label: t("settings.title"), icon: "settings" },
      ]}
    />
  );
}
