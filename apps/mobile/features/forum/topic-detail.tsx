import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useMarkSourceRead } from "@/features/notifications/use-mark-source-read";
import { PollPanel } from "@/features/polls/poll-panel";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { TopicResponse } from "@/lib/api/types";

import { useReadCountQuery, useRecordReadMutation } from "./queries";
import { TopicFrame } from "./topic-frame";

function ReadCountCard({ topicId }: { topicId: string }) {
  const { t } = useTranslation();
  const counts = useReadCountQuery(topicId).data;
  if (!counts?.householdCount) return null;
  const { readHouseholdCount, householdCount } = counts;
  const label = t("forum.readShare", { readHouseholdCount, count: householdCount });
  return (
    <Card>
      <Text variant="rowTitle">{label}</Text>
      <ProgressBar label={label} fraction={readHouseholdCount / householdCount} />
    </Card>
  );
}

/** The full topic above its replies. Showing an announcement to a resident records the read. */
export function TopicDetail({
  topic,
  onOpenMenu,
}: {
  topic: TopicResponse;
  onOpenMenu: () => void;
}) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { mutate: recordRead } = useRecordReadMutation();
  useMarkSourceRead(topic.id);

  useEffect(() => {
    if (topic.isAnnouncement && role === "resident") recordRead(topic.id);
  }, [topic.id, topic.isAnnouncement, role, recordRead]);

  return (
    <>
      {topic.hidden && (
        <Banner
          tone="danger"
          icon="visibility-off"
          message={t("forum.hiddenBanner")}
          actionLabel={t("forum.review")}
          onAction={() => router.navigate("/moderation")}
        />
      )}
      <TopicFrame topic={topic} onOpenMenu={onOpenMenu}>
        <View className="gap-1">
          <Text variant="heading" role="heading">
            {topic.title}
          </Text>
          {topic.body !== "" && <Text selectable>{topic.body}</Text>}
        </View>
      </TopicFrame>
      {topic.pollClosesAt !== null && <PollPanel topicId={topic.id} />}
      {topic.readHouseholdCount !== null && <ReadCountCard topicId={topic.id} />}
    </>
  );
}
