import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { presentToast } from "@/stores/toast-store";

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  return (text) => {
    setStringAsync(text).then(
      () => presentToast({ tone: "success", message: t("common.copied") }),
      () => presentToast({ tone: "danger", message: t("common.copyFailed") }),
    );
  };
}
