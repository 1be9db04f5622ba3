import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

import { useSignOutAllMutation, useSignOutMutation } from "./queries";

interface SignOutSheetProps {
  scope?: "signOut" | "signOutAll";
  onClose: () => void;
}

export function SignOutSheet({ scope = "signOut", onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  const mutations = { signOut: useSignOutMutation(), signOutAll: useSignOutAllMutation() };
  const mutation = mutations[scope];
  return (
    <ConfirmSheet
      title={t(`${scope}.title`)}
      description={t(`${scope}.description`)}
      confirmLabel={t(`${scope}.confirm`)}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}

export function SignOutButton({ scope = "signOut" }: Pick<SignOutSheetProps, "scope">) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button label={t(`${scope}.action`)} variant="dangerLink" onPress={sheet.open} />
      {sheet.isOpen && <SignOutSheet scope={scope} onClose={sheet.close} />}
    </>
  );
}
