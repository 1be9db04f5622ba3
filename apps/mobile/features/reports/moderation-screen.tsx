import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";

import { ModerationCard } from "./moderation-card";
import { useModerationQueueQuery } from "./queries";

export function ModerationScreen() {
  const { t } = useTranslation();
  const queueQuery = useModerationQueueQuery();
  return (
    <Screen header={<StackHeader title={t("moderation.title")} />}>
      <PagedList
        query={queueQuery}
        layout="cards"
        renderItem={(item) => <ModerationCard key={item.id} item={item} />}
        emptyState={
          <EmptyState
            illustration="shield"
            title={t("moderation.emptyTitle")}
            description={t("moderation.emptyDescription")}
            actionLabel={t("moderation.openForum")}
            onAction={() => router.dismissTo("/forum")}
          />
        }
      />
    </Screen>
  );
}
