import type { ChargeResponse, PaymentDetailResponse } from "@/lib/api/types";

import { NOW } from "./factories";

export function buildCharge(fields: Partial<ChargeResponse> = {}): ChargeResponse {
  return {
    id: "charge-1",
    batchId: "batch-1",
    householdId: "household-1",
    unitId: "unit-1",
    unitLabel: "B12",
    kind: "dues",
    title: "Estate dues",
    amountMinor: 2_500_000,
    dueDate: "2027-01-31",
    status: "unpaid",
    isOverdue: false,
    paidAt: null,
    paymentRef: null,
    voidReason: null,
    pendingPayment: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildPayment(fields: Partial<PaymentDetailResponse> = {}): PaymentDetailResponse {
  return {
    id: "payment-1",
    chargeId: "charge-1",
    chargeTitle: "Estate dues",
    chargeDueDate: "2027-01-31",
    unitLabel: "B12",
    payerId: "user-1",
    payerName: "Ada Okafor",
    method: "checkout",
    status: "initiated",
    isConfirming: false,
    amountMinor: 2_500_000,
    currency: "NGN",
    currencyExponent: 2,
    reference: "GP-7K2M-9QX4-B1TD",
    externalReference: null,
    photoIds: [],
    paidAt: null,
    receiptNumber: null,
    reviewReason: null,
    needsManager: false,
    managerNote: null,
    checkoutUrl: null,
    returnUrl: null,
    createdAt: NOW,
    ...fields,
  };
}
