import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { UserStatus } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const STATUS_TONES: Record<UserStatus, Tone> = {
  pending: "warning",
  verified: "success",
  rejected: "neutral",
  suspended: "danger",
  removed: "neutral",
  deleted: "neutral",
};

export function UserStatusPill({ status }: { status: UserStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`people.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
