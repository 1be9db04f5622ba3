import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { GateCredentials, Ticket, TicketNotice } from "@/components/ticket";
import { DetailRow } from "@/components/ui/detail-row";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { InviteResponse, InviteStatus } from "@/lib/api/types";
import { isLiveStatus } from "@/lib/invite-status";
import { joinDetails } from "@/lib/text-format";

import { formatAbsoluteWindow } from "./invite-format";
import { InviteStatusPill } from "./invite-status-pill";

interface InviteTicketProps {
  invite: InviteResponse;
  status: InviteStatus;
  ref: Ref<View>;
}

export function InviteTicket({ invite, status, ref }: InviteTicketProps) {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const estateTime = useEstateTime();
  const usageText =
    invite.type === "multi" &&
    invite.usesCount > 0 &&
    t("invites.usesCount", { count: invite.usesCount });

  return (
    <Ticket
      ref={ref}
      caption={estate.name}
      title={invite.guestName}
      illustration={invite.visitorKind}
      details={
        <>
          <DetailRow label={t("common.status")} value={<InviteStatusPill status={status} />} />
          <DetailRow
            label={t("invites.visiting")}
            value={joinDetails(invite.hostName, invite.unitLabel)}
          />
          <DetailRow label={t("invites.valid")} value={formatAbsoluteWindow(invite, estateTime)} />
          <DetailRow
            label={t("invites.entries")}
            value={joinDetails(t(`invites.types.${invite.type}`), usageText)}
          />
          {invite.plate !== null && <DetailRow label={t("fields.vehicle")} value={invite.plate} />}
        </>
      }
    >
      {isLiveStatus(status) ? (
        <GateCredentials qrToken={invite.qrToken} code={invite.code} />
      ) : (
        <TicketNotice illustration="ticket" message={t("invites.ended")} />
      )}
    </Ticket>
  );
}
