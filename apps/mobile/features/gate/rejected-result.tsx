import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import { closeScreen } from "@/lib/navigation";

import type { CheckResult } from "./check-result";
import { GuestCard } from "./guest-card";
import { ResultLayout } from "./result-layout";

export function RejectedResult({ checkResult: { result, invite } }: { checkResult: CheckResult }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  return (
    <ResultLayout
      outcome="rejected"
      title={t(`gate.results.${result}.title`)}
      description={t(`gate.results.${result}.description`)}
      footer={
        <Button
          label={t("gate.checkAnother")}
          variant="onDangerFill"
          size="large"
          onPress={closeScreen}
        />
      }
    >
      {invite && (
        <GuestCard invite={invite}>
          {result === "notYetValid" && (
            <DetailRow
              label={t("gate.starts")}
              value={estateTime.formatDateTime(invite.validFrom)}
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
        </GuestCard>
      )}
    </ResultLayout>
  );
}
