import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useCapabilitiesQuery } from "@/features/auth/queries";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { ChargeResponse, PaymentSummary } from "@/lib/api/types";

import { ChargeSummary } from "./charge-summary";
import { useStartCheckoutMutation } from "./queries";

function openCheckout(paymentId: string): void {
  router.push(`/checkout/${paymentId}`);
}

function PayButton({ charge }: { charge: ChargeResponse }) {
  const { t } = useTranslation();
  const capabilitiesQuery = useCapabilitiesQuery();
  const startMutation = useStartCheckoutMutation(openCheckout);
  return (
    <Button
      label={t("payments.pay")}
      accessibilityLabel={t("payments.payCharge", { title: charge.title })}
      size="small"
      isBusy={startMutation.isPending || capabilitiesQuery.isLoading}
      onPress={() =>
        capabilitiesQuery.data?.paymentGateway
          ? startMutation.mutate({ id: randomUUID(), chargeId: charge.id })
          : router.push(`/transfers/new?chargeId=${charge.id}`)
      }
    />
  );
}

interface PendingChargeCardProps {
  charge: ChargeResponse;
  payment: PaymentSummary;
}

function PendingChargeCard({ charge, payment }: PendingChargeCardProps) {
  const { t } = useTranslation();
  const isPayer = useCurrentUser().id === payment.payerId;
  const canContinue = isPayer && payment.method === "checkout" && !payment.isConfirming;

  function getMessage(): string {
    if (payment.method === "bankTransfer") return t("payments.awaitingOffice");
    if (payment.isConfirming) return t("payments.stateTitles.confirming");
    if (isPayer) return t("payments.ownCheckoutOpen");
    return t("payments.payingNow", { name: payment.payerName });
  }

  return (
    <ChargeSummary
      charge={charge}
      action={
        canContinue ? (
          <Button
            label={t("common.continue")}
            accessibilityLabel={t("payments.continueCharge", { title: charge.title })}
            size="small"
            onPress={() => openCheckout(payment.id)}
          />
        ) : (
          <Button
            label={t("payments.view")}
            accessibilityLabel={t("payments.viewCharge", { title: charge.title })}
            size="small"
            variant="secondary"
            onPress={() => router.push(`/payments/${payment.id}`)}
          />
        )
      }
    >
      <Banner tone="info" icon="hourglass-top" message={getMessage()} />
    </ChargeSummary>
  );
}

/** An outstanding charge with the resident's next step. */
export function ChargeCard({ charge }: { charge: ChargeResponse }) {
  if (charge.pendingPayment)
    return <PendingChargeCard charge={charge} payment={charge.pendingPayment} />;
  return <ChargeSummary charge={charge} action={<PayButton charge={charge} />} />;
}
