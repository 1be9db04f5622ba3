import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

import { useSignOutAllMutation, useSignOutMutation } from "./queries";

interface SignOutControlProps {
  translationKey: "signOut" | "signOutAll";
  mutation: { isPending: boolean; mutate: () => void };
}

function SignOutControl({ translationKey, mutation }: SignOutControlProps) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();

  return (
    <>
      <Button
        label={t(`${translationKey}.action`)}
        variant="dangerLink"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t(`${translationKey}.title`)}
          description={t(`${translationKey}.description`)}
          confirmLabel={t(`${translationKey}.confirm`)}
          isBusy={mutation.isPending}
          onConfirm={mutation.mutate}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

export function SignOutButton() {
  return <SignOutControl translationKey="signOut" mutation={useSignOutMutation()} />;
}

export function SignOutAllButton() {
  return <SignOutControl translationKey="signOutAll" mutation={useSignOutAllMutation()} />;
}
