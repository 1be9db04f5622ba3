import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { StackHeader } from "@/components/stack-header";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { BalanceBanner } from "@/features/payments/balance-banner";
import { ChargeRow } from "@/features/payments/charge-row";
import { PaymentList } from "@/features/payments/payment-list";
import { useChargesQuery } from "@/features/payments/queries";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useMoney } from "@/hooks/use-money";
import type { StatementResponse } from "@/lib/api/types";

import { ExportSheet } from "./export-sheet";
import { formatHouseholdName } from "./household-name";
import { useStatementQuery } from "./queries";
import { RecordListScreen } from "./record-list-screen";

const SECTIONS = ["charges", "payments"] as const;

function StatementActions({ statement }: { statement: StatementResponse }) {
  const { t } = useTranslation();
  const exportSheet = useDisclosure();
  const { id, unitId, unitLabel, isFormer } = statement;
  return (
    <>
      <ButtonRow>
        <Button label={t("billing.export")} variant="secondary" onPress={exportSheet.open} />
        {!isFormer && (
          <Button
            label={t("billing.newCharge")}
            onPress={() =>
              router.push({ pathname: "/charge-batches/new", params: { unitId, unitLabel } })
            }
          />
        )}
      </ButtonRow>
      {exportSheet.isOpen && <ExportSheet householdId={id} onClose={exportSheet.close} />}
    </>
  );
}

function StatementList({ statement }: { statement: StatementResponse }) {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("charges");
  const filters = { householdId: statement.id };
  const chargesQuery = useChargesQuery(filters);
  const paidAmount = useMoney().formatAmount(statement.balance.paidAmountMinor);
  const header = (
    <>
      <BalanceBanner unitLabel={statement.unitLabel} balance={statement.balance} />
      <Card>
        <DetailRow label={t("billing.household")} value={formatHouseholdName(statement)} />
        <DetailRow label={t("billing.paidSoFar")} value={paidAmount} />
      </Card>
      <SegmentedControl
        label={t("billing.statement")}
        options={SECTIONS.map((value) => ({ value, label: t(`billing.recordTypes.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </>
  );
  if (section === "payments") return <PaymentList filters={filters} header={header} />;
  return (
    <PagedList
      query={chargesQuery}
      header={header}
      renderItem={(charge) => (
        <ChargeRow charge={charge} onSelect={({ id }) => router.push(`/charges/${id}`)} />
      )}
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t("billing.noChargesTitle")}
          description={t("billing.noHouseholdCharges")}
        />
      }
    />
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const { householdId } = useLocalSearchParams<{ householdId: string }>();
  return (
    <RecordListScreen
      query={useStatementQuery(householdId)}
      header={<StackHeader title={t("billing.statement")} />}
      renderFooter={(statement) => <StatementActions statement={statement} />}
    >
      {(statement) => <StatementList statement={statement} />}
    </RecordListScreen>
  );
}
