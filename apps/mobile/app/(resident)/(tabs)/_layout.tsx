import { useTranslation } from "react-i18next";

import { useUnreadMessageCount } from "@/features/messages/queries";
import { QuickActions } from "@/features/shell/quick-actions";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function ResidentTabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <RoleTabs
      tabs={[
        { name: "home", label: t("tabs.home"), icon: "home" },
        { name: "visitors", label: t("tabs.visitors"), icon: "badge" },
        { name: "community", label: t("tabs.community"), icon: "forum", badgeCount: unreadCount },
        { name: "services", label: t("tabs.services"), icon: "handyman" },
      ]}
      action={<QuickActions />}
    />
  );
}
