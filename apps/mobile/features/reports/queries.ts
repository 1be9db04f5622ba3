import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { createReport } from "@/lib/api/generated";
import type { CreateReportRequest, ReportResponse } from "@/lib/api/types";

export function useCreateReportMutation(handlers: MutationHandlers<ReportResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateReportRequest) => createReport({ body }),
    failureMessage: t("reports.sendFailed"),
    invalidates: ["listTopics", "getTopic", "listReplies"],
    ...handlers,
  });
}
