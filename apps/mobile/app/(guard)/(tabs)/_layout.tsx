import { useTranslation } from "react-i18next";

import { useActiveRequestCount } from "@/features/entry-requests/use-request-sections";
import { GateSyncMonitor } from "@/features/gate-offline/gate-sync-monitor";
import { useUnreadMessageCount } from "@/features/messages/queries";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function GuardTabsLayout() {
  const { t } = useTranslation();
  const activeRequestCount = useActiveRequestCount();
  const unreadCount = useUnreadMessageCount();
  return (
    <>
      <RoleTabs
        tabs={[
          { name: "gate", label: t("tabs.gate"), icon: "dialpad" },
          {
            name: "requests",
            label: t("tabs.requests"),
            icon: "hourglass-top",
            badgeCount: activeRequestCount,
          },
          { name: "on-premises", label: t("tabs.onPremises"), icon: "groups" },
          { name: "guard-more", label: t("tabs.more"), icon: "menu", badgeCount: unreadCount },
        ]}
      />
      <GateSyncMonitor />
    </>
  );
}
