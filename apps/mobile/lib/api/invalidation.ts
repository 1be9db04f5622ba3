import type { QueryClient, QueryFilters } from "@tanstack/react-query";

import type * as sdk from "./generated/sdk.gen";
import { getApiUrl } from "./urls";

/** The name of an API operation, such as `listInvites`. */
export type OperationName = keyof typeof sdk;

async function restartQueries(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  // Invalidation alone would reuse a first load in flight, whose response can predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Refetches every cached query of `operations`, whatever its parameters. */
export async function invalidateOperations(
  queryClient: QueryClient,
  operations: readonly OperationName[],
): Promise<void> {
  await Promise.all(
    operations.map((operation) => restartQueries(queryClient, { queryKey: [{ _id: operation }] })),
  );
}

/** Refetches every query that has a generated key. */
export function refetchServerData(queryClient: QueryClient): Promise<void> {
  return restartQueries(queryClient, { queryKey: [{ baseURL: getApiUrl() }] });
}
