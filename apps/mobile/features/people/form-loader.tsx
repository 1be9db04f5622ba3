import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { RowsSkeleton } from "@/components/ui/skeleton";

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
