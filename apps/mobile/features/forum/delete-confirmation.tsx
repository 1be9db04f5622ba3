import { useTranslation } from "react-i18next";

import { ConfirmContent } from "@/components/ui/confirm-content";

import { getPostType, type Post } from "./post";
import { useDeletePostMutation } from "./queries";

interface DeleteConfirmationProps {
  post: Post;
  onSuccess: () => void;
  onClose: () => void;
}

export function DeleteConfirmation({ post, onSuccess, onClose }: DeleteConfirmationProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeletePostMutation({ onSuccess });
  return (
    <ConfirmContent
      description={t(`forum.deleteDescriptions.${getPostType(post)}`)}
      confirmLabel={t("forum.delete")}
      isBusy={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(post)}
      onClose={onClose}
    />
  );
}
