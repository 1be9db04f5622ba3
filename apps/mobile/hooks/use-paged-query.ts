import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { Page } from "@/lib/api/paging";

/**
 * A cursor, or for the first page an empty set of extra request options. The generated type
 * repeats an operation's required options, although its query function reads them from the key.
 */
type PageParam = string | { path: never; query: never };

interface GeneratedInfiniteOptions<PageData, Key extends QueryKey> {
  queryKey: Key;
  queryFn?: QueryFunction<PageData, Key, PageParam> | SkipToken;
}

interface PagedQueryOptions {
  /** Keeps the rows on screen while the results of a new search term load. */
  keepsPreviousData?: boolean;
  enabled?: boolean;
  refetchInterval?: number | false;
  meta?: { persist: boolean };
}

/** Pages through a list, given its generated `…InfiniteOptions()`. */
export function usePagedQuery<PageData extends Page<unknown>, Key extends QueryKey>(
  { queryKey, queryFn }: GeneratedInfiniteOptions<PageData, Key>,
  { keepsPreviousData = false, ...options }: PagedQueryOptions = {},
): UseInfiniteQueryResult<InfiniteData<PageData>, unknown> {
  return useInfiniteQuery<PageData, unknown, InfiniteData<PageData>, Key, PageParam>({
    queryKey,
    queryFn,
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  });
}
