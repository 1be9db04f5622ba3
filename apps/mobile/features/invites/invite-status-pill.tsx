import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { InviteStatus } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const STATUS_TONES: Record<InviteStatus, Tone> = {
  upcoming: "info",
  active: "success",
  used: "neutral",
  expired: "neutral",
  cancelled: "neutral",
};

export function InviteStatusPill({ status }: { status: InviteStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`invites.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
