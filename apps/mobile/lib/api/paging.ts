import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

/** What `PagedList` reads of a `PagedQuery`. */
export interface ListSource<Item> extends Pick<
  PagedQuery<Item>,
  "data" | "error" | "isPaused" | "fetchStatus"
> {
  refetch: () => Promise<unknown>;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** Presents `items` that are already on the phone as one page. `query` loads and refreshes them. */
export function buildLocalList<Item>(
  items: Item[] | undefined,
  { error, isPaused, fetchStatus, refetch }: UseQueryResult<unknown, unknown>,
): ListSource<Item> {
  return {
    data: items && { pages: [{ items, nextCursor: null }], pageParams: [] },
    error: items ? null : error,
    isPaused,
    fetchStatus,
    refetch,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: refetch,
  };
}

/** A row whose sort key changed between two requests can be on both pages; it is listed once. */
export function flattenPages<Item extends { id: string }>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
