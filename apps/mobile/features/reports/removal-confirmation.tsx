import { useTranslation } from "react-i18next";

import { ConfirmContent } from "@/components/ui/confirm-content";
import type { ReportTargetRequest } from "@/lib/api/types";

import { useRemoveContentMutation } from "./queries";

interface RemovalConfirmationProps {
  target: ReportTargetRequest;
  authorName: string;
  onSuccess: () => void;
  onClose: () => void;
}

export function RemovalConfirmation({
  target,
  authorName,
  onSuccess,
  onClose,
}: RemovalConfirmationProps) {
  const { t } = useTranslation();
  const removeMutation = useRemoveContentMutation({ onSuccess });
  return (
    <ConfirmContent
      description={t(`moderation.removeDescriptions.${target.targetType}`, { name: authorName })}
      confirmLabel={t("moderation.remove")}
      isBusy={removeMutation.isPending}
      onConfirm={() => removeMutation.mutate(target)}
      onClose={onClose}
    />
  );
}
