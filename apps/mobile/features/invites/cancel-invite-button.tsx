import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { InviteResponse } from "@/lib/api/types";

import { useCacheInvite, useCancelInviteMutation } from "./queries";

export function CancelInviteButton({ invite }: { invite: InviteResponse }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const cancelMutation = useCancelInviteMutation({ onSuccess: useCacheInvite() });
  return (
    <>
      <Button
        label={t("invites.cancel")}
        variant="dangerLink"
        size="small"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("invites.cancelTitle")}
          description={t("invites.cancelDescription", { name: invite.guestName })}
          confirmLabel={t("invites.cancel")}
          closeLabel={t("invites.keep")}
          isBusy={cancelMutation.isPending}
          onConfirm={() => cancelMutation.mutate(invite.id)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
