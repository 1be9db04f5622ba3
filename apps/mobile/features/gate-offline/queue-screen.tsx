import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsOnline } from "@/hooks/use-is-online";
import { buildLocalList } from "@/lib/api/paging";
import { joinDetails } from "@/lib/text-format";

import { useGateStatus } from "./gate-status-line";
import { LastSyncRow } from "./last-sync-row";
import { useQueueQuery } from "./local-queries";
import { requestGateSync, useGateSyncQuery } from "./queries";
import { getItemTime, type QueueItem } from "./queue-storage";
import { RejectedItemActions } from "./rejected-item-actions";

function QueueRow({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const time = useEstateTime().formatRecentTime(getItemTime(item));
  return (
    <>
      <ListRow
        leading={<Illustration name={item.entry.visitorKind} />}
        title={item.entry.visitorName}
        subtitle={joinDetails(item.entry.unitLabel, t(`gateSync.itemTimes.${item.kind}`, { time }))}
        trailing={
          item.isRejected ? (
            <StatusPill label={t("gateSync.rejected")} tone="danger" />
          ) : (
            <StatusPill label={t("gateSync.waiting")} tone="warning" />
          )
        }
      />
      {item.isRejected && (
        <View className="gap-3 px-4 pb-4">
          <RejectedItemActions item={item} />
        </View>
      )}
    </>
  );
}

export function QueueScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const status = useGateStatus();
  const syncQuery = useGateSyncQuery();
  const queueQuery = useQueueQuery();
  const rows = queueQuery.data
    ?.map((item) => ({ ...item, id: `${item.kind}:${item.entry.id}` }))
    .sort((left, right) => getItemTime(right) - getItemTime(left));

  return (
    <Screen
      header={<StackHeader title={t("gateSync.title")} />}
      banner={null}
      footer={
        <Button
          label={t("gateSync.syncNow")}
          icon="sync"
          isBusy={syncQuery.isFetching}
          isDisabled={!isOnline}
          onPress={() => requestGateSync(queryClient)}
        />
      }
    >
      <PagedList
        query={buildLocalList(rows, queueQuery)}
        header={
          <Card>
            <Banner {...status} />
            <LastSyncRow />
            <Text variant="secondary">{t("gateSync.explanation")}</Text>
          </Card>
        }
        renderItem={(item) => <QueueRow item={item} />}
        emptyState={
          <EmptyState
            illustration="check"
            title={t("gateSync.emptyTitle")}
            description={t("gateSync.emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
