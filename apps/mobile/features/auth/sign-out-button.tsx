import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

import { useSignOutMutation } from "./queries";

export function SignOutButton() {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const signOutMutation = useSignOutMutation();
  return (
    <>
      <Button label={t("signOut.action")} variant="dangerLink" onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("signOut.title")}
          description={t("signOut.description")}
          confirmLabel={t("signOut.action")}
          isBusy={signOutMutation.isPending}
          onConfirm={signOutMutation.mutate}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
