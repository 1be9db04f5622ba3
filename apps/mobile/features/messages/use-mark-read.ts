import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import type { DirectMessageResponse } from "@/lib/api/types";

import { useMarkReadMutation } from "./queries";

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Marks the conversation as read whenever an unread message is on the visible screen. */
export function useMarkRead(peerId: string, messages: DirectMessageResponse[]): void {
  const { mutate: markRead } = useMarkReadMutation();
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  const newestUnreadId = messages.find((message) => message.isUnread)?.id;

  useEffect(() => {
    if (newestUnreadId && isScreenFocused && isInForeground) markRead(peerId);
  }, [newestUnreadId, isScreenFocused, isInForeground, markRead, peerId]);
}
