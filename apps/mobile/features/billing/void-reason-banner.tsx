import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";

export function VoidReasonBanner({ reason }: { reason: string | null }) {
  const { t } = useTranslation();
  if (reason === null) return null;
  return <Banner tone="neutral" icon="block" message={t("billing.voidReason", { reason })} />;
}
