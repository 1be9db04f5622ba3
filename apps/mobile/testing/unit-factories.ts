import type { UnitDetailResponse } from "@/lib/api/types";

import { buildUser } from "./factories";

/** Returns unit B12, with one member and one outstanding charge of 25,000.00. */
export function buildUnitDetail(fields: Partial<UnitDetailResponse> = {}): UnitDetailResponse {
  return {
    id: "unit-1",
    label: "B12",
    householdId: "household-1",
    members: [buildUser()],
    balance: {
      outstandingCount: 1,
      outstandingAmountMinor: 2_500_000,
      overdueCount: 0,
      overdueAmountMinor: 0,
      pendingCount: 0,
      paidAmountMinor: 0,
    },
    vacancyCharges: [],
    ...fields,
  };
}
