import { useNow } from "@/hooks/use-now";
import { flattenPages, type PagedQuery } from "@/lib/api/paging";
import type { EntryRequestResponse } from "@/lib/api/types";

import { useRecentRequests, useRequestHistoryQuery } from "./queries";
import { hasNewOutcome, isActive, isPending } from "./request-state";

interface RequestSections {
  allRequests: EntryRequestResponse[];
  /** Oldest first. */
  pendingRequests: EntryRequestResponse[];
  newlyResolvedRequests: EntryRequestResponse[];
  /** The history without the two lists above. */
  earlierQuery: PagedQuery<EntryRequestResponse>;
}

/** Counts the requests that are pending or newly resolved, for the badge of the Requests tab. */
export function useActiveRequestCount(): number {
  const now = useNow();
  return useRecentRequests().filter((request) => isActive(request, now)).length;
}

/** Splits the guard's requests into the sections of the Requests tab. */
export function useRequestSections(now: number): RequestSections {
  const historyQuery = useRequestHistoryQuery();
  // Only the recent list is polled, so its version of a request replaces the history's.
  const recentRequests = useRecentRequests();
  const recentIds = new Set(recentRequests.map(({ id }) => id));
  const allRequests = [
    ...recentRequests,
    ...flattenPages(historyQuery.data).filter(({ id }) => !recentIds.has(id)),
  ].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const items = allRequests.filter((request) => !isActive(request, now));

  return {
    allRequests,
    pendingRequests: allRequests.filter((request) => isPending(request, now)).reverse(),
    newlyResolvedRequests: allRequests.filter((request) => hasNewOutcome(request, now)),
    earlierQuery: historyQuery.data
      ? { ...historyQuery, data: { ...historyQuery.data, pages: [{ items, nextCursor: null }] } }
      : historyQuery,
  };
}
