import { useQuery } from "@tanstack/react-query";

import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { useRefetchOnReturn } from "@/hooks/use-refetch-on-return";
import { getOverviewOptions } from "@/lib/api/generated/@tanstack/react-query.gen";

export function useOverviewQuery() {
  const query = useQuery(getOverviewOptions());
  useRefetchOnReturn(query.refetch);
  useRealtimeInvalidation("entry.changed", ["getOverview"]);
  useRealtimeInvalidation("users.changed", ["getOverview"]);
  useRealtimeInvalidation("billing.changed", ["getOverview"]);
  useRealtimeInvalidation("maintenanceRequest.changed", ["getOverview"]);
  useRealtimeInvalidation("emergencyAlert.changed", ["getOverview"]);
  useRealtimeInvalidation("moderation.changed", ["getOverview"]);
  // New household staff reach a manager as a notification.
  useRealtimeInvalidation("notification.created", ["getOverview"]);
  return query;
}
