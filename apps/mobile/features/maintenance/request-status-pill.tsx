import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { MaintenanceStatus } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const STATUS_TONES: Record<MaintenanceStatus, Tone> = {
  open: "warning",
  assigned: "info",
  inProgress: "info",
  resolved: "success",
  closed: "neutral",
};

export function RequestStatusPill({ status }: { status: MaintenanceStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`maintenance.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
