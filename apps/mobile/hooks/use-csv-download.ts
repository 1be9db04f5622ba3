import { useTranslation } from "react-i18next";

import { type ApiMutation, useApiMutation } from "./use-api-mutation";
import { useSharing } from "./use-sharing";

// Reading the response as text would drop the byte order mark that Excel needs.
const DOWNLOAD_OPTIONS = { responseType: "arraybuffer", timeout: 120_000 } as const;

type DownloadOperation = (options: typeof DOWNLOAD_OPTIONS) => Promise<{ data: unknown }>;

/** Downloads a CSV file with a generated operation, and passes it to the share sheet. */
export function useCsvDownload(
  fileName: string,
  downloadFile: DownloadOperation,
): ApiMutation<unknown> {
  const { t } = useTranslation();
  const sharing = useSharing();
  return useApiMutation({
    sendRequest: () => downloadFile(DOWNLOAD_OPTIONS),
    failureMessage: t("common.downloadFailed"),
    onSuccess: (content) => sharing.shareFile(fileName, "text/csv", content as ArrayBuffer),
  });
}
