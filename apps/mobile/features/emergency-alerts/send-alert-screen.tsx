import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { z } from "zod";

import { EstateCallButtons } from "@/components/estate-call-buttons";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Illustration } from "@/components/ui/illustration";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRecordId } from "@/hooks/use-record-id";

import { AlertDetailScreen } from "./alert-screen";
import { EMERGENCY_ILLUSTRATIONS, EMERGENCY_KINDS } from "./emergency-kinds";
import { HoldButton } from "./hold-button";
import { useSendAlertMutation } from "./queries";

const paramsSchema = z.object({ kind: z.enum(EMERGENCY_KINDS).catch("security") });

export function SendAlertScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState(paramsSchema.parse(useLocalSearchParams()).kind);
  const alertId = useRecordId();
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();
  const hint = t("emergencyAlerts.holdHint", { unit: useCurrentUser().unitLabel });
  const sendMutation = useSendAlertMutation({
    // A toast expires, so the failure is shown in a banner.
    handleError: () => {
      AccessibilityInfo.announceForAccessibility(t("emergencyAlerts.sendFailed"));
      return true;
    },
  });

  function sendAlert(): void {
    confirmation.close();
    sendMutation.mutate({ id: alertId, kind });
  }

  if (sendMutation.isSuccess) return <AlertDetailScreen alertId={sendMutation.data.id} />;
  return (
    <Screen
      header={<StackHeader title={t("emergencyAlerts.alertTitle")} navigation="close" />}
      banner={null}
      toolbar={
        <SegmentedControl
          label={t("emergencyAlerts.kindLabel")}
          options={EMERGENCY_KINDS.map((value) => ({
            value,
            label: t(`emergencyAlerts.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={<EstateCallButtons />}
    >
      <ScrollBody>
        {!isOnline && (
          <Banner tone="warning" icon="cloud-off" message={t("emergencyAlerts.offlineWarning")} />
        )}
        {isOnline && sendMutation.isError && (
          <Banner
            tone="danger"
            icon="error-outline"
            message={t("emergencyAlerts.sendFailed")}
            actionLabel={t("common.retry")}
            onAction={sendAlert}
          />
        )}
        <View className="grow items-center justify-center gap-1">
          <HoldButton
            label={t("emergencyAlerts.send")}
            isBusy={sendMutation.isPending}
            onHold={sendAlert}
            onPress={confirmation.open}
          >
            <Illustration name={EMERGENCY_ILLUSTRATIONS[kind]} size={80} />
            <Text variant="heading" color="fill-foreground" maxFontSizeMultiplier={1.2}>
              {t("emergencyAlerts.holdToSend")}
            </Text>
          </HoldButton>
          <Text
            variant="title"
            color={sendMutation.isError ? "danger" : "foreground"}
            className="pt-4"
          >
            {t(`emergencyAlerts.sendStatuses.${sendMutation.status}`)}
          </Text>
          <Text className="px-4 text-center">{hint}</Text>
        </View>
      </ScrollBody>
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("emergencyAlerts.confirmTitle")}
          description={`${t(`emergencyAlerts.headlines.${kind}`)}. ${hint}`}
          confirmLabel={t("emergencyAlerts.sendNow")}
          onConfirm={sendAlert}
          onClose={confirmation.close}
        />
      )}
    </Screen>
  );
}
