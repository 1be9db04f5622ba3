import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { RowGroup } from "@/components/ui/card";
import { GroupTitle } from "@/components/ui/section-title";
import { ConversationsMenuRow } from "@/features/messages/conversations-menu-row";

import { MenuLink } from "./menu-link";
import { TabHeader } from "./tab-header";

export function ManagerMoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("tabs.more")} />}>
      <ScrollBody>
        <GroupTitle title={t("menus.community")} />
        <RowGroup>
          <MenuLink href="/forum" icon="campaign" title={t("forum.title")} />
          <ConversationsMenuRow />
          <MenuLink href="/moderation" icon="flag" title={t("moderation.title")} />
          <MenuLink href="/amenities" icon="pool" title={t("amenities.title")} />
          <MenuLink href="/bookings" icon="event" title={t("bookings.title")} />
        </RowGroup>
        <GroupTitle title={t("menus.gate")} />
        <RowGroup>
          <MenuLink href="/visitor-log" icon="badge" title={t("entries.logTitle")} />
          <MenuLink href="/flagged-entries" icon="gpp-maybe" title={t("flaggedEntries.title")} />
          <MenuLink href="/emergency-alerts" icon="emergency" title={t("emergencyAlerts.title")} />
          <MenuLink href="/on-duty" icon="local-police" title={t("menus.onDuty")} />
          <MenuLink href="/parcels" icon="inventory-2" title={t("parcels.title")} />
          <MenuLink
            href="/vehicle-lookup"
            icon="directions-car"
            title={t("vehicles.lookupTitle")}
          />
        </RowGroup>
        <GroupTitle title={t("menus.estate")} />
        <RowGroup>
          <MenuLink href="/workers" icon="engineering" title={t("workers.title")} />
          <MenuLink href="/rules" icon="menu-book" title={t("rules.title")} />
          <MenuLink href="/roster-imports/new" icon="upload-file" title={t("roster.title")} />
          <MenuLink href="/estate-settings/edit" icon="tune" title={t("estateSettings.title")} />
          <MenuLink href="/audit-log" icon="history" title={t("auditLog.title")} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
