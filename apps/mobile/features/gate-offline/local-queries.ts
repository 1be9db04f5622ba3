import { type QueryClient, queryOptions, useQuery } from "@tanstack/react-query";

import { useCurrentUser } from "@/hooks/use-current-user";

import { type CacheSource, readStoredCache } from "./cache-storage";
import { buildGateCache, type GateCache } from "./gate-cache";
import { readQueue } from "./queue-storage";

/** These queries read the phone's storage, so they run offline and change only when told to. */
const STORAGE_QUERY = {
  networkMode: "always",
  staleTime: Infinity,
  structuralSharing: false,
  meta: { persist: false },
} as const;

const cacheOptions = queryOptions({
  ...STORAGE_QUERY,
  queryKey: ["gateCache"],
  queryFn: async () => {
    // An unreadable cache counts as absent, so that the next download replaces it.
    const source = await readStoredCache().catch(() => null);
    return source && buildGateCache(source);
  },
});

export function loadGateCache(queryClient: QueryClient): Promise<GateCache | null> {
  return queryClient.ensureQueryData(cacheOptions);
}

export function setGateCache(queryClient: QueryClient, source: CacheSource): void {
  queryClient.setQueryData(cacheOptions.queryKey, buildGateCache(source));
}

export function useGateCache(): GateCache | null {
  return useQuery(cacheOptions).data ?? null;
}

export function useQueueQuery() {
  const { estateId } = useCurrentUser();
  return useQuery({
    ...STORAGE_QUERY,
    queryKey: ["gateQueue", estateId],
    queryFn: () => readQueue(estateId),
  });
}

export function reloadQueue(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["gateQueue"] });
}

/** Returns how many entries and exits are on this phone only. */
export function useUnsyncedCount(): number {
  return useQueueQuery().data?.length ?? 0;
}
