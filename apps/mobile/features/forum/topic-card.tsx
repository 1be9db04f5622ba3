import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { PollSummary } from "@/features/polls/poll-summary";
import type { TopicResponse } from "@/lib/api/types";

import { formatPreview } from "./post";
import { useCacheTopic } from "./queries";
import { TopicFrame } from "./topic-frame";

export function TopicCard({ topic, onOpenMenu }: { topic: TopicResponse; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const cacheTopic = useCacheTopic();
  const readColor = topic.readHouseholdCount ? "success" : "foreground-muted";

  function openTopic(): void {
    cacheTopic(topic);
    router.push(`/topics/${topic.id}`);
  }

  return (
    <TopicFrame topic={topic} onOpenMenu={onOpenMenu} onOpenReplies={openTopic}>
      <Touchable onPress={openTopic} className="gap-0.5">
        <Text variant="rowTitle">{topic.title}</Text>
        {topic.body !== "" && <Text numberOfLines={3}>{formatPreview(topic.body)}</Text>}
        {topic.pollClosesAt !== null && (
          <PollSummary closesAt={topic.pollClosesAt} hasVoted={topic.hasVoted} />
        )}
        {topic.readHouseholdCount !== null && (
          <View className="mt-1.5 flex-row items-center gap-1.5">
            <Icon name="done-all" size={18} color={readColor} />
            <Text variant="label" color={readColor} className="flex-1">
              {t("forum.readCount", { count: topic.readHouseholdCount })}
            </Text>
          </View>
        )}
      </Touchable>
    </TopicFrame>
  );
}
