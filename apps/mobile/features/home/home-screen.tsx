import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { Banner } from "@/components/ui/banner";
import { SectionTitle } from "@/components/ui/section-title";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { VisitorKindTiles } from "@/components/visitor-kinds";
import { PendingRequestCard } from "@/features/entry-requests/pending-request-card";
import { AnnouncementCard } from "@/features/forum/announcement-card";
import { NextInvitesCard } from "@/features/invites/next-invites-card";
import { ActiveRequestsCard } from "@/features/maintenance/active-requests-card";
import { PushDeniedBanner } from "@/features/notifications/push-denied-banner";
import { BalanceCard } from "@/features/payments/balance-card";
import { GreetingHeader } from "@/features/shell/tab-header";
import { OnDutyCard } from "@/features/shifts/on-duty-card";
import type { HomeResponse } from "@/lib/api/types";

import { useHomeQuery } from "./queries";

function UrgentCards({ home }: { home: HomeResponse }) {
  const { t } = useTranslation();
  return (
    <>
      {home.openAlertCount > 0 && (
        <Banner
          tone="danger"
          icon="emergency"
          message={t("home.openAlert")}
          actionLabel={t("home.view")}
          onAction={() => router.push("/emergency-alerts")}
        />
      )}
      {home.pendingEntryRequests.map((request) => (
        <PendingRequestCard key={request.id} request={request} />
      ))}
      {home.heldParcelCount > 0 && (
        <Banner
          tone="accent"
          icon="inventory-2"
          message={t("home.heldParcels", { count: home.heldParcelCount })}
          actionLabel={t("home.showCode")}
          onAction={() => router.push("/parcels")}
        />
      )}
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  return (
    <Screen header={<GreetingHeader />}>
      <ScrollBody onRefresh={homeQuery.refetch}>
        <PushDeniedBanner />
        {homeQuery.data && <UrgentCards home={homeQuery.data} />}
        <SectionTitle
          title={t("home.inviteTitle")}
          actionLabel={t("home.allInvites")}
          onAction={() => router.navigate("/visitors?section=invites")}
        />
        <VisitorKindTiles onSelect={(kind) => router.push(`/invites/new?visitorKind=${kind}`)} />
        <QueryContent query={homeQuery} skeleton={<CardsSkeleton heights={[110, 110, 110]} />}>
          {(home) => (
            <>
              <BalanceCard balance={home.balance} />
              {home.latestAnnouncement && (
                <AnnouncementCard announcement={home.latestAnnouncement} />
              )}
              <ActiveRequestsCard requests={home.maintenanceRequests} />
              <NextInvitesCard invites={home.nextInvites} />
              <OnDutyCard guardNames={home.onDutyGuardNames} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
