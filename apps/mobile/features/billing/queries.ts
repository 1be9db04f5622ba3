import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { BILLING_OPERATIONS } from "@/features/payments/queries";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useCsvDownload } from "@/hooks/use-csv-download";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import {
  cancelChargeSchedule,
  createChargeBatch,
  exportCharges,
  exportPayments,
  recordPayment,
  voidCharge,
  voidChargeBatch,
} from "@/lib/api/generated";
import {
  getBillingSummaryOptions,
  getChargeBatchOptions,
  getStatementOptions,
  listChargeBatchesInfiniteOptions,
  listChargeSchedulesInfiniteOptions,
  listDebtorsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type {
  ChargeBatchResponse,
  CreateChargeBatchRequest,
  PaymentResponse,
  RecordPaymentRequest,
} from "@/lib/api/types";

const EXPORT_OPERATIONS = { charges: exportCharges, payments: exportPayments };

export type ExportType = keyof typeof EXPORT_OPERATIONS;

export function useBillingSummaryQuery() {
  useRealtimeInvalidation("billing.changed", ["getBillingSummary"]);
  return useQuery(getBillingSummaryOptions());
}

export function useDebtorsQuery(search: string) {
  useRealtimeInvalidation("billing.changed", ["listDebtors"]);
  return usePagedQuery(listDebtorsInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
    meta: { persist: search === "" },
  });
}

export function useStatementQuery(householdId: string) {
  useRealtimeInvalidation("billing.changed", ["getStatement"]);
  return useQuery(getStatementOptions({ path: { household_id: householdId } }));
}

export function useBatchesQuery() {
  useRealtimeInvalidation("billing.changed", ["listChargeBatches"]);
  return usePagedQuery(listChargeBatchesInfiniteOptions());
}

export function useBatchQuery(batchId: string) {
  useRealtimeInvalidation("billing.changed", ["getChargeBatch"]);
  return useQuery(getChargeBatchOptions({ path: { batch_id: batchId } }));
}

export function useSchedulesQuery() {
  useRealtimeInvalidation("billing.changed", ["listChargeSchedules"]);
  return usePagedQuery(listChargeSchedulesInfiniteOptions());
}

export function useCreateBatchMutation(handlers: MutationHandlers<ChargeBatchResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateChargeBatchRequest) => createChargeBatch({ body }),
    successMessage: t("billing.issued"),
    failureMessage: t("billing.issueFailed"),
    invalidates: BILLING_OPERATIONS,
    ...handlers,
  });
}

export function useVoidBatchMutation(batchId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) =>
      voidChargeBatch({ path: { batch_id: batchId }, body: { reason } }),
    failureMessage: t("billing.voidFailed"),
    invalidates: BILLING_OPERATIONS,
  });
}

export function useVoidChargeMutation(chargeId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) =>
      voidCharge({ path: { charge_id: chargeId }, body: { reason } }),
    failureMessage: t("billing.voidFailed"),
    invalidates: BILLING_OPERATIONS,
  });
}

export function useCancelScheduleMutation(scheduleId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => cancelChargeSchedule({ path: { schedule_id: scheduleId } }),
    failureMessage: t("billing.stopFailed"),
    invalidates: ["listChargeSchedules"],
  });
}

export function useRecordPaymentMutation(handlers: MutationHandlers<PaymentResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: RecordPaymentRequest) => recordPayment({ body }),
    successMessage: t("billing.recorded"),
    failureMessage: t("billing.recordFailed"),
    invalidates: BILLING_OPERATIONS,
    ...handlers,
  });
}

export function useExportMutation(exportType: ExportType, householdId?: string) {
  return useCsvDownload(`${exportType}.csv`, (options) =>
    EXPORT_OPERATIONS[exportType]({ ...options, query: { householdId } }),
  );
}
