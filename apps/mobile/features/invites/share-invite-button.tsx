import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { InviteResponse } from "@/lib/api/types";

import { formatAbsoluteWindow } from "./invite-format";
import { ShareTicketButton } from "./share-ticket-button";

interface ShareInviteButtonProps {
  invite: InviteResponse;
  ticketRef: RefObject<View | null>;
}

export function ShareInviteButton({ invite, ticketRef }: ShareInviteButtonProps) {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const estateTime = useEstateTime();
  const message = t("invites.shareMessage", {
    host: invite.hostName,
    estate: estate.name,
    code: invite.code,
    visitWindow: formatAbsoluteWindow(invite, estateTime),
  });
  return <ShareTicketButton message={message} qrToken={invite.qrToken} ticketRef={ticketRef} />;
}
