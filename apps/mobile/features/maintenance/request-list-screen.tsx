import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

import { useMaintenanceRequestsQuery } from "./queries";
import { HouseholdRequestRow } from "./request-row";

export function RequestListScreen() {
  const { t } = useTranslation();
  const requestsQuery = useMaintenanceRequestsQuery();
  return (
    <Screen
      header={<StackHeader title={t("maintenance.title")} />}
      footer={
        <Button
          label={t("maintenance.report")}
          icon="add"
          onPress={() => router.push("/maintenance-requests/new")}
        />
      }
    >
      <PagedList
        query={requestsQuery}
        renderItem={(request) => <HouseholdRequestRow request={request} />}
        getSectionTitle={({ status }) =>
          t(status === "closed" ? "maintenance.statuses.closed" : "maintenance.activeSection")
        }
        emptyState={
          <EmptyState
            illustration="tools"
            title={t("maintenance.emptyTitle")}
            description={t("maintenance.emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
