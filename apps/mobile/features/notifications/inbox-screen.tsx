import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { NotificationResponse } from "@/lib/api/types";
import { closeScreen } from "@/lib/navigation";

import { NotificationRow } from "./notification-row";
import { PushDeniedBanner } from "./push-denied-banner";
import { usePushPermission } from "./push-queries";
import {
  useMarkAllReadMutation,
  useMarkSeenMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from "./queries";
import { useOpenLink } from "./use-open-link";

export function InboxScreen() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const notificationsQuery = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const isPushDenied = usePushPermission() === false;
  const openLink = useOpenLink();
  const markSeenMutation = useMarkSeenMutation();
  const markAllMutation = useMarkAllReadMutation();

  function openNotification({ id, readAt, link }: NotificationResponse): void {
    if (readAt === null) markSeenMutation.mutate({ notificationId: id });
    openLink(link);
  }

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon="done-all"
      label={t("inbox.markAllRead")}
      isDisabled={markAllMutation.isPending}
      onPress={markAllMutation.mutate}
    />
  );
  return (
    <Screen header={<StackHeader title={t("inbox.title")} trailing={markAllButton} />}>
      <PagedList
        query={notificationsQuery}
        header={isPushDenied && <PushDeniedBanner />}
        getSectionTitle={(notification) => estateTime.formatDay(notification.createdAt)}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="bell"
            title={t("inbox.emptyTitle")}
            description={t("inbox.emptyDescription")}
            actionLabel={t("common.done")}
            onAction={closeScreen}
          />
        }
      />
    </Screen>
  );
}
