import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { RowGroup } from "@/components/ui/card";
import { GroupTitle } from "@/components/ui/section-title";
import { ConversationsMenuRow } from "@/features/messages/conversations-menu-row";

import { MenuLink } from "./menu-link";
import { TabHeader } from "./tab-header";

export function GuardMoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("tabs.more")} />}>
      <ScrollBody>
        <GroupTitle title={t("menus.gate")} />
        <RowGroup>
          <MenuLink href="/shift" icon="schedule" title={t("shifts.title")} />
          <MenuLink href="/parcels" icon="inventory-2" title={t("parcels.title")} />
          <MenuLink
            href="/vehicle-lookup"
            icon="directions-car"
            title={t("vehicles.lookupTitle")}
          />
          <MenuLink href="/manual-entries/new" icon="edit-note" title={t("manualEntries.title")} />
          <MenuLink href="/gate-queue" icon="cloud-sync" title={t("gateSync.title")} />
        </RowGroup>
        <GroupTitle title={t("menus.estate")} />
        <RowGroup>
          <ConversationsMenuRow />
          <MenuLink href="/emergency-alerts" icon="emergency" title={t("emergencyAlerts.title")} />
          <MenuLink href="/bookings" icon="event" title={t("bookings.title")} />
          <MenuLink href="/rules" icon="menu-book" title={t("rules.title")} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
