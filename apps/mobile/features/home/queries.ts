import { useQuery } from "@tanstack/react-query";

import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { useRefetchOnReturn } from "@/hooks/use-refetch-on-return";
import {
  getHomeOptions,
  getServiceCountsOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";

export function useHomeQuery() {
  const query = useQuery(getHomeOptions());
  useRefetchOnReturn(query.refetch);
  useRealtimeInvalidation("invite.changed", ["getHome"]);
  useRealtimeInvalidation("billing.changed", ["getHome"]);
  useRealtimeInvalidation("maintenanceRequest.changed", ["getHome"]);
  useRealtimeInvalidation("emergencyAlert.changed", ["getHome"]);
  useRealtimeInvalidation("parcel.changed", ["getHome"]);
  useRealtimeInvalidation("shift.changed", ["getHome"]);
  // An announcement arrives as a notification. `topic.changed` would also fire for every post.
  useRealtimeInvalidation("notification.created", ["getHome"]);
  return query;
}

export function useServiceCountsQuery() {
  const query = useQuery(getServiceCountsOptions());
  useRefetchOnReturn(query.refetch);
  useRealtimeInvalidation("maintenanceRequest.changed", ["getServiceCounts"]);
  useRealtimeInvalidation("parcel.changed", ["getServiceCounts"]);
  return query;
}
