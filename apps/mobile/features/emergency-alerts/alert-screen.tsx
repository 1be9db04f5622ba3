import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EstateCallButtons } from "@/components/estate-call-buttons";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/hooks/use-current-user";

import { CallSenderButton, CancelAlertButton, ResolveAlertButton } from "./alert-actions";
import { ResidentAlertSummary, StaffAlertSummary } from "./alert-summary";
import { AlertTimeline } from "./alert-timeline";
import { useAlertQuery } from "./queries";

export function AlertDetailScreen({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const alertQuery = useAlertQuery(alertId);
  const openAlert = alertQuery.data?.isOpen ? alertQuery.data : null;
  const isResident = user.role === "resident";
  const Summary = isResident ? ResidentAlertSummary : StaffAlertSummary;

  const residentActions = (
    <>
      <EstateCallButtons />
      {openAlert?.senderId === user.id && <CancelAlertButton alertId={alertId} />}
    </>
  );
  const staffActions = openAlert && (
    <View className="gap-3">
      <CallSenderButton alert={openAlert} variant="secondary" />
      <ResolveAlertButton alertId={alertId} />
    </View>
  );

  return (
    <Screen
      header={<StackHeader title={t("emergencyAlerts.alertTitle")} />}
      footer={isResident ? residentActions : staffActions}
    >
      <QueryBody query={alertQuery} skeleton={<CardsSkeleton heights={[260, 150]} />}>
        {(alert) => (
          <>
            <Summary alert={alert} />
            <AlertTimeline alert={alert} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

export function AlertScreen() {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return <AlertDetailScreen alertId={alertId} />;
}
