import { useTranslation } from "react-i18next";

import { usePendingRequestCount } from "@/features/entry-requests/queries";
import { GateSyncMonitor } from "@/features/gate-offline/gate-sync-monitor";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function GuardTabsLayout() {
  const { t } = useTranslation();
  const pendingRequestCount = usePendingRequestCount();
  return (
    <>
      <RoleTabs
        tabs={[
          { name: "gate", label: t("tabs.gate"), icon: "dialpad" },
          {
            name: "requests",
            label: t("tabs.requests"),
            icon: "hourglass-top",
            badgeCount: pendingRequestCount,
          },
          { name: "on-premises", label: t("tabs.onPremises"), icon: "groups" },
          { name: "guard-more", label: t("tabs.more"), icon: "menu" },
        ]}
      />
      <GateSyncMonitor />
    </>
  );
}
