import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { buildVisitorParams } from "@/features/entry-requests/navigation";
import { LastSyncRow } from "@/features/gate-offline/last-sync-row";
import { useIsGateOnline } from "@/features/gate-offline/queries";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useNow } from "@/hooks/use-now";
import { findNextWindow } from "@/lib/invite-status";
import { closeScreen } from "@/lib/navigation";

import type { CheckResult } from "./check-result";
import { GuestCard } from "./guest-card";
import { ResultLayout } from "./result-layout";
import { getVisitorFormPath } from "./visitor-form-path";

export function RejectedResult({ checkResult }: { checkResult: CheckResult }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const now = useNow();
  const isOnline = useIsGateOnline();
  const { result, invite, isOffline } = checkResult;
  const isOutsideHours = result === "notYetValid" && Boolean(invite?.dailyWindows);
  const textKey = isOutsideHours ? "outsideHours" : result;
  const nextWindow = invite && findNextWindow(invite, now);
  return (
    <ResultLayout
      outcome="rejected"
      title={t(`gate.results.${textKey}.title`)}
      description={t(`gate.results.${textKey}.description`)}
      footer={
        <>
          <Button
            label={t("gate.checkAnother")}
            variant="onDangerFill"
            size="large"
            onPress={closeScreen}
          />
          <Button
            label={t(isOnline ? "gate.askResident" : "manualEntries.open")}
            variant="linkOnFill"
            onPress={() =>
              router.replace({
                pathname: getVisitorFormPath(isOnline),
                params: invite
                  ? buildVisitorParams({ ...invite, visitorName: invite.guestName })
                  : {},
              })
            }
          />
        </>
      }
    >
      {invite && (
        <GuestCard invite={invite}>
          {result === "notYetValid" && nextWindow && (
            <DetailRow
              label={t(isOutsideHours ? "gate.nextValid" : "gate.starts")}
              value={estateTime.formatDateTime(nextWindow.start)}
            />
          )}
          {result === "expired" && (
            <DetailRow label={t("gate.ended")} value={estateTime.formatDateTime(invite.validTo)} />
          )}
          {result === "alreadyUsed" && invite.lastUsedAt !== null && (
            <DetailRow
              label={t("gate.used")}
              value={estateTime.formatDateTime(invite.lastUsedAt)}
            />
          )}
          {isOffline && <LastSyncRow />}
        </GuestCard>
      )}
    </ResultLayout>
  );
}
