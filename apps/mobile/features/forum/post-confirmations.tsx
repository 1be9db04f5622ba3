import { useTranslation } from "react-i18next";

import { ConfirmContent } from "@/components/ui/confirm-content";
import { useBlockUserMutation } from "@/features/blocks/queries";

import { getPostType, type Post } from "./post";
import { useDeletePostMutation } from "./queries";

interface PostConfirmationProps {
  post: Post;
  onSuccess: () => void;
  onClose: () => void;
}

export function DeleteConfirmation({ post, onSuccess, onClose }: PostConfirmationProps) {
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

export function BlockConfirmation({ post, onSuccess, onClose }: PostConfirmationProps) {
  const { t } = useTranslation();
  const blockMutation = useBlockUserMutation(post.authorName, onSuccess);
  return (
    <ConfirmContent
      description={t("blocks.confirmDescription")}
      confirmLabel={t("blocks.block")}
      isBusy={blockMutation.isPending}
      onConfirm={() => blockMutation.mutate(post.authorId)}
      onClose={onClose}
    />
  );
}
