import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useScreenRefetch } from "@/hooks/use-screen-refetch";
import { formatApiError, isTransientError } from "@/lib/api/errors";

import { ScrollBody } from "./scroll-body";
import { EmptyState } from "./ui/empty-state";
import { CardsSkeleton } from "./ui/skeleton";

export interface QueryState {
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Cached data outlives a network failure, but not the server's refusal to return it. */
export function isQueryRejected(query: QueryState): boolean {
  return Boolean(query.error) && !isTransientError(query.error);
}

/** The offline, error or loading state of a query that has no data to show. */
export function QueryFallback({ query, skeleton }: { query: QueryState; skeleton: ReactNode }) {
  const { t } = useTranslation();
  const refetchScreen = useScreenRefetch(query);
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="antenna"
        title={t("offline.emptyTitle")}
        description={t("offline.emptyDescription")}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        illustration="barrier"
        title={t("common.loadFailed")}
        description={formatApiError(query.error)}
        actionLabel={t("common.retry")}
        onAction={refetchScreen}
      />
    );
  }
  return skeleton;
}

interface QueryBodyProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders one query's data, or its fallback, inside other content. */
export function QueryContent<Data>({
  query,
  skeleton = <CardsSkeleton />,
  children,
}: QueryBodyProps<Data>) {
  if (query.data === undefined || isQueryRejected(query))
    return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}

/** A screen's scrolling body for one query, with pull to refresh. */
export function QueryBody<Data>(props: QueryBodyProps<Data>) {
  const refetchScreen = useScreenRefetch(props.query);
  return (
    <ScrollBody onRefresh={refetchScreen}>
      <QueryContent {...props} />
    </ScrollBody>
  );
}
