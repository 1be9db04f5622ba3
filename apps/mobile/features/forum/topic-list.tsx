import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Button } from "@/components/ui/button";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useSearchText } from "@/hooks/use-search-text";
import type { TopicResponse } from "@/lib/api/types";

import { PostMenu } from "./post-menu";
import { useTopicsQuery } from "./queries";
import { TopicCard } from "./topic-card";

function openTopicForm(): void {
  router.push("/topics/new");
}

export function TopicList({ header }: { header?: ReactNode }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const search = useSearchText();
  const topicsQuery = useTopicsQuery(search.term);
  const [menuTopic, setMenuTopic] = useState<TopicResponse | null>(null);

  return (
    <>
      <View className={`gap-2 px-5 pb-3 ${isLargeText ? "" : "flex-row flex-wrap items-center"}`}>
        <View className={isLargeText ? "" : "min-w-32 flex-1"}>
          <SearchField label={t("forum.search")} search={search} />
        </View>
        {search.text === "" && (
          <Button
            label={t("forum.startTopic")}
            icon="edit"
            variant="secondary"
            size="small"
            onPress={openTopicForm}
          />
        )}
      </View>
      <PagedList
        query={topicsQuery}
        layout="cards"
        header={search.term === "" && header}
        renderItem={(topic) => (
          <TopicCard key={topic.id} topic={topic} onOpenMenu={() => setMenuTopic(topic)} />
        )}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration="chat"
              title={t("forum.emptyTitle")}
              description={t("forum.emptyDescription")}
              actionLabel={t("forum.startFirstTopic")}
              onAction={openTopicForm}
            />
          )
        }
      />
      {menuTopic && <PostMenu post={menuTopic} onClose={() => setMenuTopic(null)} />}
    </>
  );
}
