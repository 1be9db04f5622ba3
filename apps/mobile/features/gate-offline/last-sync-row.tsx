import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { useEstateTime } from "@/hooks/use-estate-time";

import { useGateCache } from "./local-queries";

export function LastSyncRow() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const cache = useGateCache();
  return (
    <DetailRow
      label={t("gateSync.lastSync")}
      value={cache ? estateTime.formatDateTime(cache.updatedAt) : t("gateSync.never")}
    />
  );
}
