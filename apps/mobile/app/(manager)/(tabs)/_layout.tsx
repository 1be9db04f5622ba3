import { useTranslation } from "react-i18next";

import { RoleTabs } from "@/features/shell/role-tabs";

export default function ManagerTabsLayout() {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: "people", label: t("tabs.people"), icon: "people" },
        { name: "manager-more", label: t("tabs.more"), icon: "menu" },
      ]}
    />
  );
}
