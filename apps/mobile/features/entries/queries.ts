import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { listLocalOnPremises } from "@/features/gate-offline/gate-cache";
import { useGateCache, useQueueQuery } from "@/features/gate-offline/local-queries";
import { filterBySearch } from "@/features/gate-offline/local-search";
import {
  enqueueItem,
  sendGateRequest,
  useGateSyncQuery,
  useIsGateOnline,
} from "@/features/gate-offline/queries";
import { readQueue } from "@/features/gate-offline/queue-storage";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { recordExit, reviewEntry } from "@/lib/api/generated";
import {
  listEntriesInfiniteOptions,
  listOnPremisesInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import { buildLocalList, type ListSource } from "@/lib/api/paging";
import type { EntryResponse, EntrySummary, ListEntriesData } from "@/lib/api/types";
import { getServerInstant } from "@/stores/device-store";

export const ENTRY_OPERATIONS: OperationName[] = ["listEntries", "listOnPremises"];

export function useEntriesQuery(query: ListEntriesData["query"]) {
  useRealtimeInvalidation("entry.changed", ENTRY_OPERATIONS);
  return usePagedQuery(listEntriesInfiniteOptions({ query }), {
    keepsPreviousData: true,
    meta: { persist: !query?.plate },
  });
}

export function useFlaggedEntriesQuery({ reviewed }: { reviewed: boolean }) {
  useRealtimeInvalidation("entry.changed", ENTRY_OPERATIONS);
  return usePagedQuery(listEntriesInfiniteOptions({ query: { flagged: true, reviewed } }));
}

/** Lists from the server, or from the phone while it is offline or ahead of the server. */
export function useOnPremisesList(search: string): ListSource<EntrySummary> {
  useRealtimeInvalidation("entry.changed", ENTRY_OPERATIONS);
  const serverQuery = usePagedQuery(listOnPremisesInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
    meta: { persist: search === "" },
  });
  const syncQuery = useGateSyncQuery();
  const isServerAvailable = useIsGateOnline() && !serverQuery.isError;
  const cache = useGateCache();
  const { data: queue = [] } = useQueueQuery();
  const hasWaitingItems = queue.some((item) => !item.isRejected);
  if (!hasWaitingItems && (isServerAvailable || !cache)) return serverQuery;
  const entries = filterBySearch(listLocalOnPremises(cache, queue), search, (entry) => [
    entry.visitorName,
    entry.unitLabel,
    entry.plate,
  ]);
  return buildLocalList(entries, syncQuery);
}

export function useRecordExitMutation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { estateId } = useCurrentUser();

  async function sendExit(entryId: string): Promise<EntryResponse | null> {
    const isEntryQueued = (await readQueue(estateId)).some(({ entry }) => entry.id === entryId);
    if (isEntryQueued) return null;
    return sendGateRequest((signal) => recordExit({ path: { entry_id: entryId }, signal }));
  }

  return useApiMutation({
    sendRequest: async (entry: EntrySummary) => {
      const body = { entryId: entry.id, outAt: getServerInstant() };
      const storedEntry = await sendExit(entry.id);
      if (!storedEntry) await enqueueItem(queryClient, { kind: "exit", estateId, body, entry });
      return { data: null };
    },
    failureMessage: t("entries.exitFailed"),
    successMessage: t("entries.exitRecorded"),
    invalidates: ENTRY_OPERATIONS,
  });
}

export function useReviewEntryMutation() {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (entryId: string) => reviewEntry({ path: { entry_id: entryId } }),
    failureMessage: t("flaggedEntries.reviewFailed"),
    successMessage: t("flaggedEntries.reviewed"),
    invalidates: ENTRY_OPERATIONS,
  });
}
