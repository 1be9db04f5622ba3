import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";

import { TabHeader } from "./tab-header";

export function GuardMoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("tabs.more")} />}>
      <ScrollBody>
        <RowGroup>
          <MenuRow
            icon="menu-book"
            title={t("rules.title")}
            onPress={() => router.push("/rules")}
          />
          <MenuRow
            icon="settings"
            title={t("settings.title")}
            onPress={() => router.push("/settings")}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
