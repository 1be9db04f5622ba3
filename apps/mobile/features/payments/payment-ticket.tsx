import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Ticket } from "@/components/ticket";
import { IconBadge } from "@/components/ui/avatar";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { PaymentResponse } from "@/lib/api/types";
import { TONE_COLORS } from "@/lib/theme";

import { LargeAmount } from "./large-amount";
import { getPaymentState, PAYMENT_STATE_STYLES } from "./payment-state";

const RECEIPT_NUMBER_LENGTH = 6;
// A receipt is read on later days, so it has no "Today".
const RECEIPT_TIME_PATTERN = "d MMM yyyy, HH:mm";

export function PayerDetails({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const referenceKey = payment.method === "cash" ? "cashReference" : "transferReference";
  return (
    <>
      {payment.payerName === null ? (
        <DetailRow label={t("receipt.recordedBy")} value={t("receipt.office")} />
      ) : (
        <DetailRow label={t("receipt.payer")} value={payment.payerName} />
      )}
      {payment.externalReference !== null && (
        <DetailRow label={t(`receipt.${referenceKey}`)} value={payment.externalReference} />
      )}
    </>
  );
}

export function PaymentTicket({ payment, ref }: { payment: PaymentResponse; ref: Ref<View> }) {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const estateTime = useEstateTime();
  const state = getPaymentState(payment);
  const { tone, icon } = PAYMENT_STATE_STYLES[state];
  const number = payment.receiptNumber?.toString().padStart(RECEIPT_NUMBER_LENGTH, "0");
  const reason = payment.reviewReason && t(`payments.reviewReasons.${payment.reviewReason}`);

  return (
    <Ticket
      ref={ref}
      caption={estate.name}
      title={number ? t("receipt.number", { number }) : t(`receipt.headings.${payment.method}`)}
      illustration={number ? "receipt" : "card"}
      details={
        <>
          <DetailRow label={t("receipt.for")} value={payment.chargeTitle} />
          <DetailRow
            label={t("billing.dueDate")}
            value={estateTime.formatPattern(payment.chargeDueDate, "d MMM yyyy")}
          />
          <DetailRow label={t("fields.unit")} value={payment.unitLabel} />
          <PayerDetails payment={payment} />
          <DetailRow label={t("receipt.method")} value={t(`payments.methods.${payment.method}`)} />
          <DetailRow
            label={t(payment.paidAt ? "receipt.paidAt" : "receipt.startedAt")}
            value={estateTime.formatPattern(
              payment.paidAt ?? payment.createdAt,
              RECEIPT_TIME_PATTERN,
            )}
          />
          <DetailRow label={t("receipt.reference")} value={payment.reference} />
        </>
      }
    >
      <View className="max-w-full items-center gap-1 pb-2">
        <IconBadge icon={icon} tone={tone} />
        <LargeAmount amountMinor={payment.amountMinor} currency={payment} variant="display" />
        <Text variant="rowTitle" color={TONE_COLORS[tone].foreground} aria-live="polite">
          {t(`payments.stateTitles.${state}`)}
        </Text>
        {state !== "paid" && (
          <Text variant="secondary" className="text-center">
            {t(`payments.stateDescriptions.${state}`, { reason })}
          </Text>
        )}
      </View>
    </Ticket>
  );
}
