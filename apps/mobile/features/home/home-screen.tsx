import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { SectionTitle } from "@/components/ui/section-title";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { VisitorKindTiles } from "@/components/visitor-kinds";
import { NextInvitesCard } from "@/features/invites/next-invites-card";
import { GreetingHeader } from "@/features/shell/tab-header";

import { useHomeQuery } from "./queries";

export function HomeScreen() {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  return (
    <Screen header={<GreetingHeader />}>
      <ScrollBody onRefresh={homeQuery.refetch}>
        <SectionTitle
          title={t("home.inviteTitle")}
          actionLabel={t("home.allInvites")}
          onAction={() => router.navigate("/visitors?section=invites")}
        />
        <VisitorKindTiles onSelect={(kind) => router.push(`/invites/new?visitorKind=${kind}`)} />
        <QueryContent query={homeQuery} skeleton={<RowsSkeleton rowCount={3} />}>
          {(home) => <NextInvitesCard invites={home.nextInvites} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
