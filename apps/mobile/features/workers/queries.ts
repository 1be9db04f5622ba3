import { usePagedQuery } from "@/hooks/use-paged-query";
import { listWorkersInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { Trade } from "@/lib/api/types";

export function useWorkersQuery(trade: Trade | undefined) {
  return usePagedQuery(listWorkersInfiniteOptions({ query: { trade } }));
}
