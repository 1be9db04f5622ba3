import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useCapabilitiesQuery } from "@/features/auth/queries";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useSharing } from "@/hooks/use-sharing";
import type { InviteResponse } from "@/lib/api/types";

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
  const sharing = useSharing();
  const sheet = useDisclosure();
  const publicUrl = useCapabilitiesQuery().data?.publicUrl;

  const message = t("invites.shareMessage", {
    host: invite.hostName,
    estate: estate.name,
    code: invite.code,
    start: estateTime.formatPattern(invite.validFrom, ABSOLUTE_TIME_PATTERN),
    end: estateTime.formatPattern(invite.validTo, ABSOLUTE_TIME_PATTERN),
    link: publicUrl ? `${publicUrl}/p/${invite.qrToken}` : "",
  }).trim();

  return (
    <>
      <Button label={t("invites.share")} icon="share" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t("invites.share")} onClose={sheet.close}>
          {/* iOS presents the share sheet from this sheet, so it closes only afterwards. */}
          <RowGroup>
            <MenuRow
              icon="chat"
              title={t("invites.shareText")}
              subtitle={t(publicUrl ? "invites.shareTextHint" : "invites.passcode")}
              onPress={() => sharing.shareText(message).then(sheet.close)}
            />
            <MenuRow
              icon="qr-code-2"
              title={t("invites.shareImage")}
              subtitle={t("invites.shareImageHint")}
              onPress={() => sharing.shareViewImage(ticketRef).then(sheet.close)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
