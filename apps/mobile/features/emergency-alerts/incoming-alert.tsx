import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, Vibration, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScrollBody } from "@/components/scroll-body";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EmergencyAlertResponse } from "@/lib/api/types";
import { getFirstName } from "@/lib/text-format";

import { CallSenderButton } from "./alert-actions";
import { EMERGENCY_ILLUSTRATIONS } from "./emergency-kinds";
import { useAcknowledgeAlertMutation, useCacheAlert } from "./queries";

const VIBRATION_PATTERN_MS = [0, 600, 400, 600, 1400];

function useAlarm(announcement: string): void {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(announcement);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [announcement]);
}

function SenderCard({ alert }: { alert: EmergencyAlertResponse }) {
  const estateTime = useEstateTime();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={alert.senderName} tone="accent" />
        <View className="flex-1">
          <Text variant="rowTitle">{alert.senderName}</Text>
          <Text variant="secondary">
            {estateTime.formatDateTime(alert.resentAt ?? alert.createdAt)}
          </Text>
        </View>
      </View>
      <CallSenderButton alert={alert} />
    </Card>
  );
}

interface IncomingAlertProps {
  alert: EmergencyAlertResponse;
  /** The number of unacknowledged alerts besides this one. */
  waitingCount: number;
  onHide: () => void;
}

export function IncomingAlert({ alert, waitingCount, onHide }: IncomingAlertProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cacheAlert = useCacheAlert();
  const headline = t(`emergencyAlerts.headlines.${alert.kind}`);
  const acknowledgeMutation = useAcknowledgeAlertMutation({
    onSuccess: (acknowledgedAlert) => {
      cacheAlert(acknowledgedAlert);
      router.navigate(`/emergency-alerts/${acknowledgedAlert.id}`);
    },
    handleError: () => true,
  });
  useAlarm(`${headline}, ${alert.unitLabel}`);

  return (
    <View
      className="flex-1 bg-danger-fill"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <ScrollBody>
        <View className="grow items-center justify-center gap-1 pt-5">
          <View className="mb-3 h-32 w-32 items-center justify-center rounded-full bg-fill-foreground">
            <Illustration name={EMERGENCY_ILLUSTRATIONS[alert.kind]} size={84} />
          </View>
          <Text variant="title" color="fill-foreground" role="heading" className="text-center">
            {headline}
          </Text>
          <Text variant="display" color="fill-foreground" className="max-w-full text-center">
            {alert.unitLabel}
          </Text>
          {waitingCount > 0 && (
            <StatusPill
              tone="neutral"
              label={t("emergencyAlerts.waitingCount", { count: waitingCount })}
            />
          )}
        </View>
        <SenderCard alert={alert} />
      </ScrollBody>
      <View className="gap-2 px-5 pb-4">
        <Text variant="label" color="fill-foreground" aria-live="assertive" className="text-center">
          {acknowledgeMutation.isError
            ? t("emergencyAlerts.acknowledgeFailed")
            : t("emergencyAlerts.acknowledgeHint", { name: getFirstName(alert.senderName) })}
        </Text>
        <Button
          label={t("emergencyAlerts.acknowledge")}
          variant="onDangerFill"
          size="large"
          isBusy={acknowledgeMutation.isPending}
          onPress={() => acknowledgeMutation.mutate(alert.id)}
        />
        {acknowledgeMutation.isError && (
          <Button label={t("emergencyAlerts.hide")} variant="linkOnFill" onPress={onHide} />
        )}
      </View>
    </View>
  );
}
