import { useTranslation } from "react-i18next";

import { GateSyncMonitor } from "@/features/gate-offline/gate-sync-monitor";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function GuardTabsLayout() {
  const { t } = useTranslation();
  return (
    <>
      <RoleTabs
        tabs={[
          { name: "gate", label: t("tabs.gate"), icon: "dialpad" },
          { name: "on-premises", label: t("tabs.onPremises"), icon: "groups" },
          { name: "guard-more", label: t("tabs.more"), icon: "menu" },
        ]}
      />
      <GateSyncMonitor />
    </>
  );
}
