import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";

import { useBlockUserMutation } from "./queries";

interface BlockSheetProps {
  userId: string;
  name: string;
  onClose: () => void;
  /** Replaces `onClose` after a successful block. */
  onBlocked?: () => void;
}

export function BlockSheet({ userId, name, onClose, onBlocked = onClose }: BlockSheetProps) {
  const { t } = useTranslation();
  const blockMutation = useBlockUserMutation(name, onBlocked);
  return (
    <ConfirmSheet
      title={t("blocks.confirmTitle", { name })}
      description={t("blocks.confirmDescription")}
      confirmLabel={t("blocks.block")}
      isBusy={blockMutation.isPending}
      onConfirm={() => blockMutation.mutate(userId)}
      onClose={onClose}
    />
  );
}
