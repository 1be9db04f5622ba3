import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EmergencyAlertResponse } from "@/lib/api/types";

import { ALERT_STATUS_TONES } from "./alert-row";

export function AlertTimeline({ alert }: { alert: EmergencyAlertResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const isResolved = alert.status === "resolved";
  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="sos" tone={ALERT_STATUS_TONES.sent} />}
        title={t("emergencyAlerts.sentBy", { name: alert.senderName })}
        subtitle={estateTime.formatDateTime(alert.createdAt)}
      />
      {alert.acknowledgedAt !== null && (
        <ListRow
          leading={<IconBadge icon="visibility" tone={ALERT_STATUS_TONES.acknowledged} />}
          title={t("emergencyAlerts.seenBy", { name: alert.responderName })}
          subtitle={estateTime.formatDateTime(alert.acknowledgedAt)}
        />
      )}
      {alert.closedAt !== null && (
        <ListRow
          leading={
            <IconBadge
              icon={isResolved ? "check" : "close"}
              tone={ALERT_STATUS_TONES[alert.status]}
            />
          }
          title={
            isResolved
              ? t("emergencyAlerts.resolvedBy", { name: alert.resolverName })
              : t("emergencyAlerts.cancelledBy", { name: alert.senderName })
          }
          subtitle={estateTime.formatDateTime(alert.closedAt)}
        >
          {alert.resolutionNote !== null && <Text className="pt-1">{alert.resolutionNote}</Text>}
        </ListRow>
      )}
    </RowGroup>
  );
}
