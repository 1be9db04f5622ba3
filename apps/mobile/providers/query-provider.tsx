import { MutationCache, type Query, QueryCache, QueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { type PropsWithChildren, useEffect, useMemo } from "react";

import { getApiError, isTransientError } from "@/lib/api/errors";
import { invalidateOperations } from "@/lib/api/invalidation";
import { selectAccessScope, useSessionStore } from "@/stores/session-store";

import { createQueryPersister } from "./query-persister";

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function createQueryClient(): QueryClient {
  // A suspension shows first as this error on any request; the profile then selects the screen.
  function refreshProfileIfUnverified(error: unknown): void {
    if (getApiError(error)?.code === "accountNotVerified")
      void invalidateOperations(queryClient, ["getProfile"]);
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refreshProfileIfUnverified }),
    mutationCache: new MutationCache({ onError: refreshProfileIfUnverified }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // The default would hold an offline write silently and send it later.
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}

/** A query opts out of the stored cache with `meta: { persist: false }`. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.persist !== false &&
    (!state.error || isTransientError(state.error))
  );
}

/** Gives each access scope a cache of its own, so that no user sees another's data. */
export function QueryProvider({ children }: PropsWithChildren) {
  const accessScope = useSessionStore(selectAccessScope);
  const { queryClient, persister } = useMemo(
    () => ({ queryClient: createQueryClient(), persister: createQueryPersister(accessScope) }),
    [accessScope],
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFETIME_MS,
        // Another release of the app can expect other response fields.
        buster: `${Constants.expoConfig?.version}:${accessScope}`,
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
