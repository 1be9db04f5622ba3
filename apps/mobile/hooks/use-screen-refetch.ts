import { useQueryClient } from "@tanstack/react-query";

import { getApiUrl } from "@/lib/api/urls";

/**
 * Returns a function that refetches `query` and every other mounted API query. A screen's totals
 * and counts have their own queries, and a pull or a Retry must reload them too.
 */
export function useScreenRefetch(query: {
  refetch: () => Promise<unknown>;
}): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      // `query` can read the phone, in which case the filter below does not match it.
      query.refetch(),
      queryClient.refetchQueries(
        { queryKey: [{ baseURL: getApiUrl() }], type: "active" },
        { cancelRefetch: false },
      ),
    ]);
}
