import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useCurrentUser } from "@/hooks/use-current-user";

import { usePushPermission } from "./push-queries";

export function PushDeniedBanner() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (usePushPermission() !== false) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t(`push.denied.${role}`)}
      actionLabel={t("push.turnOn")}
      onAction={openSettings}
    />
  );
}
