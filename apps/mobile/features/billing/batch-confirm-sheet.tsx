import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-body";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Sheet } from "@/components/ui/sheet";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { LargeAmount } from "@/features/payments/large-amount";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";

import type { BatchDraft } from "./batch-form";
import { useBillingSummaryQuery } from "./queries";

interface BatchConfirmSheetProps {
  draft: BatchDraft;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function BatchConfirmSheet({ draft, isBusy, onConfirm, onClose }: BatchConfirmSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const estateTime = useEstateTime();
  return (
    <Sheet title={t("billing.confirmTitle")} onClose={onClose}>
      <QueryContent query={useBillingSummaryQuery()} skeleton={<CardsSkeleton heights={[240]} />}>
        {(summary) => {
          const count = draft.scope === "unit" ? 1 : summary.unitCount;
          return (
            <>
              <Card>
                <DetailRow label={t("receipt.for")} value={draft.title} />
                <DetailRow
                  label={t("billing.dueDate")}
                  value={estateTime.formatDate(draft.dueDate)}
                />
                <DetailRow
                  label={t("billing.recurrence")}
                  value={t(`billing.recurrences.${draft.recurrence ?? "once"}`)}
                />
                <DetailRow
                  label={t("billing.unitCount", { count })}
                  value={t("billing.amountEach", { amount: money.formatAmount(draft.amountMinor) })}
                />
                <DetailRow
                  label={t("billing.total")}
                  value={<LargeAmount amountMinor={count * draft.amountMinor} />}
                />
              </Card>
              <Text variant="secondary">{t("billing.confirmDescription")}</Text>
              <Button
                label={t("billing.chargeUnits", { count })}
                isBusy={isBusy}
                onPress={onConfirm}
              />
            </>
          );
        }}
      </QueryContent>
    </Sheet>
  );
}
