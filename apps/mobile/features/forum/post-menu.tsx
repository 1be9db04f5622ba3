import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/sheet";
import { BlockConfirmation } from "@/features/blocks/block-confirmation";
import { RemovalConfirmation } from "@/features/reports/removal-confirmation";
import { ReportForm } from "@/features/reports/report-sheet";

import { DeleteConfirmation } from "./delete-confirmation";
import { getPostType, type Post } from "./post";
import { type PostAction, PostActions } from "./post-actions";

interface PostMenuProps {
  post: Post;
  onClose: () => void;
  /** Called after an action that takes the post out of the user's forum. */
  onPostRemoved?: () => void;
}

/** One sheet shows the actions and then the confirmation, because iOS cannot swap two modals. */
export function PostMenu({ post, onClose, onPostRemoved }: PostMenuProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<PostAction | "actions">("actions");
  const target = { targetType: getPostType(post), targetId: post.id };
  const titles = {
    actions: t(`forum.menuTitles.${target.targetType}`, { name: post.authorName }),
    delete: t(`forum.deleteTitles.${target.targetType}`),
    remove: t("moderation.removeTitle"),
    report: t(`reports.titles.${target.targetType}`),
    block: t("blocks.confirmTitle", { name: post.authorName }),
  };
  const handlers = {
    onClose,
    onSuccess: () => {
      onClose();
      onPostRemoved?.();
    },
  };

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === "actions" && <PostActions post={post} onSelect={setStep} onClose={onClose} />}
      {step === "report" && <ReportForm {...target} onClose={onClose} />}
      {step === "delete" && <DeleteConfirmation post={post} {...handlers} />}
      {step === "block" && (
        <BlockConfirmation userId={post.authorId} name={post.authorName} {...handlers} />
      )}
      {step === "remove" && (
        <RemovalConfirmation target={target} authorName={post.authorName} {...handlers} />
      )}
    </Sheet>
  );
}
