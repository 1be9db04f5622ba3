import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { getApiError } from "@/lib/api/errors";
import { closeScreen } from "@/lib/navigation";

import { QueryFallback, type QueryState } from "../query-body";
import { ScrollBody } from "../scroll-body";
import { EmptyState } from "../ui/empty-state";
import { CardsSkeleton } from "../ui/skeleton";

interface ThreadFallbackProps {
  query: QueryState;
  notFoundState: Pick<ComponentProps<typeof EmptyState>, "illustration" | "title" | "description">;
}

/** The body of a thread's screen until the record that owns the thread has loaded. */
export function ThreadFallback({ query, notFoundState }: ThreadFallbackProps) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      {getApiError(query.error)?.code === "notFound" ? (
        <EmptyState {...notFoundState} actionLabel={t("thread.goBack")} onAction={closeScreen} />
      ) : (
        <QueryFallback query={query} skeleton={<CardsSkeleton heights={[200, 72, 72]} />} />
      )}
    </ScrollBody>
  );
}
