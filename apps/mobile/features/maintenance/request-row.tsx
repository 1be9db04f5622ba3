import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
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
    <ListRow
      leading={<Illustration name={CATEGORY_ILLUSTRATIONS[request.category]} />}
      title={formatDescription(request)}
      maxTitleLines={2}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() => {
        cacheRequest(request);
        router.push(`/maintenance-requests/${request.id}`);
      }}
    />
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
