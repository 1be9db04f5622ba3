import { useTranslation } from "react-i18next";

import { RoleTabs } from "@/features/shell/role-tabs";

export default function WorkerTabsLayout() {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: "jobs", label: t("tabs.jobs"), icon: "handyman" },
        { name: "worker-settings", label: t("settings.title"), icon: "settings" },
      ]}
    />
  );
}
