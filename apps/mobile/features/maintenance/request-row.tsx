import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { MaintenanceRequestResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useCacheRequest } from "./queries";
import { CATEGORY_ILLUSTRATIONS, formatDescription } from "./request-format";
import { RequestStatusPill } from "./request-status-pill";

interface RequestRowProps {
  request: MaintenanceRequestResponse;
  subtitle: string;
  /** Defaults to the status. */
  trailing?: ReactNode;
}

export function RequestRow({
  request,
  subtitle,
  trailing = <RequestStatusPill status={request.status} />,
}: RequestRowProps) {
  const cacheRequest = useCacheRequest();
  return (
    <Touchable
      className="flex-row items-center gap-3 px-4 py-3.5"
      onPress={() => {
        cacheRequest(request);
        router.push(`/maintenance-requests/${request.id}`);
      }}
    >
      <Illustration name={CATEGORY_ILLUSTRATIONS[request.category]} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {formatDescription(request)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

export function HouseholdRequestRow({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const { status, workerName, workerTrade, createdAt } = request;

  function formatSubtitle(): string {
    if (status === "open") return t("maintenance.waitingForWorker");
    if (status === "closed") return joinDetails(workerName, estateTime.formatDate(createdAt));
    return joinDetails(workerName, workerTrade && t(`trades.${workerTrade}`));
  }

  return <RequestRow request={request} subtitle={formatSubtitle()} />;
}
