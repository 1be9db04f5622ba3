import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/confirm-button";
import type { InviteResponse } from "@/lib/api/types";

import { useCancelInviteMutation } from "./queries";

export function CancelInviteButton({ invite }: { invite: InviteResponse }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t("invites.cancel")}
      title={t("invites.cancelTitle")}
      description={t("invites.cancelDescription", { name: invite.guestName })}
      closeLabel={t("invites.keep")}
      mutation={useCancelInviteMutation(invite.id)}
    />
  );
}
