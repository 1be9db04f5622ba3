import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { updateEstateSettings } from "@/lib/api/generated";
import { getEstateSettingsOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { EstateSettingsResponse, UpdateEstateSettingsRequest } from "@/lib/api/types";

export function useEstateSettingsQuery() {
  // A cached account number could send a transfer to an account that the estate has closed.
  return useQuery({ ...getEstateSettingsOptions(), gcTime: 0, meta: { persist: false } });
}

export function useUpdateEstateSettingsMutation(
  handlers: MutationHandlers<EstateSettingsResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UpdateEstateSettingsRequest) => updateEstateSettings({ body }),
    successMessage: t("estateSettings.saved"),
    failureMessage: t("estateSettings.saveFailed"),
    invalidates: ["getEstateSettings", "getProfile"],
    ...handlers,
  });
}
