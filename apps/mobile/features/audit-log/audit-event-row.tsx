import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { AuditAction, AuditEventResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";
import type { Tone } from "@/lib/theme";

const ACTION_BADGES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  userAdded: { icon: "person-add", tone: "success" },
  userVerified: { icon: "how-to-reg", tone: "success" },
  userRejected: { icon: "person-off", tone: "neutral" },
  userSuspended: { icon: "block", tone: "danger" },
  userReinstated: { icon: "lock-open", tone: "success" },
  userUpdated: { icon: "edit", tone: "neutral" },
  userMoved: { icon: "swap-horiz", tone: "info" },
  userRemoved: { icon: "person-remove", tone: "danger" },
  accountDeleted: { icon: "delete-outline", tone: "neutral" },
  staffCodeIssued: { icon: "vpn-key", tone: "accent" },
  identifierDetached: { icon: "link-off", tone: "warning" },
  sessionsRevoked: { icon: "phonelink-erase", tone: "warning" },
  unitRenamed: { icon: "home", tone: "neutral" },
  householdMovedOut: { icon: "local-shipping", tone: "warning" },
  rosterImported: { icon: "upload-file", tone: "info" },
  retentionPolicyChanged: { icon: "auto-delete", tone: "info" },
  chargeVoided: { icon: "money-off", tone: "warning" },
  chargeBatchVoided: { icon: "money-off", tone: "warning" },
  paymentRecorded: { icon: "payments", tone: "success" },
  paymentReversed: { icon: "undo", tone: "danger" },
  paymentReviewed: { icon: "fact-check", tone: "info" },
  transferConfirmed: { icon: "account-balance", tone: "success" },
  transferRejected: { icon: "account-balance", tone: "danger" },
  bankDetailsChanged: { icon: "account-balance", tone: "warning" },
  contentRestored: { icon: "flag", tone: "success" },
  contentRemoved: { icon: "flag", tone: "danger" },
  householdStaffApproved: { icon: "badge", tone: "success" },
  householdStaffRejected: { icon: "badge", tone: "neutral" },
};

export function AuditEventRow({ event }: { event: AuditEventResponse }) {
  const { t } = useTranslation();
  const time = useEstateTime().formatTime(event.createdAt);
  return (
    <ListRow
      leading={<IconBadge {...ACTION_BADGES[event.action]} />}
      title={t(`auditLog.actions.${event.action}`)}
      subtitle={joinDetails(event.subjectUserName, event.detail)}
    >
      <Text variant="caption">{t("auditLog.attribution", { name: event.actorName, time })}</Text>
    </ListRow>
  );
}
