import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { formatIdentifier } from "@/lib/phone";
import { presentToast } from "@/stores/toast-store";

export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation();
  return (phone) => {
    openURL(`tel:${phone}`).catch(() =>
      presentToast({
        tone: "danger",
        message: t("common.callFailed", { phone: formatIdentifier(phone) }),
      }),
    );
  };
}
