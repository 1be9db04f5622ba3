import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupTitle } from "@/components/ui/section-title";
import { PushDeniedBanner } from "@/features/notifications/push-denied-banner";
import { TabHeader } from "@/features/shell/tab-header";
import { useNow } from "@/hooks/use-now";

import { GuardOutcomeCard } from "./guard-outcome-card";
import { RequestRow } from "./request-row";
import { RequestSheet } from "./request-sheet";
import { COUNTDOWN_INTERVAL_MS } from "./request-state";
import { useRequestSections } from "./use-request-sections";
import { WaitingCard } from "./waiting-card";

export function RequestsScreen() {
  const { t } = useTranslation();
  // A tab stays mounted behind the keypad, where it must not render every second.
  const now = useNow(useIsFocused() ? COUNTDOWN_INTERVAL_MS : undefined);
  const { allRequests, pendingRequests, newlyResolvedRequests, earlierQuery } =
    useRequestSections(now);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRequest = allRequests.find(({ id }) => id === selectedId);

  const listHeader = (
    <>
      <PushDeniedBanner />
      {pendingRequests.length > 0 && <GroupTitle title={t("entryRequests.waiting")} />}
      {pendingRequests.map((request) => (
        <WaitingCard
          key={request.id}
          request={request}
          now={now}
          onOpen={() => setSelectedId(request.id)}
        />
      ))}
      {allRequests.length > pendingRequests.length && (
        <GroupTitle title={t("entryRequests.answered")} />
      )}
      {newlyResolvedRequests.map((request) => (
        <GuardOutcomeCard
          key={request.id}
          request={request}
          now={now}
          onPress={() => setSelectedId(request.id)}
        />
      ))}
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t("entryRequests.title")} />}
      footer={
        <Button
          label={t("entryRequests.new")}
          icon="person-add"
          onPress={() => router.push("/entry-requests/new")}
        />
      }
    >
      <PagedList
        query={earlierQuery}
        header={listHeader}
        renderItem={(request) => (
          <RequestRow request={request} now={now} onPress={() => setSelectedId(request.id)} />
        )}
        emptyState={
          allRequests.length === 0 && (
            <EmptyState
              illustration="hourglass"
              title={t("entryRequests.emptyTitle")}
              description={t("entryRequests.emptyDescription")}
            />
          )
        }
      />
      {selectedRequest && (
        <RequestSheet request={selectedRequest} now={now} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
