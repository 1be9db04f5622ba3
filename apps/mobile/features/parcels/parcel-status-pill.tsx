import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { ParcelStatus } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const STATUS_TONES: Record<ParcelStatus, Tone> = {
  held: "warning",
  collected: "success",
  closed: "neutral",
};

export function ParcelStatusPill({ status }: { status: ParcelStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`parcels.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
