import { useEffect } from "react";

import { useMarkSeenMutation, useUnreadNotificationCount } from "./queries";
import { useIsScreenVisible } from "./use-is-screen-visible";

/** Marks the notifications about the record `sourceId` as read while its screen is visible. */
export function useMarkSourceRead(sourceId: string | undefined): void {
  const { mutate: markSeen } = useMarkSeenMutation();
  const unreadCount = useUnreadNotificationCount();
  const isVisible = useIsScreenVisible();

  // A change of `unreadCount` can be a new notification about this record.
  useEffect(() => {
    if (sourceId && isVisible && unreadCount > 0) markSeen({ sourceId });
  }, [sourceId, isVisible, unreadCount, markSeen]);
}
