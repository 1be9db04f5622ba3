import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { createUnit } from "@/lib/api/generated";
import { listUnitsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { CreateUnitRequest, UnitResponse } from "@/lib/api/types";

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
    invalidates: ["listUnits", "listApplicants"],
    ...handlers,
  });
}
