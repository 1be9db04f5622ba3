import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-body";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { EmptyState } from "@/components/ui/empty-state";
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
  /** The label of the unit in `draft.unitId`. */
  unitLabel: string;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

function BatchConfirmation({
  draft,
  unitLabel,
  unitCount,
  isBusy,
  onConfirm,
}: BatchConfirmSheetProps & { unitCount: number }) {
  const { t } = useTranslation();
  const amount = useMoney().formatAmount(draft.amountMinor);
  const dueDate = useEstateTime().formatDate(draft.dueDate);
  const payer = draft.scope === "unit" ? unitLabel : t("billing.unitCount", { count: unitCount });
  return (
    <>
      <Card>
        <DetailRow label={t("receipt.for")} value={draft.title} />
        <DetailRow label={t("billing.scope")} value={payer} />
        <DetailRow label={t("billing.dueDate")} value={dueDate} />
        <DetailRow
          label={t("billing.recurrence")}
          value={t(`billing.recurrences.${draft.recurrence ?? "once"}`)}
        />
        {unitCount > 1 && <DetailRow label={t("billing.amountPerUnit")} value={amount} />}
        <DetailRow
          label={t("billing.total")}
          value={<LargeAmount amountMinor={unitCount * draft.amountMinor} />}
        />
      </Card>
      <Text variant="secondary">{t("billing.confirmDescription")}</Text>
      <Button label={t("billing.chargePayer", { payer })} isBusy={isBusy} onPress={onConfirm} />
    </>
  );
}

export function BatchConfirmSheet(props: BatchConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("billing.confirmTitle")} onClose={props.onClose}>
      <QueryContent query={useBillingSummaryQuery()} skeleton={<CardsSkeleton heights={[240]} />}>
        {({ unitCount }) =>
          unitCount === 0 ? (
            <EmptyState
              illustration="estate"
              title={t("units.emptyTitle")}
              description={t("errors.noUnitsToCharge")}
              actionLabel={t("roster.open")}
              onAction={() => router.push("/roster-imports/new")}
            />
          ) : (
            <BatchConfirmation
              {...props}
              unitCount={props.draft.scope === "unit" ? 1 : unitCount}
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
}
