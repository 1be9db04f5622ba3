import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { createUnit, getUnit, moveOutHousehold, renameUnit } from "@/lib/api/generated";
import {
  getUnitOptions,
  listUnitsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { CreateUnitRequest, UnitDetailResponse, UnitResponse } from "@/lib/api/types";

/** The reads that show users and their units. */
export const USER_OPERATIONS: OperationName[] = [
  "listApplicants",
  "listUsers",
  "getUser",
  "listUnits",
  "getUnit",
  "listWorkers",
  "listAuditEvents",
  "listDebtors",
  "getStatement",
  "getBillingSummary",
];

export function useUnitQuery(unitId: string) {
  useRealtimeInvalidation("billing.changed", ["getUnit"]);
  return useQuery(getUnitOptions({ path: { unit_id: unitId } }));
}

export function useUnitsQuery(search: string) {
  return usePagedQuery(listUnitsInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
  });
}

export function useCreateUnitMutation(handlers: MutationHandlers<UnitResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateUnitRequest) => createUnit({ body }),
    failureMessage: t("units.createFailed"),
    successMessage: t("units.created"),
    invalidates: USER_OPERATIONS,
    ...handlers,
  });
}

export function useRenameUnitMutation(unitId: string, handlers: MutationHandlers<UnitResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (label: string) => renameUnit({ path: { unit_id: unitId }, body: { label } }),
    failureMessage: t("units.renameFailed"),
    successMessage: t("units.renamed"),
    invalidates: USER_OPERATIONS,
    ...handlers,
  });
}

export function useMoveOutMutation({ id, label }: UnitDetailResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => moveOutHousehold({ path: { unit_id: id } }),
    failureMessage: t("moveOut.failed"),
    successMessage: t("moveOut.done", { label }),
    invalidates: USER_OPERATIONS,
  });
}

/** Reads a unit as the first step of a write, so a failure gets the same Retry toast. */
export function useUnitLookupMutation({ onSuccess }: MutationHandlers<UnitDetailResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (unitId: string) => getUnit({ path: { unit_id: unitId } }),
    failureMessage: t("common.unreachable"),
    playFeedback: () => undefined,
    onSuccess,
  });
}
