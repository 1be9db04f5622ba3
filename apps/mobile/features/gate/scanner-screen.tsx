import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { GateStatusLine } from "@/features/gate-offline/gate-status-line";
import { useIsGateOnline } from "@/features/gate-offline/queries";
import { useDeviceServices } from "@/hooks/use-device-services";
import { playFailureFeedback } from "@/lib/haptics";
import { closeScreen } from "@/lib/navigation";

import { openCheckResult } from "./check-result";
import { useCheckInviteMutation } from "./queries";

const QR_TOKEN_PATTERN = /^[A-Za-z0-9]{21}$/;
const RESCAN_DELAY_MS = 3000;

export function ScannerScreen() {
  const { t } = useTranslation();
  const { ScannerView } = useDeviceServices().qrScanner;
  const isFocused = useIsFocused();
  const isOnline = useIsGateOnline();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports a code on every frame, sooner than state can update.
  const isPaused = useRef(false);

  const resumeScanning = useCallback(() => {
    isPaused.current = false;
  }, []);
  useFocusEffect(resumeScanning);

  const checkMutation = useCheckInviteMutation({
    onSuccess: (check) => openCheckResult({ ...check, method: "qr" }),
    handleError: () => {
      setTimeout(resumeScanning, RESCAN_DELAY_MS);
      return false;
    },
  });

  function handleScan(content: string): void {
    if (isPaused.current || checkMutation.isPending) return;
    isPaused.current = true;
    if (QR_TOKEN_PATTERN.test(content)) {
      checkMutation.mutate({ qrToken: content });
    } else {
      playFailureFeedback();
      openCheckResult({ result: "foreignQrCode", invite: null, insideSince: null, method: "qr" });
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("gate.scan")}
          trailing={
            <IconButton
              icon={isTorchOn ? "flashlight-off" : "flashlight-on"}
              variant={isTorchOn ? "accent" : "surface"}
              label={t(isTorchOn ? "gate.torchOff" : "gate.torchOn")}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      }
      banner={isOnline ? null : <GateStatusLine />}
      footer={
        <Button
          label={t("gate.typePasscode")}
          icon="dialpad"
          variant="secondary"
          onPress={closeScreen}
        />
      }
    >
      <View className="mx-5 flex-1 items-center justify-center overflow-hidden rounded-sheet bg-surface">
        {isFocused && <ScannerView isTorchOn={isTorchOn} onScan={handleScan} />}
        <View pointerEvents="none" className="h-60 w-60 rounded-sheet border-4 border-accent" />
      </View>
      <Text className="px-5 pb-1 pt-4 text-center">
        {t(checkMutation.isPending ? "gate.checking" : "gate.scanHint")}
      </Text>
    </Screen>
  );
}
