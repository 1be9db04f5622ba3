import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useCsvDownload } from "@/hooks/use-csv-download";
import { isTransientError } from "@/lib/api/errors";
import { exportRoster, getRosterTemplate, importRoster } from "@/lib/api/generated";
import { refetchServerData } from "@/lib/api/invalidation";
import { buildUploadOptions } from "@/lib/api/uploads";
import type { LocalFile } from "@/lib/device-services";

export function usePreviewRosterMutation() {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (file: LocalFile) =>
      importRoster({ ...buildUploadOptions(file), query: { dryRun: true } }),
    failureMessage: t("roster.previewFailed"),
    // The screen keeps the cause of a rejected file in view while the manager fixes it.
    handleError: (error) => !isTransientError(error),
  });
}

export function useImportRosterMutation(inheritsVacancyCharges: boolean) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (file: LocalFile) =>
      importRoster({ ...buildUploadOptions(file), query: { inheritsVacancyCharges } }),
    failureMessage: t("roster.importFailed"),
    onSuccess: () => void refetchServerData(queryClient),
  });
}

export function useRosterExportMutation() {
  return useCsvDownload("roster.csv", exportRoster);
}

export function useRosterTemplateMutation() {
  return useCsvDownload("roster-template.csv", getRosterTemplate);
}
