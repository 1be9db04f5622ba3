import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { recordExit } from "@/lib/api/generated";
import {
  listEntriesInfiniteOptions,
  listOnPremisesInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { ListEntriesData } from "@/lib/api/types";

export const ENTRY_OPERATIONS: OperationName[] = ["listEntries", "listOnPremises"];

export function useEntriesQuery(query: ListEntriesData["query"]) {
  useRealtimeInvalidation("entry.changed", ENTRY_OPERATIONS);
  return usePagedQuery(listEntriesInfiniteOptions({ query }), { keepsPreviousData: true });
}

export function useOnPremisesQuery(search: string) {
  useRealtimeInvalidation("entry.changed", ENTRY_OPERATIONS);
  return usePagedQuery(listOnPremisesInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
  });
}

export function useRecordExitMutation() {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (entryId: string) => recordExit({ path: { entry_id: entryId } }),
    failureMessage: t("entries.exitFailed"),
    successMessage: t("entries.exitRecorded"),
    invalidates: ENTRY_OPERATIONS,
  });
}
