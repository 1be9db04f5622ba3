import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { InviteResponse } from "@/lib/api/types";

import { ShareTicketButton } from "./share-ticket-button";

// The guest can read the message on a later day, so it has no "Today" or "Tomorrow".
const ABSOLUTE_TIME_PATTERN = "d MMM, HH:mm";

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
    start: estateTime.formatPattern(invite.validFrom, ABSOLUTE_TIME_PATTERN),
    end: estateTime.formatPattern(invite.validTo, ABSOLUTE_TIME_PATTERN),
  });
  return <ShareTicketButton message={message} qrToken={invite.qrToken} ticketRef={ticketRef} />;
}
