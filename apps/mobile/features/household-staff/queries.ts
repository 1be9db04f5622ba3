import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import {
  approveHouseholdStaff,
  registerHouseholdStaff,
  rejectHouseholdStaff,
  revokeHouseholdStaff,
} from "@/lib/api/generated";
import {
  getHouseholdStaffOptions,
  listHouseholdStaffInfiniteOptions,
  listPendingHouseholdStaffInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  HouseholdStaffResponse,
  HouseholdStaffSummary,
  RegisterHouseholdStaffRequest,
} from "@/lib/api/types";

const STAFF_OPERATIONS: OperationName[] = [
  "listHouseholdStaff",
  "getHouseholdStaff",
  "listPendingHouseholdStaff",
];

export function useHouseholdStaffListQuery() {
  useRealtimeInvalidation("invite.changed", ["listHouseholdStaff"]);
  return usePagedQuery(listHouseholdStaffInfiniteOptions());
}

export function usePendingStaffQuery() {
  useRealtimeInvalidation("invite.changed", ["listPendingHouseholdStaff"]);
  return usePagedQuery(listPendingHouseholdStaffInfiniteOptions());
}

export function useHouseholdStaffQuery(staffId: string) {
  useRealtimeInvalidation("invite.changed", ["getHouseholdStaff"]);
  return useQuery(getHouseholdStaffOptions({ path: { staff_id: staffId } }));
}

/** Returns a function that caches a registration, so that its screen opens at once, offline too. */
export function useCacheStaff(): (staff: HouseholdStaffResponse) => void {
  const queryClient = useQueryClient();
  return (staff) =>
    queryClient.setQueryData(
      getHouseholdStaffOptions({ path: { staff_id: staff.id } }).queryKey,
      staff,
    );
}

export function useRegisterStaffMutation(handlers: MutationHandlers<HouseholdStaffResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: RegisterHouseholdStaffRequest) => registerHouseholdStaff({ body }),
    failureMessage: t("householdStaff.registerFailed"),
    invalidates: STAFF_OPERATIONS,
    ...handlers,
  });
}

export function useRevokeStaffMutation(staffId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => revokeHouseholdStaff({ path: { staff_id: staffId } }),
    failureMessage: t("householdStaff.revokeFailed"),
    invalidates: STAFF_OPERATIONS,
    onSuccess: useCacheStaff(),
  });
}

export function useApproveStaffMutation({ id, name }: HouseholdStaffSummary) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => approveHouseholdStaff({ path: { staff_id: id } }),
    failureMessage: t("householdStaff.reviewFailed"),
    successMessage: t("householdStaff.approved", { name }),
    invalidates: STAFF_OPERATIONS,
  });
}

export function useRejectStaffMutation({ id, name }: HouseholdStaffSummary) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) =>
      rejectHouseholdStaff({ path: { staff_id: id }, body: { reason } }),
    failureMessage: t("householdStaff.reviewFailed"),
    successMessage: t("householdStaff.rejected", { name }),
    invalidates: STAFF_OPERATIONS,
  });
}
