import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { AlertStatus, EmergencyAlertResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";
import type { Tone } from "@/lib/theme";

import { EMERGENCY_ILLUSTRATIONS } from "./emergency-kinds";
import { useCacheAlert } from "./queries";

export const ALERT_STATUS_TONES: Record<AlertStatus, Tone> = {
  sent: "danger",
  acknowledged: "info",
  resolved: "success",
  cancelled: "neutral",
};

export function AlertStatusPill({ status }: { status: AlertStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill label={t(`emergencyAlerts.statuses.${status}`)} tone={ALERT_STATUS_TONES[status]} />
  );
}

export function AlertRow({ alert }: { alert: EmergencyAlertResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const cacheAlert = useCacheAlert();
  return (
    <ListRow
      leading={<Illustration name={EMERGENCY_ILLUSTRATIONS[alert.kind]} />}
      title={joinDetails(t(`emergencyAlerts.kinds.${alert.kind}`), alert.unitLabel)}
      subtitle={estateTime.formatDateTime(alert.createdAt)}
      trailing={<AlertStatusPill status={alert.status} />}
      onPress={() => {
        cacheAlert(alert);
        router.push(`/emergency-alerts/${alert.id}`);
      }}
    />
  );
}
