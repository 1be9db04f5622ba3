import { useEffect } from "react";

import { useIsScreenVisible } from "@/features/notifications/use-is-screen-visible";
import type { DirectMessageResponse } from "@/lib/api/types";

import { useMarkReadMutation } from "./queries";

/** Marks the conversation as read whenever an unread message is on the visible screen. */
export function useMarkRead(peerId: string, messages: DirectMessageResponse[]): void {
  const { mutate: markRead } = useMarkReadMutation();
  const isVisible = useIsScreenVisible();
  const newestUnreadId = messages.find((message) => message.isUnread)?.id;

  useEffect(() => {
    if (newestUnreadId && isVisible) markRead(peerId);
  }, [newestUnreadId, isVisible, markRead, peerId]);
}
