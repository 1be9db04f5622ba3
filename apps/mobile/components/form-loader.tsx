import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryFallback } from "./query-body";
import { Screen } from "./screen";
import { ScrollBody } from "./scroll-body";
import { StackHeader } from "./stack-header";
import { RowsSkeleton } from "./ui/skeleton";

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data, unknown>;
  children: (data: Data) => ReactNode;
}

/** Mounts a form once `query` has data. A later refetch error keeps the form and its input. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} navigation="close" />}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={3} />} />
      </ScrollBody>
    </Screen>
  );
}
