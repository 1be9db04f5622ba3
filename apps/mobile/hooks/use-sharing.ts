import { useTranslation } from "react-i18next";

import type { Sharing } from "@/lib/device-services";
import { presentToast } from "@/stores/toast-store";

import { useDeviceServices } from "./use-device-services";

/** Returns the share functions with each failure reported as a toast. */
export function useSharing(): Sharing {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();

  function reportFailure(): void {
    presentToast({ tone: "danger", message: t("common.shareFailed") });
  }

  return {
    shareText: (message) => sharing.shareText(message).catch(reportFailure),
    shareViewImage: (viewRef) => sharing.shareViewImage(viewRef).catch(reportFailure),
    shareFile: (...file) => sharing.shareFile(...file).catch(reportFailure),
  };
}
