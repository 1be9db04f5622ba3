import { dehydrate, QueryClient } from "@tanstack/react-query";

import { serializeCache } from "./query-persister";

function serializeData(...values: unknown[]): string {
  const queryClient = new QueryClient();
  values.forEach((value, index) =>
    queryClient.setQueryData([index], value, { updatedAt: index + 1 }),
  );
  return serializeCache({ buster: "", timestamp: 0, clientState: dehydrate(queryClient) });
}

test("stores only the first page of a list", () => {
  const stored = serializeData({ pages: ["first", "second"], pageParams: [{}, "cursor"] });

  expect(stored).toContain('{"pages":["first"],"pageParams":[{}]}');
});

test("drops the oldest queries when the cache exceeds its limit", () => {
  const stored = serializeData("old".padEnd(400_000), "new".padEnd(400_000));

  expect(stored.match(/old|new/g)).toEqual(["new"]);
});
