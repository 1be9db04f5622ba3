import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useCurrentUser } from "@/hooks/use-current-user";

import { AlertRow } from "./alert-row";
import { useAlertsQuery } from "./queries";

export function AlertListScreen() {
  const { t } = useTranslation();
  const audience = useCurrentUser().role === "resident" ? "resident" : "staff";
  const alertsQuery = useAlertsQuery();
  return (
    <Screen
      header={<StackHeader title={t("emergencyAlerts.title")} />}
      footer={
        audience === "resident" && (
          <Button
            label={t("emergencyAlerts.send")}
            icon="sos"
            variant="danger"
            onPress={() => router.push("/emergency-alerts/new")}
          />
        )
      }
    >
      <PagedList
        query={alertsQuery}
        getSectionTitle={({ isOpen }) =>
          t(isOpen ? "emergencyAlerts.openSection" : "emergencyAlerts.closedSection")
        }
        renderItem={(alert) => <AlertRow alert={alert} />}
        emptyState={
          <EmptyState
            illustration="alarm"
            title={t("emergencyAlerts.emptyTitle")}
            description={t(`emergencyAlerts.${audience}EmptyDescription`)}
          />
        }
      />
    </Screen>
  );
}
