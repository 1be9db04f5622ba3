import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { UserResponse } from "@/lib/api/types";

import { useReinstateUserMutation, useSuspendUserMutation } from "./queries";

export function SuspensionButton({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const suspendMutation = useSuspendUserMutation(user, { onSuccess: confirmation.close });
  const reinstateMutation = useReinstateUserMutation(user);
  return (
    <>
      {user.status === "suspended" && (
        <Button
          label={t("people.reinstate")}
          isBusy={reinstateMutation.isPending}
          onPress={reinstateMutation.mutate}
        />
      )}
      {user.status === "verified" && (
        <Button label={t("people.suspend")} variant="dangerLink" onPress={confirmation.open} />
      )}
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("people.suspendTitle", { name: user.name })}
          description={t(`people.suspendDescriptions.${user.role}`)}
          confirmLabel={t("people.suspend")}
          isBusy={suspendMutation.isPending}
          onConfirm={suspendMutation.mutate}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
