import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { PLATE_FIELD } from "@/components/ui/field-presets";
import { TextField } from "@/components/ui/text-field";
import { LastSyncRow } from "@/features/gate-offline/last-sync-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useRecordId } from "@/hooks/use-record-id";
import { getApiError } from "@/lib/api/errors";
import type { ErrorCode, GateCheckResult, InviteSummary } from "@/lib/api/types";
import { findNextWindow } from "@/lib/invite-status";
import { closeScreen } from "@/lib/navigation";
import { getServerTime } from "@/stores/device-store";
import { presentToast } from "@/stores/toast-store";

import { type CheckResult, useCheckResultStore } from "./check-result";
import { GuestCard } from "./guest-card";
import { useRecordEntryMutation } from "./queries";
import { ResultLayout } from "./result-layout";

// The invite can change between the check and Record entry.
const RESULTS_BY_ERROR_CODE: Partial<Record<ErrorCode, GateCheckResult>> = {
  inviteAlreadyUsed: "alreadyUsed",
  inviteCancelled: "cancelled",
  inviteExpired: "expired",
  inviteNotYetValid: "notYetValid",
};

interface ValidResultProps {
  checkResult: CheckResult;
  invite: InviteSummary;
}

export function ValidResult({ checkResult, invite }: ValidResultProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const entryId = useRecordId();
  const [plate, setPlate] = useState(invite.plate ?? "");
  const { method, insideSince, isOffline } = checkResult;
  const [validUntil] = useState(
    () => findNextWindow(invite, getServerTime())?.end ?? invite.validTo,
  );

  function showRejection(result: GateCheckResult): void {
    useCheckResultStore.setState({ checkResult: { ...checkResult, result } });
  }

  const recordMutation = useRecordEntryMutation(invite, {
    onSuccess: (result) => {
      if (result !== "valid") return showRejection(result);
      presentToast({ tone: "success", message: t("gate.recorded") });
      closeScreen();
    },
    handleError: (error) => {
      const errorCode = getApiError(error)?.code;
      const result = errorCode && RESULTS_BY_ERROR_CODE[errorCode];
      if (result) showRejection(result);
      return result !== undefined;
    },
  });

  return (
    <ResultLayout
      outcome="valid"
      title={t("gate.results.valid.title")}
      description={t("gate.results.valid.description")}
      footer={
        <>
          <Button
            label={t("gate.recordEntry")}
            variant="onSuccessFill"
            size="large"
            isBusy={recordMutation.isPending}
            onPress={() =>
              recordMutation.mutate({ id: entryId, inviteId: invite.id, method, plate })
            }
          />
          <Button label={t("gate.notEntering")} variant="linkOnFill" onPress={closeScreen} />
        </>
      }
    >
      {insideSince !== null && (
        <Banner
          tone="warning"
          icon="warning-amber"
          message={t("gate.insideSince", { time: estateTime.formatRecentTime(insideSince) })}
        />
      )}
      <GuestCard invite={invite}>
        <DetailRow label={t("gate.validUntil")} value={estateTime.formatDateTime(validUntil)} />
        <DetailRow
          label={t("invites.entries")}
          value={t(
            invite.dailyWindows ? "householdStaff.passTitle" : `invites.types.${invite.type}`,
          )}
        />
        {isOffline && <LastSyncRow />}
        <TextField
          {...PLATE_FIELD}
          label={t("fields.plate")}
          value={plate}
          onChangeText={setPlate}
        />
      </GuestCard>
    </ResultLayout>
  );
}
