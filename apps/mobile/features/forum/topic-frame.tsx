import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { TopicResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { AuthorRow } from "./author-row";
import { getAuthorTag } from "./post";
import { useLikeMutation } from "./queries";

const FOOTER_ITEM_CLASSES = "min-h-11 min-w-11 flex-row items-center gap-1.5";

function TopicPill({ topic }: { topic: TopicResponse }) {
  const { t } = useTranslation();
  if (topic.hidden) return <StatusPill label={t("forum.hidden")} tone="danger" />;
  if (topic.pinned) return <StatusPill label={t("forum.pinned")} tone="accent" />;
  if (topic.isAnnouncement) return <StatusPill label={t("forum.kinds.announcement")} tone="info" />;
  return null;
}

function LikeButton({ topic }: { topic: TopicResponse }) {
  const { t } = useTranslation();
  const likeMutation = useLikeMutation(topic.id);
  const isLiked = likeMutation.isPending ? likeMutation.variables : topic.isLiked;
  const likeCount = topic.likeCount + Number(isLiked) - Number(topic.isLiked);
  const color = isLiked ? "accent-text" : "foreground-muted";
  return (
    <Touchable
      aria-label={t(isLiked ? "forum.unlike" : "forum.like", { count: likeCount })}
      disabled={likeMutation.isPending}
      onPress={() => likeMutation.mutate(!isLiked)}
      className={FOOTER_ITEM_CLASSES}
    >
      <Icon name={isLiked ? "favorite" : "favorite-border"} size={20} color={color} />
      <Text variant="secondary" color={color}>
        {likeCount}
      </Text>
    </Touchable>
  );
}

interface TopicFrameProps extends PropsWithChildren {
  topic: TopicResponse;
  onOpenMenu: () => void;
  /** Makes the reply count a button. */
  onOpenReplies?: () => void;
}

/** A topic's card with its author and counts. The list and the thread each supply the text. */
export function TopicFrame({ topic, onOpenMenu, onOpenReplies, children }: TopicFrameProps) {
  const { t } = useTranslation();
  const age = useEstateTime().formatAge(topic.createdAt);
  const replyCount = (
    <View className={FOOTER_ITEM_CLASSES}>
      <Icon name="chat-bubble-outline" size={18} color="foreground-muted" />
      <Text variant="secondary">{t("forum.replyCount", { count: topic.replyCount })}</Text>
    </View>
  );

  return (
    <View
      className={`rounded-card border bg-surface px-4 pb-1 pt-4 ${topic.pinned ? "border-accent" : "border-surface"}`}
    >
      <AuthorRow
        name={topic.authorName}
        details={joinDetails(getAuthorTag(topic), age, topic.editedAt && t("forum.edited"))}
        tone={topic.authorRole === "manager" ? "accent" : "info"}
      >
        <View className="-mr-2">
          <IconButton
            icon="more-horiz"
            variant="plain"
            label={t("forum.topicOptions", { title: topic.title })}
            onPress={onOpenMenu}
          />
        </View>
      </AuthorRow>
      <View className="gap-3 pt-2">{children}</View>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-3">
        <LikeButton topic={topic} />
        <View className="grow items-start">
          {onOpenReplies ? <Touchable onPress={onOpenReplies}>{replyCount}</Touchable> : replyCount}
        </View>
        <TopicPill topic={topic} />
      </View>
    </View>
  );
}
