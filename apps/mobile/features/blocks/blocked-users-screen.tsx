import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { useEstateTime } from "@/hooks/use-estate-time";

import { useBlocksQuery } from "./queries";
import { UnblockButton } from "./unblock-button";

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  return (
    <Screen header={<StackHeader title={t("blocks.title")} />}>
      <PagedList
        query={useBlocksQuery()}
        renderItem={({ id, blockedId, blockedName, createdAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={blockedName} tone="neutral" />}
            title={blockedName}
            subtitle={t("blocks.since", { date: estateTime.formatDate(createdAt) })}
            trailing={<UnblockButton userId={blockedId} name={blockedName} />}
          />
        )}
        emptyState={
          <EmptyState
            illustration="shield"
            title={t("blocks.emptyTitle")}
            description={t("blocks.emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
