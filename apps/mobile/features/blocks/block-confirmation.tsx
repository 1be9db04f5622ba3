import { useTranslation } from "react-i18next";

import { ConfirmContent } from "@/components/ui/confirm-content";

import { useBlockUserMutation } from "./queries";

interface BlockConfirmationProps {
  userId: string;
  name: string;
  onSuccess: () => void;
  onClose: () => void;
}

export function BlockConfirmation({ userId, name, onSuccess, onClose }: BlockConfirmationProps) {
  const { t } = useTranslation();
  const blockMutation = useBlockUserMutation(name, onSuccess);
  return (
    <ConfirmContent
      description={t("blocks.confirmDescription")}
      confirmLabel={t("blocks.block")}
      isBusy={blockMutation.isPending}
      onConfirm={() => blockMutation.mutate(userId)}
      onClose={onClose}
    />
  );
}
