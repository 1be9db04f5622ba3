import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useCapabilitiesQuery } from "@/features/auth/queries";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSharing } from "@/hooks/use-sharing";

interface ShareTicketButtonProps {
  /** The text to share. The link to the visitor's page follows it. */
  message: string;
  qrToken: string;
  ticketRef: RefObject<View | null>;
}

export function ShareTicketButton({ message, qrToken, ticketRef }: ShareTicketButtonProps) {
  const { t } = useTranslation();
  const sharing = useSharing();
  const sheet = useDisclosure();
  const publicUrl = useCapabilitiesQuery().data?.publicUrl;
  const sharedText = publicUrl ? `${message}\n${publicUrl}/p/${qrToken}` : message;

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
              onPress={() => sharing.shareText(sharedText).then(sheet.close)}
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
