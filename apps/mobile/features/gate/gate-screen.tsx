import { openSettings } from "expo-linking";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { Banner } from "@/components/ui/banner";
import { CodeBoxes } from "@/components/ui/code-boxes";
import { Text } from "@/components/ui/text";
import { VisitorKindTiles } from "@/components/visitor-kinds";
import { GateStatusLine } from "@/features/gate-offline/gate-status-line";
import { useIsGateOnline } from "@/features/gate-offline/queries";
import { TabHeader } from "@/features/shell/tab-header";
import { useIsOnDuty } from "@/features/shifts/queries";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useNow } from "@/hooks/use-now";
import { getApiError, getRetryAfterSeconds } from "@/lib/api/errors";
import { formatCountdown } from "@/lib/estate-time";
import { joinDetails } from "@/lib/text-format";
import { CODE_LENGTH } from "@/lib/validation";
import { lockKeypad, recordUnknownPasscode, useDeviceStore } from "@/stores/device-store";

import { openCheckResult } from "./check-result";
import { Keypad } from "./keypad";
import { useCheckInviteMutation } from "./queries";
import { getVisitorFormPath } from "./visitor-form-path";

export function GateScreen() {
  const { t } = useTranslation();
  const guard = useCurrentUser();
  const { qrScanner } = useDeviceServices();
  const isOnline = useIsGateOnline();
  const isOnDuty = useIsOnDuty();
  const caption = joinDetails(guard.name, isOnDuty && t("shifts.onDuty"));
  const [code, setCode] = useState("");
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const lockRemainingMs = useDeviceStore((state) => state.keypadLockedUntil) - useNow(1000);

  const checkMutation = useCheckInviteMutation({
    onSuccess: (check) => {
      setCode("");
      if (check.result === "notFound" || check.result === "notCached") recordUnknownPasscode();
      if (check.lockSeconds) lockKeypad(check.lockSeconds);
      openCheckResult({ ...check, method: "code" });
    },
    handleError: (error) => {
      if (getApiError(error)?.code !== "keypadLocked") return false;
      setCode("");
      lockKeypad(getRetryAfterSeconds(error));
      return true;
    },
  });

  function appendDigit(digit: string): void {
    // A full code stays on screen after a failed request; the next digit starts a new one.
    const nextCode = code.length === CODE_LENGTH ? digit : code + digit;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) checkMutation.mutate({ code: nextCode });
  }

  async function openScanner(): Promise<void> {
    const isGranted = await qrScanner.requestPermission();
    setIsCameraDenied(!isGranted);
    if (isGranted) router.push("/scanner");
  }

  return (
    <Screen
      header={<TabHeader caption={caption} title={t("tabs.gate")} />}
      banner={<GateStatusLine isChecking={checkMutation.isPending} />}
    >
      <ScrollBody>
        {isCameraDenied && (
          <Banner
            tone="warning"
            icon="no-photography"
            message={t("gate.cameraDenied")}
            actionLabel={t("common.openSettings")}
            onAction={openSettings}
          />
        )}
        {lockRemainingMs > 0 ? (
          <Banner
            tone="danger"
            icon="lock"
            message={t("gate.keypadLocked", { countdown: formatCountdown(lockRemainingMs) })}
          />
        ) : (
          <CodeBoxes code={code} />
        )}
        <Keypad
          isDisabled={lockRemainingMs > 0 || checkMutation.isPending}
          onDigit={appendDigit}
          onDelete={() => setCode(code.slice(0, -1))}
          onScan={openScanner}
        />
        <Text variant="rowTitle" role="heading">
          {t("entryRequests.new")}
        </Text>
        <VisitorKindTiles
          onSelect={(visitorKind) =>
            router.push({ pathname: getVisitorFormPath(isOnline), params: { visitorKind } })
          }
        />
      </ScrollBody>
    </Screen>
  );
}
