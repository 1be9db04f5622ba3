import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import {
  acknowledgeEmergencyAlert,
  cancelEmergencyAlert,
  createEmergencyAlert,
  resolveEmergencyAlert,
} from "@/lib/api/generated";
import {
  getEmergencyAlertOptions,
  listEmergencyAlertsInfiniteOptions,
  listEmergencyAlertsOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { CreateEmergencyAlertRequest, EmergencyAlertResponse } from "@/lib/api/types";

/** Bounds the delay that a lost socket event causes. */
export const ALERT_POLL_INTERVAL_MS = 15_000;

const ALERT_OPERATIONS: OperationName[] = ["listEmergencyAlerts", "getEmergencyAlert"];

export function useAlertsQuery() {
  useRealtimeInvalidation("emergencyAlert.changed", ["listEmergencyAlerts"]);
  return usePagedQuery(listEmergencyAlertsInfiniteOptions());
}

export function useUnacknowledgedAlertsQuery() {
  useRealtimeInvalidation("emergencyAlert.changed", ["listEmergencyAlerts"]);
  return useQuery({
    ...listEmergencyAlertsOptions({ query: { status: "sent" } }),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
    // One failed reachability probe marks the phone as offline, which must not hold back an alert.
    networkMode: "always",
    refetchOnReconnect: true,
  });
}

export function useAlertQuery(alertId: string) {
  useRealtimeInvalidation("emergencyAlert.changed", ["getEmergencyAlert"]);
  return useQuery({
    ...getEmergencyAlertOptions({ path: { alert_id: alertId } }),
    refetchInterval: ({ state }) => (state.data?.isOpen ? ALERT_POLL_INTERVAL_MS : false),
  });
}

/** Returns a function that caches an alert, so that its screen opens at once, offline too. */
export function useCacheAlert(): (alert: EmergencyAlertResponse) => void {
  const queryClient = useQueryClient();
  return (alert) => {
    const { queryKey } = getEmergencyAlertOptions({ path: { alert_id: alert.id } });
    queryClient.setQueryData(queryKey, alert);
  };
}

export function useSendAlertMutation(handlers: MutationHandlers<EmergencyAlertResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateEmergencyAlertRequest) => createEmergencyAlert({ body }),
    failureMessage: t("emergencyAlerts.sendFailed"),
    invalidates: ALERT_OPERATIONS,
    onSuccess: useCacheAlert(),
    ...handlers,
  });
}

export function useAcknowledgeAlertMutation(handlers: MutationHandlers<EmergencyAlertResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (alertId: string) => acknowledgeEmergencyAlert({ path: { alert_id: alertId } }),
    failureMessage: t("emergencyAlerts.acknowledgeFailed"),
    invalidates: ALERT_OPERATIONS,
    ...handlers,
  });
}

export function useCancelAlertMutation(alertId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => cancelEmergencyAlert({ path: { alert_id: alertId } }),
    failureMessage: t("emergencyAlerts.cancelFailed"),
    invalidates: ALERT_OPERATIONS,
    onSuccess: useCacheAlert(),
  });
}

export function useResolveAlertMutation(alertId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (note: string) =>
      resolveEmergencyAlert({ path: { alert_id: alertId }, body: { note } }),
    failureMessage: t("emergencyAlerts.resolveFailed"),
    invalidates: ALERT_OPERATIONS,
    onSuccess: useCacheAlert(),
  });
}
