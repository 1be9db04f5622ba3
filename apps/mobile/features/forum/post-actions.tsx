import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { MenuRow } from "@/components/ui/list-row";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { CurrentUserResponse, TopicResponse } from "@/lib/api/types";
import { getFirstName } from "@/lib/text-format";

import { isTopic, type Post } from "./post";
import { useCacheTopic, useUpdateAnnouncementMutation } from "./queries";

export type PostAction = "delete" | "remove" | "report" | "block";

const ACTION_ICONS: Record<PostAction, IconName> = {
  delete: "delete-outline",
  remove: "delete-outline",
  report: "outlined-flag",
  block: "block",
};

function listPostActions(post: Post, user: CurrentUserResponse): PostAction[] {
  if (post.authorId === user.id) return ["delete"];
  if (user.role === "manager") return ["remove"];
  return post.authorRole === "manager" ? ["report"] : ["report", "block"];
}

function AnnouncementActions({ topic, onClose }: { topic: TopicResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateAnnouncementMutation(topic.id, { onSuccess: onClose });
  const cacheTopic = useCacheTopic();

  function openEditor(): void {
    // The editor starts from the cached topic, which can be older than the one in the list.
    cacheTopic(topic);
    onClose();
    router.push(`/announcements/${topic.id}/edit`);
  }

  return (
    <RowGroup>
      <MenuRow icon="edit" title={t("forum.editAnnouncement")} onPress={openEditor} />
      <MenuRow
        icon="push-pin"
        title={t(topic.pinned ? "forum.unpin" : "forum.pin")}
        onPress={() => updateMutation.mutate({ pinned: !topic.pinned })}
      />
    </RowGroup>
  );
}

interface PostActionsProps {
  post: Post;
  /** Called for an action that needs a confirmation. */
  onSelect: (action: PostAction) => void;
  onClose: () => void;
}

export function PostActions({ post, onSelect, onClose }: PostActionsProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <>
      {user.role === "manager" && isTopic(post) && post.isAnnouncement && (
        <AnnouncementActions topic={post} onClose={onClose} />
      )}
      <RowGroup>
        {listPostActions(post, user).map((action) => (
          <MenuRow
            key={action}
            icon={ACTION_ICONS[action]}
            tone="danger"
            title={t(`forum.actions.${action}`, { name: getFirstName(post.authorName) })}
            onPress={() => onSelect(action)}
          />
        ))}
      </RowGroup>
    </>
  );
}
