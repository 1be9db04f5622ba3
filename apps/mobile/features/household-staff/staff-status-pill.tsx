import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { HouseholdStaffStatus } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const STATUS_TONES: Record<HouseholdStaffStatus, Tone> = {
  pending: "warning",
  approved: "success",
  rejected: "danger",
  revoked: "neutral",
  expired: "neutral",
};

export function StaffStatusPill({ status }: { status: HouseholdStaffStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`householdStaff.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
