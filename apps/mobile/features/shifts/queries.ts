import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useNow } from "@/hooks/use-now";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { endShift, startShift } from "@/lib/api/generated";
import {
  getCurrentShiftOptions,
  getHandoverOptions,
  listActiveShiftsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { ShiftResponse } from "@/lib/api/types";

const SHIFT_OPERATIONS: OperationName[] = ["getCurrentShift", "listActiveShifts"];

export function useActiveShiftsQuery() {
  useRealtimeInvalidation("shift.changed", ["listActiveShifts"]);
  return usePagedQuery(listActiveShiftsInfiniteOptions());
}

/** Returns the signed-in guard's shift, or null once it has ended or expired. */
export function useCurrentShiftQuery() {
  const now = useNow();
  useRealtimeInvalidation("shift.changed", ["getCurrentShift"]);
  return useQuery({
    ...getCurrentShiftOptions(),
    select: ({ shift }) =>
      shift?.endedAt === null && now < Date.parse(shift.expiresAt) ? shift : null,
  });
}

export function useIsOnDuty(): boolean {
  return Boolean(useCurrentShiftQuery().data);
}

/** The counts are not cached, because outdated ones would read as current while offline. */
export function useHandoverQuery() {
  useRealtimeInvalidation("entry.changed", ["getHandover"]);
  useRealtimeInvalidation("parcel.changed", ["getHandover"]);
  useRealtimeInvalidation("emergencyAlert.changed", ["getHandover"]);
  return useQuery({ ...getHandoverOptions(), gcTime: 0, meta: { persist: false } });
}

function useCacheCurrentShift(): (shift: ShiftResponse) => void {
  const queryClient = useQueryClient();
  return (shift) => queryClient.setQueryData(getCurrentShiftOptions().queryKey, { shift });
}

export function useStartShiftMutation() {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (id: string) => startShift({ body: { id } }),
    failureMessage: t("shifts.startFailed"),
    successMessage: t("shifts.startSucceeded"),
    invalidates: SHIFT_OPERATIONS,
    onSuccess: useCacheCurrentShift(),
  });
}

export function useEndShiftMutation(shiftId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => endShift({ path: { shift_id: shiftId } }),
    failureMessage: t("shifts.endFailed"),
    successMessage: t("shifts.endSucceeded"),
    invalidates: SHIFT_OPERATIONS,
    onSuccess: useCacheCurrentShift(),
  });
}
