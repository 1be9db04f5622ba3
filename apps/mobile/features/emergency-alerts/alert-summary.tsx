import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { TintedCircle } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { EmergencyAlertResponse } from "@/lib/api/types";
import { getFirstName } from "@/lib/text-format";

import { ALERT_STATUS_TONES, AlertStatusPill } from "./alert-row";
import { EMERGENCY_ILLUSTRATIONS } from "./emergency-kinds";

interface SummaryProps {
  alert: EmergencyAlertResponse;
}

function SummaryCard({
  alert,
  title,
  children,
}: PropsWithChildren<SummaryProps & { title: string }>) {
  const { t } = useTranslation();
  return (
    <Card className="items-center py-6">
      <TintedCircle tone={ALERT_STATUS_TONES[alert.status]} size={104}>
        <Illustration name={EMERGENCY_ILLUSTRATIONS[alert.kind]} size={64} />
      </TintedCircle>
      <Text variant="overline">{t(`emergencyAlerts.headlines.${alert.kind}`)}</Text>
      <Text variant="title" role="heading" className="-mt-2 max-w-full text-center">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function ResidentAlertSummary({ alert }: SummaryProps) {
  const { t } = useTranslation();
  const title = t(`emergencyAlerts.progress.${alert.status}.title`, {
    name: getFirstName(alert.responderName ?? ""),
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <SummaryCard alert={alert} title={title}>
      <Text className="text-center">
        {t(`emergencyAlerts.progress.${alert.status}.description`)}
      </Text>
    </SummaryCard>
  );
}

export function StaffAlertSummary({ alert }: SummaryProps) {
  return (
    <SummaryCard alert={alert} title={alert.unitLabel}>
      <AlertStatusPill status={alert.status} />
    </SummaryCard>
  );
}
