import { useTranslation } from "react-i18next";

import { QuickActions } from "@/features/shell/quick-actions";
import { RoleTabs } from "@/features/shell/role-tabs";

export default function ResidentTabsLayout() {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: "home", label: t("tabs.home"), icon: "home" },
        { name: "visitors", label: t("tabs.visitors"), icon: "badge" },
      ]}
      action={<QuickActions />}
    />
  );
}
