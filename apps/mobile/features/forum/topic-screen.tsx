import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isQueryRejected } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { MessageComposer } from "@/components/thread/message-composer";
import { MessageThread, ThreadNotice } from "@/components/thread/message-thread";
import { ThreadFallback } from "@/components/thread/thread-fallback";
import type { ThreadMessage } from "@/components/thread/thread-message";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { ReplyResponse } from "@/lib/api/types";
import { closeScreen } from "@/lib/navigation";
import { joinDetails } from "@/lib/text-format";

import { getAuthorTag, getTopicKind, isTopic, type Post } from "./post";
import { PostMenu } from "./post-menu";
import { REPLY_OPERATIONS, sendReply, useRepliesQuery, useTopicQuery } from "./queries";
import { TopicDetail } from "./topic-detail";
import { MAX_BODY_LENGTH } from "./topic-form";

export function TopicScreen() {
  const { t } = useTranslation();
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const user = useCurrentUser();
  const topicQuery = useTopicQuery(topicId);
  const repliesQuery = useRepliesQuery(topicId);
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const topic = isQueryRejected(topicQuery) ? undefined : topicQuery.data;

  function buildMessage(reply: ReplyResponse): ThreadMessage {
    const isOwn = reply.authorId === user.id;
    return {
      kind: isOwn ? "own" : "other",
      body: reply.body,
      authorLabel: isOwn ? undefined : joinDetails(reply.authorName, getAuthorTag(reply)),
      note: reply.hidden ? t("forum.hidden") : undefined,
      onOpenActions: () => setMenuPost(reply),
    };
  }

  return (
    <Screen
      header={
        <StackHeader title={t(`forum.kinds.${topic ? getTopicKind(topic) : "discussion"}`)} />
      }
      footer={
        topic && (
          <MessageComposer
            label={t("forum.writeReply")}
            maxLength={MAX_BODY_LENGTH}
            sendMessage={(draft) => sendReply(topicId, draft)}
            invalidates={REPLY_OPERATIONS}
          />
        )
      }
    >
      {topic ? (
        <MessageThread
          query={repliesQuery}
          buildMessage={buildMessage}
          header={<TopicDetail topic={topic} onOpenMenu={() => setMenuPost(topic)} />}
          emptyState={<ThreadNotice message={t("forum.noReplies")} />}
        />
      ) : (
        <ThreadFallback
          query={topicQuery}
          notFoundState={{
            illustration: "chat",
            title: t("forum.notFoundTitle"),
            description: t("forum.notFoundDescription"),
          }}
        />
      )}
      {menuPost && (
        <PostMenu
          post={menuPost}
          onClose={() => setMenuPost(null)}
          onPostRemoved={isTopic(menuPost) ? closeScreen : undefined}
        />
      )}
    </Screen>
  );
}
