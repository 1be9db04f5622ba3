import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { markInboxRead, markNotificationRead } from "@/lib/api/generated";
import {
  getInboxSummaryOptions,
  listNotificationsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, type OperationName } from "@/lib/api/invalidation";

export const INBOX_OPERATIONS: OperationName[] = ["listNotifications", "getInboxSummary"];

/** Keeps the inbox current. It is mounted once, because every tab has a bell of its own. */
export function useInboxSubscription(): void {
  useRealtimeInvalidation("notification.created", INBOX_OPERATIONS);
}

export function useNotificationsQuery() {
  return usePagedQuery(listNotificationsInfiniteOptions());
}

export function useUnreadNotificationCount(): number {
  return useQuery(getInboxSummaryOptions()).data?.unreadCount ?? 0;
}

/** Marks what the user has just seen. A failure only leaves it unread, so it shows no toast. */
export function useMarkSeenMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target: { notificationId: string } | { sourceId: string }) =>
      "sourceId" in target
        ? markInboxRead({ body: target })
        : markNotificationRead({ path: { notification_id: target.notificationId } }),
    onSuccess: () => invalidateOperations(queryClient, INBOX_OPERATIONS),
  });
}

export function useMarkAllReadMutation() {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => markInboxRead({ body: {} }),
    failureMessage: t("inbox.markAllFailed"),
    invalidates: INBOX_OPERATIONS,
  });
}
