import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { PhotoDrafts } from "@/features/photos/use-photo-drafts";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import {
  abandonPayment,
  closePaymentReview,
  confirmTransfer,
  createPayment,
  rejectTransfer,
  reportTransfer,
  reversePayment,
  verifyPayment,
} from "@/lib/api/generated";
import {
  getBalanceOptions,
  getChargeOptions,
  getPaymentOptions,
  listChargesInfiniteOptions,
  listPaymentsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  CreatePaymentRequest,
  ListChargesData,
  ListPaymentsData,
  PaymentDetailResponse,
  PaymentResponse,
  ReportTransferRequest,
} from "@/lib/api/types";
import { playFailureFeedback, playSuccessFeedback } from "@/lib/haptics";

export const BILLING_OPERATIONS: OperationName[] = [
  "getBalance",
  "getBillingSummary",
  "getCharge",
  "getChargeBatch",
  "getHome",
  "getOverview",
  "getPayment",
  "getStatement",
  "getUnit",
  "listChargeBatches",
  "listCharges",
  "listChargeSchedules",
  "listDebtors",
  "listPayments",
];

const PAYMENT_DECISIONS = { rejectTransfer, reversePayment, closePaymentReview };

export function useBalanceQuery() {
  useRealtimeInvalidation("billing.changed", ["getBalance"]);
  return useQuery(getBalanceOptions());
}

export function useChargesQuery(query: ListChargesData["query"]) {
  useRealtimeInvalidation("billing.changed", ["listCharges"]);
  return usePagedQuery(listChargesInfiniteOptions({ query }));
}

export function useChargeQuery(chargeId: string) {
  useRealtimeInvalidation("billing.changed", ["getCharge"]);
  return useQuery(getChargeOptions({ path: { charge_id: chargeId } }));
}

export function usePaymentsQuery(filters: ListPaymentsData["query"]) {
  useRealtimeInvalidation("billing.changed", ["listPayments"]);
  const query = { ...filters, includesAbandoned: false };
  return usePagedQuery(listPaymentsInfiniteOptions({ query }));
}

export function usePaymentQuery(paymentId: string) {
  useRealtimeInvalidation("billing.changed", ["getPayment"]);
  return useQuery(getPaymentOptions({ path: { payment_id: paymentId } }));
}

function useCachePayment(): (payment: PaymentDetailResponse) => void {
  const queryClient = useQueryClient();
  return (payment) => {
    const { queryKey } = getPaymentOptions({ path: { payment_id: payment.id } });
    queryClient.setQueryData(queryKey, payment);
  };
}

function playOutcomeFeedback({ status }: PaymentResponse): void {
  if (status === "success") playSuccessFeedback();
  if (status === "failed") playFailureFeedback();
}

export function useStartCheckoutMutation(onStart: (paymentId: string) => void) {
  const { t } = useTranslation();
  const cachePayment = useCachePayment();
  return useApiMutation({
    sendRequest: (body: CreatePaymentRequest) => createPayment({ body }),
    failureMessage: t("payments.startFailed"),
    invalidates: BILLING_OPERATIONS,
    onSuccess: (payment) => {
      cachePayment(payment);
      onStart(payment.id);
    },
  });
}

/** The caller shows the error. */
export function useCloseCheckoutMutation(paymentId: string) {
  const { t } = useTranslation();
  return useApiMutation<PaymentDetailResponse>({
    sendRequest: () => abandonPayment({ path: { payment_id: paymentId } }),
    failureMessage: t("payments.checkFailed"),
    invalidates: BILLING_OPERATIONS,
    playFeedback: playOutcomeFeedback,
    onSuccess: useCachePayment(),
    handleError: () => true,
  });
}

export function useVerifyPaymentMutation(paymentId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => verifyPayment({ path: { payment_id: paymentId } }),
    failureMessage: t("payments.checkFailed"),
    invalidates: BILLING_OPERATIONS,
    playFeedback: playOutcomeFeedback,
  });
}

export function useReportTransferMutation(
  photoDrafts: PhotoDrafts,
  handlers: MutationHandlers<PaymentResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: async (body: ReportTransferRequest) => {
      const [photoId] = await photoDrafts.uploadFiles();
      return reportTransfer({ body: { ...body, photoId } });
    },
    failureMessage: t("transfers.failed"),
    invalidates: BILLING_OPERATIONS,
    ...handlers,
  });
}

export function useConfirmTransferMutation(paymentId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => confirmTransfer({ path: { payment_id: paymentId } }),
    successMessage: t("paymentDecisions.confirmTransfer.done"),
    failureMessage: t("paymentDecisions.failed"),
    invalidates: BILLING_OPERATIONS,
  });
}

export type PaymentDecision = keyof typeof PAYMENT_DECISIONS;

export function usePaymentDecisionMutation(paymentId: string, decision: PaymentDecision) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) =>
      PAYMENT_DECISIONS[decision]({ path: { payment_id: paymentId }, body: { reason } }),
    successMessage: t(`paymentDecisions.${decision}.done`),
    failureMessage: t("paymentDecisions.failed"),
    invalidates: BILLING_OPERATIONS,
  });
}
