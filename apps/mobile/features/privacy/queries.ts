import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useDeviceServices } from "@/hooks/use-device-services";
import { deleteAccount, updateRetentionPolicy } from "@/lib/api/generated";
import { getRetentionPolicyOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { endSession } from "@/stores/session-store";

export function useRetentionPolicyQuery() {
  return useQuery(getRetentionPolicyOptions());
}

export function useUpdateRetentionMutation({ onSuccess }: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (entryRetentionDays: number | null) =>
      updateRetentionPolicy({ body: { entryRetentionDays } }),
    failureMessage: t("privacy.limitFailed"),
    successMessage: t("privacy.limitSaved"),
    invalidates: ["getRetentionPolicy", "listAuditEvents"],
    onSuccess,
  });
}

export function useDeleteAccountMutation() {
  const { t } = useTranslation();
  const { tokenStorage } = useDeviceServices();
  return useApiMutation({
    sendRequest: () => deleteAccount(),
    failureMessage: t("privacy.deleteFailed"),
    successMessage: t("privacy.deleted"),
    onSuccess: () => endSession(tokenStorage),
  });
}
