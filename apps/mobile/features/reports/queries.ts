import { useTranslation } from "react-i18next";

import { POST_OPERATIONS } from "@/features/forum/queries";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { createReport, removeContent, restoreContent } from "@/lib/api/generated";
import { listModerationItemsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { CreateReportRequest, ReportResponse, ReportTargetRequest } from "@/lib/api/types";

export function useModerationQueueQuery() {
  useRealtimeInvalidation("moderation.changed", ["listModerationItems"]);
  return usePagedQuery(listModerationItemsInfiniteOptions());
}

export function useCreateReportMutation(handlers: MutationHandlers<ReportResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateReportRequest) => createReport({ body }),
    failureMessage: t("reports.sendFailed"),
    invalidates: POST_OPERATIONS,
    ...handlers,
  });
}

export function useRestoreContentMutation() {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: ReportTargetRequest) => restoreContent({ body }),
    failureMessage: t("moderation.restoreFailed"),
    successMessage: t("moderation.kept"),
    invalidates: POST_OPERATIONS,
  });
}

export function useRemoveContentMutation(handlers: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: ReportTargetRequest) => removeContent({ body }),
    failureMessage: t("moderation.removeFailed"),
    successMessage: t("moderation.removed"),
    invalidates: POST_OPERATIONS,
    ...handlers,
  });
}
