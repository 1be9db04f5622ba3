import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { FilterChips } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Chevron } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TabHeader } from "@/features/shell/tab-header";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { MaintenanceRequestResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { AssignSheet } from "./assign-sheet";
import { useMaintenanceCountsQuery, useMaintenanceRequestsQuery } from "./queries";
import { formatAssignLabel, MAINTENANCE_STATUSES } from "./request-format";
import { RequestRow } from "./request-row";

const statusSchema = z.enum(MAINTENANCE_STATUSES).catch("open");

interface BoardCardProps {
  request: MaintenanceRequestResponse;
  onAssign: () => void;
}

function BoardCard({ request, onAssign }: BoardCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const subtitle = joinDetails(
    request.unitLabel,
    t(`maintenance.categories.${request.category}`),
    useEstateTime().formatAge(request.createdAt),
  );
  return (
    <View className="rounded-card bg-surface">
      <RequestRow request={request} subtitle={subtitle} trailing={<Chevron />} />
      <View className={`flex-row items-center gap-2 px-4 pb-4 ${isLargeText ? "flex-wrap" : ""}`}>
        <Icon
          name={request.workerId ? "engineering" : "photo-camera"}
          size={18}
          color="foreground-muted"
        />
        <Text variant="secondary" className="flex-1">
          {request.workerName ?? t("maintenance.photoCount", { count: request.photoIds.length })}
        </Text>
        {request.allowedActions.includes("assign") && (
          <View className={isLargeText ? "w-full" : "max-w-[60%]"}>
            <Button
              label={formatAssignLabel(request)}
              variant={request.workerId ? "secondary" : "primary"}
              size="small"
              onPress={onAssign}
            />
          </View>
        )}
      </View>
    </View>
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const status = statusSchema.parse(useLocalSearchParams().status);
  const requestsQuery = useMaintenanceRequestsQuery({ status });
  const counts = useMaintenanceCountsQuery().data;
  const [requestToAssign, setRequestToAssign] = useState<MaintenanceRequestResponse | null>(null);
  const statusOptions = MAINTENANCE_STATUSES.map((value) => {
    const requestCount = counts && value !== "closed" ? counts[`${value}Count`] : 0;
    const statusLabel = t(`maintenance.statuses.${value}`);
    return { value, label: joinDetails(statusLabel, requestCount > 0 && String(requestCount)) };
  });

  return (
    <Screen
      header={<TabHeader title={t("maintenance.title")} />}
      toolbar={
        <FilterChips
          label={t("common.status")}
          options={statusOptions}
          value={status}
          onChange={(value) => router.setParams({ status: value })}
        />
      }
    >
      <PagedList
        key={status}
        query={requestsQuery}
        layout="cards"
        renderItem={(request) => (
          <BoardCard request={request} onAssign={() => setRequestToAssign(request)} />
        )}
        emptyState={
          <EmptyState
            illustration="tools"
            title={t(`maintenance.board.emptyTitles.${status}`)}
            description={t(`maintenance.board.emptyDescriptions.${status}`)}
            actionLabel={t("maintenance.board.seeWorkers")}
            onAction={() => router.push("/workers")}
          />
        }
      />
      {requestToAssign && (
        <AssignSheet request={requestToAssign} onClose={() => setRequestToAssign(null)} />
      )}
    </Screen>
  );
}
