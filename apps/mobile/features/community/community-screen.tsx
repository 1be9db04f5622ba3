import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Screen } from "@/components/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Directory } from "@/features/directory/directory";
import { TopicList } from "@/features/forum/topic-list";
import { ConversationList } from "@/features/messages/conversation-list";
import { useUnreadMessageCount } from "@/features/messages/queries";
import { TabHeader } from "@/features/shell/tab-header";

const sectionSchema = z.enum(["forum", "messages", "residents"]).catch("forum");

export function CommunityScreen() {
  const { t } = useTranslation();
  const section = sectionSchema.parse(useLocalSearchParams().section);
  const unreadCount = useUnreadMessageCount();
  return (
    <Screen
      header={<TabHeader title={t("tabs.community")} />}
      toolbar={
        <SegmentedControl
          label={t("tabs.community")}
          options={[
            { value: "forum", label: t("forum.title") },
            { value: "messages", label: t("community.messages", { count: unreadCount }) },
            { value: "residents", label: t("community.residents") },
          ]}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
    >
      {section === "forum" && <TopicList />}
      {section === "messages" && <ConversationList />}
      {section === "residents" && <Directory />}
    </Screen>
  );
}
