import { useTranslation } from "react-i18next";

import { useUnreadMessageCount } from "@/features/messages/queries";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function ManagerTabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <RoleTabs
      tabs={[
        { name: "overview", label: t("tabs.overview"), icon: "grid-view" },
        { name: "people", label: t("tabs.people"), icon: "people" },
        { name: "billing", label: t("tabs.billing"), icon: "account-balance-wallet" },
        { name: "maintenance-board", label: t("tabs.maintenance"), icon: "handyman" },
        { name: "manager-more", label: t("tabs.more"), icon: "menu", badgeCount: unreadCount },
      ]}
    />
  );
}
