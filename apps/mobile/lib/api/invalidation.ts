import type { QueryClient } from "@tanstack/react-query";

import type * as sdk from "./generated/sdk.gen";

/** The name of an API operation, such as `listInvites`. */
export type OperationName = keyof typeof sdk;

/** Refetches every cached query of `operations`, whatever its parameters. */
export async function invalidateOperations(
  queryClient: QueryClient,
  operations: readonly OperationName[],
): Promise<void> {
  await Promise.all(
    operations.map((operation) =>
      queryClient.invalidateQueries({ queryKey: [{ _id: operation }] }),
    ),
  );
}
