import { useTranslation } from "react-i18next";

import { ReasonButton } from "@/components/reason-button";
import { Button, type ButtonProps, ButtonRow } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useMoney } from "@/hooks/use-money";
import type { PaymentResponse } from "@/lib/api/types";

import { getPaymentState } from "./payment-state";
import {
  type PaymentDecision,
  useConfirmTransferMutation,
  usePaymentDecisionMutation,
} from "./queries";

interface DecisionButtonProps extends Pick<ButtonProps, "variant"> {
  payment: PaymentResponse;
  decision: PaymentDecision;
}

function DecisionButton({ payment, decision, variant = "secondary" }: DecisionButtonProps) {
  const { t } = useTranslation();
  return (
    <ReasonButton
      label={t(`paymentDecisions.${decision}.label`)}
      title={t(`paymentDecisions.${decision}.title`)}
      description={t(`paymentDecisions.${decision}.description`)}
      fieldLabel={t("paymentDecisions.note")}
      variant={variant}
      confirmVariant={variant === "primary" ? "primary" : "danger"}
      mutation={usePaymentDecisionMutation(payment.id, decision)}
    />
  );
}

function ConfirmTransferButton({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const amount = useMoney(payment).formatAmount(payment.amountMinor);
  const confirmMutation = useConfirmTransferMutation(payment.id);
  const label = t("paymentDecisions.confirmTransfer.label");
  return (
    <>
      <Button label={label} variant="success" size="small" onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t("paymentDecisions.confirmTransfer.title", { amount })}
          description={t("paymentDecisions.confirmTransfer.description", {
            unit: payment.unitLabel,
          })}
          confirmLabel={label}
          confirmVariant="success"
          isBusy={confirmMutation.isPending}
          onConfirm={() => confirmMutation.mutate(undefined, { onSuccess: sheet.close })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ManagerPaymentActions({ payment }: { payment: PaymentResponse }) {
  const state = getPaymentState(payment);
  if (state === "reported") {
    return (
      <ButtonRow>
        <DecisionButton payment={payment} decision="rejectTransfer" />
        <ConfirmTransferButton payment={payment} />
      </ButtonRow>
    );
  }
  if (state === "underReview") {
    return (
      <ButtonRow>
        <DecisionButton payment={payment} decision="reversePayment" />
        <DecisionButton payment={payment} decision="closePaymentReview" variant="primary" />
      </ButtonRow>
    );
  }
  if (payment.status !== "success") return null;
  return <DecisionButton payment={payment} decision="reversePayment" variant="dangerLink" />;
}
