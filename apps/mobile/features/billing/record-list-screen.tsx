import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { isQueryRejected, QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { CardsSkeleton } from "@/components/ui/skeleton";

interface RecordListScreenProps<Data> {
  query: UseQueryResult<Data, unknown>;
  header: ReactNode;
  renderFooter: (record: Data) => ReactNode;
  /** Renders a `PagedList`, which scrolls by itself. */
  children: (record: Data) => ReactNode;
}

/** A screen that loads one record, and then shows a list that belongs to it. */
export function RecordListScreen<Data>({
  query,
  header,
  renderFooter,
  children,
}: RecordListScreenProps<Data>) {
  const record = isQueryRejected(query) ? undefined : query.data;
  return (
    <Screen header={header} footer={record === undefined ? null : renderFooter(record)}>
      {record === undefined ? (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<CardsSkeleton heights={[130, 320]} />} />
        </ScrollBody>
      ) : (
        children(record)
      )}
    </Screen>
  );
}
