import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";

import { ACCOUNT_KEY_PREFIX } from "@/lib/storage";
import { selectAccessScope, useSessionStore } from "@/stores/session-store";

// Android cannot read back a value over about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 600_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Serializes the first page of each query, newest first, for as many as fit. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    // An axios error holds the request's token, so errors are never stored.
    const state = {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: "success",
      error: null,
      fetchFailureReason: null,
    };
    const storedQuery = { ...query, state };
    const queryLength = JSON.stringify(storedQuery).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createQueryPersister(accessScope: string): Persister {
  return createAsyncStoragePersister({
    key: `${ACCOUNT_KEY_PREFIX}queries`,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        // Writes are throttled, so one can arrive after sign-out has erased the storage.
        if (selectAccessScope(useSessionStore.getState()) === accessScope)
          await AsyncStorage.setItem(key, value);
      },
    },
  });
}
