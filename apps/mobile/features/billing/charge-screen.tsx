import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ReasonButton } from "@/components/reason-button";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { ChargeSummary, isOutstanding } from "@/features/payments/charge-summary";
import { PaymentList } from "@/features/payments/payment-list";
import { useChargeQuery } from "@/features/payments/queries";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { ChargeResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useVoidChargeMutation } from "./queries";
import { RecordListScreen } from "./record-list-screen";
import { RecordPaymentSheet } from "./record-payment-sheet";
import { VoidReasonBanner } from "./void-reason-banner";

function ChargeActions({ charge }: { charge: ChargeResponse }) {
  const { t } = useTranslation();
  const recordSheet = useDisclosure();
  const { pendingPayment } = charge;
  return (
    <>
      {pendingPayment?.method === "bankTransfer" ? (
        <Button
          label={t("billing.openTransfer")}
          onPress={() => router.push(`/payments/${pendingPayment.id}`)}
        />
      ) : (
        <Button label={t("billing.recordPayment")} icon="payments" onPress={recordSheet.open} />
      )}
      <ReasonButton
        label={t("billing.voidCharge")}
        title={t("billing.voidChargeTitle")}
        description={t("billing.voidChargeDescription", { unit: charge.unitLabel })}
        mutation={useVoidChargeMutation(charge.id)}
      />
      {recordSheet.isOpen && <RecordPaymentSheet charge={charge} onClose={recordSheet.close} />}
    </>
  );
}

export function ChargeScreen() {
  const { t } = useTranslation();
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const chargeQuery = useChargeQuery(chargeId);
  return (
    <RecordListScreen
      query={chargeQuery}
      header={<StackHeader title={joinDetails(t("billing.charge"), chargeQuery.data?.unitLabel)} />}
      renderFooter={(charge) => isOutstanding(charge) && <ChargeActions charge={charge} />}
    >
      {(charge) => (
        <PaymentList
          filters={{ chargeId }}
          header={
            <>
              <ChargeSummary charge={charge}>
                <VoidReasonBanner reason={charge.voidReason} />
              </ChargeSummary>
              <RowGroup>
                <MenuRow
                  icon="receipt-long"
                  title={t("billing.statement")}
                  subtitle={t("billing.statementHint")}
                  onPress={() => router.push(`/statements/${charge.householdId}`)}
                />
              </RowGroup>
              <GroupTitle title={t("billing.recordTypes.payments")} />
            </>
          }
        />
      )}
    </RecordListScreen>
  );
}
